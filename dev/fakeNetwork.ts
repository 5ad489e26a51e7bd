import type {Network} from 'services/network';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
