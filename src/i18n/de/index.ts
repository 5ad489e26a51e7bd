import type {en} from '../en';
import {analysing} from './analysing';
import {common} from './common';
import {feedback} from './feedback';
import {history} from './history';
import {legal} from './legal';
import {paywall} from './paywall';
import {result} from './result';
import {review} from './review';
import {strokes} from './strokes';

export const de: typeof en = {
  analysing,
  common,
  feedback,
  history,
  legal,
  paywall,
  result,
  review,
  strokes,
};
