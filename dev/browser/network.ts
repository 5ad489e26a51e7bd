import type {Network} from 'services/network';

export const network: Network = {
  subscribeToConnection(listener) {
    const reportConnection = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    const {signal} = controller;
    window.addEventListener('online', reportConnection, {signal});
    window.addEventListener('offline', reportConnection, {signal});
    reportConnection();
    return () => controller.abort();
  },
};
