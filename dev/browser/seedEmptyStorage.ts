import {ANALYSES_DIRECTORY} from 'data/repositories/analysisFiles';
import {STATE_KEY} from 'data/repositories/storedData';
import type {AnalysisFailure, PendingAnalysis} from 'features/history';
import type {Services} from 'services';

import {storeState} from '../testing/seedStorage';
import type {PreviewOptions} from './previewOptions';
import {storeSampleClip, storeSampleHistory} from './sampleHistory';

async function corruptHistory(services: Services): Promise<void> {
  await services.fileStore.removePath(ANALYSES_DIRECTORY);
  await services.keyValueStorage.setItem('analysis:truncated', '{"id":');
}

async function storeFailedClip(
  services: Services,
  failure: AnalysisFailure,
): Promise<PendingAnalysis> {
  const input = await storeSampleClip(services, 'forehand');
  return {...input, failure, attemptCount: 1};
}

/** Stores the data that `options` name. Storage that is in use stays as it is. */
export async function seedEmptyStorage(
  services: Services,
  {history, freeUsed, failure}: PreviewOptions,
): Promise<void> {
  const isRequested = (history ?? freeUsed ?? failure) !== undefined;
  if (!isRequested || (await services.keyValueStorage.getItem(STATE_KEY))) {
    return;
  }
  if (history === 'sample' || history === 'corrupt') {
    await storeSampleHistory(services);
  }
  if (history === 'corrupt') {
    await corruptHistory(services);
  }
  await storeState(services, {
    quota: {freeOwnUsed: freeUsed ?? 0},
    pendingAnalysis: failure ? await storeFailedClip(services, failure) : null,
  });
}
