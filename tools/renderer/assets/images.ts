import path from 'node:path';
import type {StrokeId} from 'features/strokes';
import {createClip, SHIRT_COLORS, type ClipOptions} from '../clip';
import {renderPicture} from '../frames';
import {REPOSITORY_DIRECTORY} from '../paths';
import type {RenderPage} from '../renderPage';
import {frameShot, type Framing} from './framing';
import {drawSkeletonOverlay, type OverlayStyle} from './skeletonOverlay';

interface ImageDefinition extends Framing {
  strokeId: StrokeId;
  timeSeconds: number;
  clipOptions: ClipOptions;
  overlay?: OverlayStyle;
}

const IMAGES: Record<string, ImageDefinition> = {
  'onboarding.jpg': {
    strokeId: 'bandeja',
    timeSeconds: 0.15,
    clipOptions: {shirtColor: SHIRT_COLORS.teal},
    overlay: {lineWidthPixels: 5, trailSeconds: 0.18},
    size: {width: 780, height: 1000},
    topMargin: 0.6,
    bottomMargin: 0.2,
    centerX: 0.57,
  },
  'first_stroke.jpg': {
    strokeId: 'bandeja',
    timeSeconds: 0,
    clipOptions: {shirtColor: SHIRT_COLORS.teal},
    overlay: {lineWidthPixels: 5, trailSeconds: 0},
    size: {width: 720, height: 480},
    topMargin: 0.09,
    bottomMargin: -0.37,
    centerX: 0.6,
  },
  'paywall_player.png': {
    strokeId: 'bandeja',
    timeSeconds: 0,
    clipOptions: {
      shirtColor: SHIRT_COLORS.white,
      backdrop: 'transparent',
      camera: {bearingDegrees: 52},
    },
    size: {width: 600, height: 800},
    topMargin: 0.04,
    bottomMargin: 0.035,
    centerX: 0.5,
  },
};

export async function renderImages(page: RenderPage): Promise<void> {
  for (const [fileName, image] of Object.entries(IMAGES)) {
    const {strokeId, timeSeconds, clipOptions, overlay} = image;
    const shot = frameShot(
      createClip(strokeId, clipOptions),
      [timeSeconds],
      image,
    );
    const picture = await renderPicture(page, shot, timeSeconds);
    await picture
      .composite(
        overlay
          ? [{input: drawSkeletonOverlay(shot, timeSeconds, overlay)}]
          : [],
      )
      .toFile(path.join(REPOSITORY_DIRECTORY, 'src/assets/images', fileName));
  }
}
