import type {en} from '../en';
import {about} from './about';
import {analysing} from './analysing';
import {camera} from './camera';
import {common} from './common';
import {errors} from './errors';
import {feedback} from './feedback';
import {guide} from './guide';
import {history} from './history';
import {home} from './home';
import {legal} from './legal';
import {onboarding} from './onboarding';
import {paywall} from './paywall';
import {picker} from './picker';
import {result} from './result';
import {review} from './review';
import {settings} from './settings';
import {strokes} from './strokes';

export const es: typeof en = {
  about,
  analysing,
  camera,
  common,
  errors,
  feedback,
  guide,
  history,
  home,
  legal,
  onboarding,
  paywall,
  picker,
  result,
  review,
  settings,
  strokes,
};
