import {act, renderHook} from '@testing-library/react-native';

import {STATE_KEY} from 'data/repositories/storedData';

import {createFakeServices, type FakeServices} from '../../../dev/fakeServices';
import {buildAnalysis} from '../../../dev/testing/builders';
import {advanceTime, emitAppState} from '../../../dev/testing/interactions';
import {storeAnalysis, storeState} from '../../../dev/testing/seedStorage';
import {copyStorage} from '../../../dev/testing/storageSnapshots';
import {type AppStoreLoader, useAppStoreLoader} from './useAppStoreLoader';

jest.useFakeTimers();

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await storeState(services, {settings: {language: 'de'}});
  await storeAnalysis(services, buildAnalysis({score: 62}));
});

async function renderLoader() {
  const {result} = renderHook(() => useAppStoreLoader(services));
  await advanceTime(10_000);
  return result;
}

function getLoadedState(loader: AppStoreLoader) {
  return loader.status === 'ready' ? loader.store.getState() : null;
}

function rejectNextRead(method: 'getItem' | 'getAllKeys' | 'getMany') {
  jest
    .spyOn(services.keyValueStorage, method)
    .mockRejectedValueOnce(new Error('EIO'));
}

function delayNextRead(delayMs: number) {
  const value = services.keyValueStorage.items.get(STATE_KEY);
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, delayMs, value)),
    );
}

function replaceState(json: string) {
  services.keyValueStorage.items.set(STATE_KEY, json);
}

it.each([
  ['a rejected state read', 'read_failed', () => rejectNextRead('getItem')],
  ['a rejected key list', 'read_failed', () => rejectNextRead('getAllKeys')],
  ['a rejected record read', 'read_failed', () => rejectNextRead('getMany')],
  ['a read that takes 60 s', 'timeout', () => delayNextRead(60_000)],
  ['truncated JSON', 'corrupt', () => replaceState('{"settings":')],
  ['an empty value', 'corrupt', () => replaceState('')],
  ['a null value', 'corrupt', () => replaceState('null')],
  [
    'an invalid field',
    'corrupt',
    () => storeState(services, {quota: {freeOwnUsed: -1}}),
  ],
  ['format version 2', 'newer_version', () => storeState(services, {}, 2)],
])('reports %s as %s and changes no stored data', async (_, cause, setUp) => {
  await setUp();
  const {fileStore, keyValueStorage} = copyStorage(services);

  const loader = await renderLoader();

  expect(loader.current).toMatchObject({status: 'failed', cause});
  expect(services.keyValueStorage.items).toEqual(keyValueStorage.items);
  expect(services.fileStore.files).toEqual(fileStore.files);
});

it('loads the stored data on retry after a rejected read', async () => {
  rejectNextRead('getItem');
  const loader = await renderLoader();

  await act(async () => loader.current.retry());

  expect(getLoadedState(loader.current)?.settings.language).toBe('de');
});

it('loads the stored data when a read succeeds after the timeout', async () => {
  delayNextRead(12_000);
  const loader = await renderLoader();

  await advanceTime(2000);

  expect(getLoadedState(loader.current)?.settings.language).toBe('de');
});

it('ignores a timed-out read that succeeds after a retry', async () => {
  delayNextRead(12_000);
  const loader = await renderLoader();
  await storeState(services, {settings: {language: 'es'}});
  await act(async () => loader.current.retry());

  await advanceTime(3000);

  expect(getLoadedState(loader.current)?.settings.language).toBe('es');
});

it('keeps the analyses and their quota when corrupt settings are reset', async () => {
  replaceState('{"settings":');
  const loader = await renderLoader();

  await act(async () => loader.current.resetSettings());

  expect(getLoadedState(loader.current)).toMatchObject({
    settings: {language: 'system'},
    quota: {freeOwnUsed: 1},
    history: {analyses: [{score: 62}]},
  });
});

it('forwards app state changes to the store', async () => {
  const loader = await renderLoader();

  await emitAppState('background');

  expect(getLoadedState(loader.current)?.runtime.isAppActive).toBe(false);
});
