export * from './callWithTimeout';
export * from './config';
export * from './entitlement';
export * from './quota';
