import {useEffect} from 'react';

import {useServices} from './ServicesContext';

/** Keeps the screen on while `isEnabled`: auto-lock would move the app to the background. */
export function useWakeLock(isEnabled: boolean): void {
  const {wakeLock} = useServices();
  useEffect(
    () => (isEnabled ? wakeLock.acquireLock() : undefined),
    [isEnabled, wakeLock],
  );
}
