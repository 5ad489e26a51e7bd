export * from './displayValues';
export * from './measurements';
