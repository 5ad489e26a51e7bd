export {STROKES} from './strokes';
export * from './types';
