export * from './frameTiming';
export * from './loopRange';
export * from './phaseAlignment';
export * from './seekQueue';
