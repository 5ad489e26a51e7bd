import {analysing} from './analysing';
import {common} from './common';
import {feedback} from './feedback';
import {history} from './history';
import {legal} from './legal';
import {paywall} from './paywall';
import {result} from './result';
import {review} from './review';
import {strokes} from './strokes';

/** The source of the translation keys: the other languages must match its type. */
export const en = {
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
