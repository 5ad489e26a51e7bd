import type {StrokeRating} from 'features/analysis';
import type {StrokeId} from 'features/strokes';
import type {AssetId} from 'services/assetResolver';

/** The bundled media of one stroke. All show a right-handed player. */
export interface Reference {
  video: AssetId;
  /** The contact frame: a square crop around body and racket. */
  still: AssetId;
  /** The picker's loop, laid out as `PREVIEW_SHEET_LAYOUT`. */
  previewSheet: AssetId;
  /** Returns the pipeline's rating of `video`; parsed on first use. */
  loadRating(): StrokeRating;
}

export {PREVIEW_SHEET_LAYOUT} from './previewSheetLayout';

export const REFERENCES: Record<StrokeId, Reference> = {
  forehand: {
    video: require('./forehand.mp4'),
    still: require('./forehand_still.jpg'),
    previewSheet: require('./forehand_preview.jpg'),
    loadRating: () => require('./forehand.json'),
  },
  backhand: {
    video: require('./backhand.mp4'),
    still: require('./backhand_still.jpg'),
    previewSheet: require('./backhand_preview.jpg'),
    loadRating: () => require('./backhand.json'),
  },
  fh_volley: {
    video: require('./fh_volley.mp4'),
    still: require('./fh_volley_still.jpg'),
    previewSheet: require('./fh_volley_preview.jpg'),
    loadRating: () => require('./fh_volley.json'),
  },
  bh_volley: {
    video: require('./bh_volley.mp4'),
    still: require('./bh_volley_still.jpg'),
    previewSheet: require('./bh_volley_preview.jpg'),
    loadRating: () => require('./bh_volley.json'),
  },
  bandeja: {
    video: require('./bandeja.mp4'),
    still: require('./bandeja_still.jpg'),
    previewSheet: require('./bandeja_preview.jpg'),
    loadRating: () => require('./bandeja.json'),
  },
  vibora: {
    video: require('./vibora.mp4'),
    still: require('./vibora_still.jpg'),
    previewSheet: require('./vibora_preview.jpg'),
    loadRating: () => require('./vibora.json'),
  },
  kick_smash: {
    video: require('./kick_smash.mp4'),
    still: require('./kick_smash_still.jpg'),
    previewSheet: require('./kick_smash_preview.jpg'),
    loadRating: () => require('./kick_smash.json'),
  },
};
