/** iOS reports no completion for a seek to the current position. */
const SEEK_TIMEOUT_MS = 1500;

interface SeekRequest {
  timeMs: number;
  onComplete(): void;
}

interface SeekQueue {
  /**
   * Calls `onComplete` once the frame at `timeMs` is on screen. A request that
   * has not started yet is dropped when a newer one arrives.
   */
  requestSeek(timeMs: number, onComplete: () => void): void;
  /** Call when the player reports the end of a seek. */
  completeSeek(): void;
  /** Call when playback moves the player away from the last seek. */
  invalidatePosition(): void;
  cancelSeeks(): void;
}

/**
 * Runs one seek at a time. Overlapping seeks cancel each other, so the picture
 * would freeze during scrubbing while the overlay moved on.
 */
export function createSeekQueue(
  seekPlayer: (timeMs: number) => void,
): SeekQueue {
  let activeRequest: SeekRequest | null = null;
  let nextRequest: SeekRequest | null = null;
  let positionMs: number | null = null;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function requestSeek(timeMs: number, onComplete: () => void): void {
    if (activeRequest) {
      nextRequest = {timeMs, onComplete};
    } else if (timeMs === positionMs) {
      onComplete();
    } else {
      // A completion reported during this call precedes the new picture, so it is ignored.
      seekPlayer(timeMs);
      activeRequest = {timeMs, onComplete};
      timeoutId = setTimeout(completeSeek, SEEK_TIMEOUT_MS);
    }
  }

  function completeSeek(): void {
    const completedRequest = activeRequest;
    const queuedRequest = nextRequest;
    if (!completedRequest) {
      return;
    }
    cancelSeeks();
    positionMs = completedRequest.timeMs;
    completedRequest.onComplete();
    if (queuedRequest) {
      requestSeek(queuedRequest.timeMs, queuedRequest.onComplete);
    }
  }

  function invalidatePosition(): void {
    positionMs = null;
  }

  function cancelSeeks(): void {
    clearTimeout(timeoutId);
    activeRequest = null;
    nextRequest = null;
  }

  return {requestSeek, completeSeek, invalidatePosition, cancelSeeks};
}
