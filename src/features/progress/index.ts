export * from './insights';
export * from './strokeProgress';
