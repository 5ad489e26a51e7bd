import type {AssetId} from 'services/assetResolver';

type ImageName = 'onboarding' | 'firstStroke' | 'paywallPlayer';

export const IMAGES: Record<ImageName, AssetId> = {
  /** Portrait, 780 × 1000, with the skeleton and the racket trail. */
  onboarding: require('./onboarding.jpg'),
  /** Landscape, 720 × 480: the upper body at contact, with the skeleton. */
  firstStroke: require('./first_stroke.jpg'),
  /** The player on a transparent background, 600 × 800. */
  paywallPlayer: require('./paywall_player.png'),
};
