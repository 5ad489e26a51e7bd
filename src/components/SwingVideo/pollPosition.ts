import type {VideoRef} from 'react-native-video';

/**
 * Reports the player's position once per display frame, because its progress
 * events are too infrequent for an overlay. Returns the function that stops it.
 */
export function pollPosition(
  player: Pick<VideoRef, 'getCurrentPosition'>,
  onPosition: (positionMs: number) => void,
): () => void {
  let isStopped = false;
  let requestId = requestAnimationFrame(readPosition);

  async function readPosition(): Promise<void> {
    // The call rejects while the platform has released the player.
    const seconds = await player.getCurrentPosition().catch(() => null);
    if (isStopped) {
      return;
    }
    requestId = requestAnimationFrame(readPosition);
    if (seconds !== null) {
      onPosition(seconds * 1000);
    }
  }

  return () => {
    isStopped = true;
    cancelAnimationFrame(requestId);
  };
}
