import type {AppStore} from 'data';
import {createAppStore} from 'data/redux/store';
import {recoverAtLaunch} from 'data/redux/thunks/recoverAtLaunch';
import {readStoredData} from 'data/repositories/storedData';
import type {Services} from 'services';

/** Launches the data layer without React. */
export async function loadAppStore(services: Services): Promise<AppStore> {
  const storedData = await readStoredData(services.keyValueStorage);
  const store = await createAppStore(services, storedData);
  store.dispatch(recoverAtLaunch());
  return store;
}

/** Resolves when the queued tasks have ended and the state is written. */
export function waitUntilIdle(store: AppStore): Promise<void> {
  return store.dispatch((_dispatch, _getState, {analysisQueue, flushState}) =>
    analysisQueue.enqueueTask(flushState),
  );
}
