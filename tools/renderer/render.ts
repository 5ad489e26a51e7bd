import path from 'node:path';
import {parseArgs} from 'node:util';
import {HANDEDNESSES, STROKE_IDS} from 'features/strokes/types';
import {BODY_IDS} from './body/bodyVariants';
import {createClip} from './clip';
import {parseChoice, parseNumber, runCommand} from './command';
import {runWithRenderPage} from './frames';
import {getTruthPath, renderVideoWithTruth} from './video';

await runCommand(async () => {
  const {values} = parseArgs({
    options: {
      stroke: {type: 'string'},
      fault: {type: 'string', multiple: true},
      bearing: {type: 'string', default: '45'},
      distance: {type: 'string', default: '5'},
      fps: {type: 'string', default: '60'},
      body: {type: 'string', default: 'athletic'},
      handedness: {type: 'string', default: 'right'},
      quality: {type: 'string', default: 'final'},
      output: {type: 'string'},
    },
  });
  const strokeId = parseChoice('stroke', values.stroke, STROKE_IDS);
  const clip = createClip(strokeId, {
    faultNames: values.fault,
    camera: {
      bearingDegrees: parseNumber('bearing', values.bearing, [-180, 180]),
      distanceMeters: parseNumber('distance', values.distance, [3, 15]),
    },
    framesPerSecond: parseNumber('fps', values.fps, [1, 120]),
    bodyId: parseChoice('body', values.body, BODY_IDS),
    handedness: parseChoice('handedness', values.handedness, HANDEDNESSES),
    quality: parseChoice('quality', values.quality, [
      'draft',
      'final',
    ] as const),
  });
  const videoPath = path.resolve(
    values.output ??
      path.join(import.meta.dirname, 'output', `${strokeId}.mp4`),
  );
  await runWithRenderPage(page => renderVideoWithTruth(page, clip, videoPath));
  console.log(`Wrote ${videoPath} and ${getTruthPath(videoPath)}`);
});
