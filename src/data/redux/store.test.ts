import {posix} from 'node:path';

import {
  retrySave,
  selectHasSaveError,
  selectStrokeProgress,
  updateSettings,
} from 'data';
import {getPosterPath, readRating} from 'data/repositories/analysisFiles';

import {createFakeServices} from '../../../dev/fakeServices';
import {buildAnalysis} from '../../../dev/testing/builders';
import formatVersion1 from '../../../dev/testing/fixtures/formatVersion1.json';
import {loadAppStore, waitUntilIdle} from '../../../dev/testing/loadAppStore';
import {storeAnalyses} from '../../../dev/testing/seedStorage';

it('starts a fresh install right-handed, in the system language, with no quota used', async () => {
  const store = await loadAppStore(createFakeServices());

  expect(store.getState()).toMatchObject({
    settings: {handedness: 'right', language: 'system', onboarded: false},
    quota: {freeOwnUsed: 0},
  });
});

it('orders loaded analyses by date, not by key', async () => {
  const services = createFakeServices();
  await storeAnalyses(services, [
    buildAnalysis({score: 62, createdAt: '2027-01-02T10:00:00Z'}),
    buildAnalysis({score: 55, createdAt: '2027-01-01T10:00:00Z'}),
  ]);

  const store = await loadAppStore(services);

  expect(selectStrokeProgress(store.getState(), 'forehand').delta).toBe(7);
});

it('reports a rejected write of the settings and repeats it on retrySave', async () => {
  const services = createFakeServices();
  const store = await loadAppStore(services);
  await waitUntilIdle(store);
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  store.dispatch(updateSettings({language: 'es'}));
  await waitUntilIdle(store);
  expect(selectHasSaveError(store.getState())).toBe(true);

  store.dispatch(retrySave());
  await waitUntilIdle(store);

  const relaunchedStore = await loadAppStore(services);
  expect(selectHasSaveError(store.getState())).toBe(false);
  expect(relaunchedStore.getState().settings.language).toBe('es');
});

describe('the fixture of format version 1', () => {
  async function openFixture() {
    const services = createFakeServices();
    const {fileStore, keyValueStorage} = services;
    for (const [key, value] of Object.entries(formatVersion1.items)) {
      await keyValueStorage.setItem(key, value);
    }
    for (const [path, text] of Object.entries(formatVersion1.files)) {
      await fileStore.createDirectory(posix.dirname(path));
      await fileStore.writeText(path, text);
    }
    const store = await loadAppStore(services);
    await waitUntilIdle(store);
    return {fileStore, state: store.getState()};
  }

  it('loads its state and records', async () => {
    const {state} = await openFixture();

    expect(state).toMatchObject({
      settings: {handedness: 'left', language: 'de', onboarded: true},
      quota: {freeOwnUsed: 1},
      entitlement: {source: 'subscription', plan: 'yearly'},
      pendingAnalysis: {strokeId: 'vibora', failure: 'too_dark'},
      history: {analyses: [{id: 'finished', strokeId: 'bandeja', score: 62}]},
    });
  });

  it('finds its rating and poster', async () => {
    const {fileStore} = await openFixture();

    expect(await readRating(fileStore, 'finished')).toMatchObject({score: 62});
    expect(await fileStore.readText(getPosterPath('finished'))).toBe('jpeg');
  });
});
