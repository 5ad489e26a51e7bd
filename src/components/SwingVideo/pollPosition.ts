import type {VideoRef} from 'react-native-video';

/**
 * Reports the player's position once per display frame, because its progress
 * events are too infrequent for an overlay. Returns the function that stops it.
 */
export function pollPosition(
  player: VideoRef,
  onPosition: (positionMs: number) => void,
): () => void {
  let isStopped = false;
  let requestId = requestAnimationFrame(reportPosition);

  async function reportPosition(): Promise<void> {
    const positionMs = await readPositionMs(player);
    if (isStopped) {
      return;
    }
    requestId = requestAnimationFrame(reportPosition);
    if (positionMs !== null) {
      onPosition(positionMs);
    }
  }

  return () => {
    isStopped = true;
    cancelAnimationFrame(requestId);
  };
}

/** Returns null when the player is unmounted or the platform has released it. */
async function readPositionMs(player: VideoRef): Promise<number | null> {
  try {
    return 1000 * (await player.getCurrentPosition());
  } catch {
    return null;
  }
}
