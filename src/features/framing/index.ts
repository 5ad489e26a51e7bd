export * from './pictureLayout';
export * from './playerFraming';
export * from './splitFraming';
