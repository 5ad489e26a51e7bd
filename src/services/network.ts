export interface Network {
  /** Reports the current state and each change. Returns the unsubscribe function. */
  subscribeToConnection(listener: (isOnline: boolean) => void): () => void;
}
