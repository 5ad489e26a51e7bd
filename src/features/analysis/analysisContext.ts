import type {ImageModels} from './inference/imageModels';
import type {ProgressReporter} from './ProgressReporter';
import type {PictureReader} from './sampling/PictureReader';

/** What the steps that read the clip share during one analysis. */
export interface AnalysisContext {
  reader: PictureReader;
  models: ImageModels;
  progress: ProgressReporter;
}
