import path from 'node:path';
import type {StrokeId} from 'features/strokes';
import {createClip, SHIRT_COLORS, type ClipOptions} from '../clip';
import {REPOSITORY_DIRECTORY} from '../paths';
import type {RenderPage} from '../renderPage';
import {renderVideo} from '../video';

const SAMPLE_OPTIONS: ClipOptions = {
  size: {width: 540, height: 960},
  quality: 'draft',
  framesPerSecond: 30,
  shirtColor: SHIRT_COLORS.teal,
};

const BETTER_FOREHAND: ClipOptions = {faultNames: ['low_finish']};

const SAMPLES: Record<string, [StrokeId, ClipOptions]> = {
  'forehand-weak': [
    'forehand',
    {faultNames: ['no_turn', 'stiff_legs', 'low_finish']},
  ],
  'forehand-better': ['forehand', BETTER_FOREHAND],
  'forehand-left-handed': [
    'forehand',
    {...BETTER_FOREHAND, handedness: 'left'},
  ],
  'bandeja-critical-marks': [
    'bandeja',
    {faultNames: ['no_turn', 'low_backswing', 'bent_arm']},
  ],
  'forehand-dark': [
    'forehand',
    {brightness: 0.3, intervalSeconds: [-1.2, 0.8]},
  ],
};

export async function renderSamples(page: RenderPage): Promise<void> {
  for (const [name, [strokeId, options]] of Object.entries(SAMPLES)) {
    const clip = createClip(strokeId, {...SAMPLE_OPTIONS, ...options});
    await renderVideo(
      page,
      clip,
      path.join(REPOSITORY_DIRECTORY, 'samples', `${name}.mp4`),
    );
  }
}
