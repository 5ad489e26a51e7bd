import {createNativeWakeLock} from './wakeLock';

const mockSetKeepScreenOn = jest.fn();

jest.mock('palascope-native', () => ({
  createWakeLock: () => ({setKeepScreenOn: mockSetKeepScreenOn}),
}));

beforeEach(() => jest.clearAllMocks());

it('keeps the screen on from acquisition to release', () => {
  const releaseLock = createNativeWakeLock().acquireLock();

  releaseLock();

  expect(mockSetKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

it('keeps the screen on while another lock is held', () => {
  const wakeLock = createNativeWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  expect(mockSetKeepScreenOn).toHaveBeenLastCalledWith(true);
});
