import {parseArgs} from 'node:util';
import {STROKE_IDS} from 'features/strokes/types';
import {renderImages} from './assets/images';
import {
  rateReference,
  renderPreviewSheet,
  renderReferenceVideo,
} from './assets/references';
import {renderSamples} from './assets/samples';
import {parseChoice, runCommand} from './command';
import {runWithRenderPage} from './frames';

/** In execution order: `ratings` reads the file that `videos` writes. */
const STROKE_STEPS = {
  videos: renderReferenceVideo,
  previews: renderPreviewSheet,
  ratings: rateReference,
};
const APP_STEPS = {images: renderImages, samples: renderSamples};
const STEP_NAMES = Object.keys({...STROKE_STEPS, ...APP_STEPS});

await runCommand(async () => {
  const {values} = parseArgs({
    options: {
      only: {type: 'string', multiple: true, default: STEP_NAMES},
      stroke: {type: 'string', multiple: true, default: [...STROKE_IDS]},
    },
  });
  const stepNames = values.only.map(name =>
    parseChoice('only', name, STEP_NAMES),
  );
  const strokeIds = values.stroke.map(id =>
    parseChoice('stroke', id, STROKE_IDS),
  );
  const isSelected = ([name]: [string, unknown]): boolean =>
    stepNames.includes(name);
  await runWithRenderPage(async page => {
    for (const [name, runStep] of Object.entries(APP_STEPS).filter(
      isSelected,
    )) {
      console.log(name);
      await runStep(page);
    }
    for (const [name, runStep] of Object.entries(STROKE_STEPS).filter(
      isSelected,
    )) {
      for (const strokeId of strokeIds) {
        console.log(`${name}: ${strokeId}`);
        await runStep(page, strokeId);
      }
    }
  });
});
