import {createWakeLock} from 'palascope-native';

import type {WakeLockService} from 'services/wakeLock';

export function createNativeWakeLock(): WakeLockService {
  const wakeLock = createWakeLock();
  let lockCount = 0;

  function changeLockCount(delta: number): void {
    lockCount += delta;
    wakeLock.setKeepScreenOn(lockCount > 0);
  }

  return {
    acquireLock() {
      changeLockCount(1);
      return () => changeLockCount(-1);
    },
  };
}
