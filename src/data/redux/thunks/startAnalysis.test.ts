import {
  acceptRecordedClip,
  type AppStore,
  checkOwnClipAllowed,
  importClip,
  selectPendingAnalysis,
  startReferenceAnalysis,
  updateSettings,
} from 'data';
import {analyzeClip} from 'features/analysis/analyzeClip';

import {
  createFakeServices,
  type FakeServices,
} from '../../../../dev/fakeServices';
import {
  runOwnAnalysis,
  runUntilAborted,
  startOwnAnalysis,
} from '../../../../dev/testing/analysisRuns';
import {
  loadAppStore,
  waitUntilIdle,
} from '../../../../dev/testing/loadAppStore';
import {storeState} from '../../../../dev/testing/seedStorage';

jest.mock('features/analysis/analyzeClip');

let services: FakeServices;
let store: AppStore;

beforeEach(async () => {
  jest.mocked(analyzeClip).mockReset().mockImplementation(runUntilAborted);
  services = createFakeServices();
  store = await loadAppStore(services);
  await waitUntilIdle(store);
});

function listAllFiles() {
  const {files, temporaryFiles} = services.fileStore;
  return [...files.keys(), ...temporaryFiles];
}

it('analyses the private copy of the clip with the racket arm of the settings', async () => {
  store.dispatch(updateSettings({handedness: 'left'}));

  const analysisId = await startOwnAnalysis(store);

  expect(jest.mocked(analyzeClip).mock.lastCall?.[0]).toMatchObject({
    clipPath: `/private/analyses/${analysisId}/clip.mp4`,
    strokeId: 'forehand',
    handedness: 'left',
  });
});

it('rates a reference as right-handed for a left-handed player', async () => {
  store.dispatch(updateSettings({handedness: 'left'}));

  await store.dispatch(startReferenceAnalysis('bandeja'));

  expect(selectPendingAnalysis(store.getState())?.handedness).toBe('right');
});

it('keeps the file extension of the clip', async () => {
  const clip = services.fileStore.createTemporaryClip(1000, '.MOV');

  await store.dispatch(acceptRecordedClip('forehand', clip));

  expect(listAllFiles()).toEqual([expect.stringMatching(/\/clip\.mov$/)]);
});

it('removes a second copy that the picker left', async () => {
  services.fileStore.createTemporaryClip();

  const analysisId = await startOwnAnalysis(store);

  expect(listAllFiles()).toEqual([`analyses/${analysisId}/clip.mp4`]);
});

it('starts one analysis for two simultaneous calls', async () => {
  const results = await Promise.all([
    store.dispatch(startReferenceAnalysis('bandeja')),
    store.dispatch(startReferenceAnalysis('bandeja')),
  ]);

  expect(results).toMatchObject([{status: 'started'}, {status: 'busy'}]);
});

it('starts no analysis while another is processing', async () => {
  await startOwnAnalysis(store);

  expect(await store.dispatch(importClip('vibora'))).toEqual({status: 'busy'});
});

it('replaces a failed analysis and removes its clip', async () => {
  jest
    .mocked(analyzeClip)
    .mockResolvedValueOnce({status: 'failed', failureReason: 'too_dark'});
  await runOwnAnalysis(store);

  const analysisId = await startOwnAnalysis(store);

  expect(listAllFiles()).toEqual([`analyses/${analysisId}/clip.mp4`]);
});

it('allows another import after a cancelled picker', async () => {
  jest.spyOn(services.clipPicker, 'pickClip').mockResolvedValueOnce(null);

  const firstResult = await store.dispatch(importClip('forehand'));
  const secondResult = await store.dispatch(importClip('forehand'));

  expect(firstResult.status).toBe('cancelled');
  expect(secondResult.status).toBe('started');
});

it('refuses a clip over 500 MB before moving it', async () => {
  const moveFile = jest.spyOn(services.fileStore, 'moveTemporaryFile');
  services.clipPicker.setNextClip(500_000_001);

  const {status} = await store.dispatch(importClip('forehand'));

  expect(status).toBe('too_large');
  expect(moveFile).not.toHaveBeenCalled();
  expect(listAllFiles()).toEqual([]);
});

it.each([
  {freeBytes: 99_999_999, expectedStatus: 'storage_full'},
  {freeBytes: 100_000_000, expectedStatus: 'allowed'},
])(
  'returns $expectedStatus for a recording with $freeBytes free bytes',
  async ({freeBytes, expectedStatus}) => {
    services.fileStore.setFreeBytes(freeBytes);

    expect(await store.dispatch(checkOwnClipAllowed())).toBe(expectedStatus);
  },
);

it('does not open the picker when storage is full', async () => {
  const pickClip = jest.spyOn(services.clipPicker, 'pickClip');
  services.fileStore.setFreeBytes(0);

  const {status} = await store.dispatch(importClip('forehand'));

  expect(status).toBe('storage_full');
  expect(pickClip).not.toHaveBeenCalled();
});

it('keeps the recording and no partial copy when storage runs out during the move', async () => {
  const clip = services.fileStore.createTemporaryClip();
  services.fileStore.setFreeBytes(0);

  const {status} = await store.dispatch(acceptRecordedClip('forehand', clip));

  expect(status).toBe('storage_full');
  expect(listAllFiles()).toEqual([clip.absolutePath]);
});

it('removes the copy that the picker made when its move fails', async () => {
  jest
    .spyOn(services.fileStore, 'moveTemporaryFile')
    .mockRejectedValue(new Error('EIO'));

  const {status} = await store.dispatch(importClip('forehand'));

  expect(status).toBe('failed');
  expect(listAllFiles()).toEqual([]);
});

it('reports a picker error as failed', async () => {
  jest
    .spyOn(services.clipPicker, 'pickClip')
    .mockRejectedValue(new Error('EIO'));

  const {status} = await store.dispatch(importClip('forehand'));

  expect(status).toBe('failed');
});

describe('with the quota exhausted', () => {
  beforeEach(async () => {
    await storeState(services, {quota: {freeOwnUsed: 2}});
    store = await loadAppStore(services);
  });

  it('refuses an import', async () => {
    const {status} = await store.dispatch(importClip('forehand'));

    expect(status).toBe('quota_exhausted');
  });

  it('starts a reference analysis', async () => {
    const {status} = await store.dispatch(startReferenceAnalysis('forehand'));

    expect(status).toBe('started');
  });
});
