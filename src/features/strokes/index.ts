export {getSideSign, STROKES} from './strokes';
export * from './types';
