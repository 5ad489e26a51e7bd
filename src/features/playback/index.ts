export * from './frameTiming';
export * from './phaseAlignment';
export * from './seekQueue';
