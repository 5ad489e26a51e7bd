import {useCallback, useEffect, useState} from 'react';

import {checkOwnClipAllowed, useAppDispatch, useAppStateListener} from 'data';
import type {CameraPermission} from 'services/camera';
import {useServices} from 'services/ServicesContext';

/** The reason why the player cannot record. */
export type CameraBlocker =
  Exclude<CameraPermission, 'granted'> | 'unavailable' | 'storage_full';

interface CameraAccess {
  status: 'checking' | 'ready' | CameraBlocker;
  reportBlocker(blocker: CameraBlocker): void;
  /** Opens the system settings when permission is denied; otherwise checks again. */
  resolveBlocker(): void;
}

export function useCameraAccess(): CameraAccess {
  const {camera} = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');

  const checkAccess = useCallback(
    async ({shouldPrompt}: {shouldPrompt: boolean}) => {
      try {
        let permission = await camera.getPermission();
        if (permission === 'undetermined' && shouldPrompt) {
          setStatus('undetermined');
          permission = await camera.requestPermission();
        }
        if (permission !== 'granted') {
          return setStatus(permission);
        }
        const allowance = await dispatch(checkOwnClipAllowed());
        setStatus(allowance === 'storage_full' ? 'storage_full' : 'ready');
      } catch {
        setStatus('unavailable');
      }
    },
    [camera, dispatch],
  );

  useEffect(() => {
    checkAccess({shouldPrompt: true});
  }, [checkAccess]);

  // The player may have granted the permission or freed space in the system settings.
  useAppStateListener(appState => {
    if (
      appState === 'active' &&
      (status === 'denied' || status === 'storage_full')
    ) {
      checkAccess({shouldPrompt: false});
    }
  });

  return {
    status,
    reportBlocker: setStatus,
    resolveBlocker: () =>
      status === 'denied'
        ? camera.openSystemSettings()
        : checkAccess({shouldPrompt: true}),
  };
}
