import type {StrokeId} from 'features/strokes';

/** Some Android phones fail to create a third video decoder. */
const MAX_PLAYER_COUNT = 2;

/** In points, measured from the top of the scrolled content. */
export interface CardFrame {
  y: number;
  height: number;
}

export type CardFrames = Partial<Record<StrokeId, CardFrame>>;

export interface Viewport extends CardFrame {
  contentHeight: number;
}

/**
 * Returns the most visible of `strokeIds`. Among equally visible cards it prefers
 * those near the focus line. A card without a frame counts as fully visible.
 */
export function findPlayingStrokes(
  strokeIds: StrokeId[],
  cardFrames: CardFrames,
  viewport: Viewport,
): StrokeId[] {
  const focusY = computeFocusY(viewport);
  return strokeIds
    .map(strokeId => {
      const frame = cardFrames[strokeId] ?? viewport;
      return {
        strokeId,
        hiddenFraction: computeHiddenFraction(frame, viewport),
        focusDistance: Math.abs(frame.y + frame.height / 2 - focusY),
      };
    })
    .filter(({hiddenFraction}) => hiddenFraction < 1)
    .sort(
      (first, second) =>
        first.hiddenFraction - second.hiddenFraction ||
        first.focusDistance - second.focusDistance,
    )
    .slice(0, MAX_PLAYER_COUNT)
    .map(({strokeId}) => strokeId);
}

/** The focus line moves from the first card to the last as the list scrolls, so every card can play. */
function computeFocusY({y, height, contentHeight}: Viewport): number {
  const scrollRange = contentHeight - height;
  return scrollRange > 0 ? (contentHeight * y) / scrollRange : 0;
}

function computeHiddenFraction(frame: CardFrame, viewport: Viewport): number {
  const heightAbove = Math.max(0, viewport.y - frame.y);
  const heightBelow = Math.max(
    0,
    frame.y + frame.height - (viewport.y + viewport.height),
  );
  return (heightAbove + heightBelow) / frame.height;
}
