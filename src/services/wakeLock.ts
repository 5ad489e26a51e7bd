export interface WakeLockService {
  /** The screen stays on while any lock is held. Returns the release function. */
  acquireLock(): () => void;
}
