import {useEffect, useState} from 'react';

import {createAppStore} from 'data/redux/store';
import {handleAppStateChange} from 'data/redux/thunks/handleAppStateChange';
import {recoverAtLaunch} from 'data/redux/thunks/recoverAtLaunch';
import type {AppStore} from 'data/redux/types';
import {
  classifyReadError,
  type ReadFailure,
  readRecordsOnly,
  readStoredData,
} from 'data/repositories/storedData';
import type {Services} from 'services';

import {useAppStateListener} from './useAppStateListener';

const READ_TIMEOUT_MS = 10_000;

export type LoadFailure = ReadFailure | 'timeout';

type LoadState =
  | {status: 'loading'}
  | {status: 'ready'; store: AppStore}
  | {status: 'failed'; cause: LoadFailure};

export type AppStoreLoader = LoadState & {
  retry(): void;
  /** Replaces corrupt settings and the cached entitlement; analyses stay. */
  resetSettings(): void;
};

/** Reads storage and creates the store. Nothing is written unless the read succeeds. */
export function useAppStoreLoader(services: Services): AppStoreLoader {
  // Each new `request` object starts one read.
  const [request, setRequest] = useState({readData: readStoredData});
  const [state, setState] = useState<LoadState>({status: 'loading'});

  useEffect(() => {
    let isCurrent = true;
    function reportFailure(cause: LoadFailure): void {
      if (isCurrent) {
        setState({status: 'failed', cause});
      }
    }
    async function loadStore(): Promise<void> {
      const storedData = await request.readData(services.keyValueStorage);
      if (isCurrent) {
        const store = await createAppStore(services, storedData);
        store.dispatch(recoverAtLaunch());
        setState({status: 'ready', store});
      }
    }
    // A read that succeeds after the timeout still opens the app.
    const timer = setTimeout(() => reportFailure('timeout'), READ_TIMEOUT_MS);
    loadStore()
      .catch(error => reportFailure(classifyReadError(error)))
      .finally(() => clearTimeout(timer));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [request, services]);

  useAppStateListener(appState => {
    if (state.status === 'ready') {
      state.store.dispatch(handleAppStateChange(appState));
    }
  });

  function restartLoad(readData: typeof readStoredData): void {
    setState({status: 'loading'});
    setRequest({readData});
  }
  return {
    ...state,
    retry: () => restartLoad(readStoredData),
    resetSettings: () => restartLoad(readRecordsOnly),
  };
}
