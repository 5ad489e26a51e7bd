import {AppState} from 'react-native';

import {FrameReader} from './FrameReader';

const appStateListeners = new Set();

function changeAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

function flushPromises() {
  return new Promise(setImmediate);
}

/** Returns a reader that has read one frame. */
async function startReader() {
  const decoder = {
    startDecoding: jest.fn(),
    readFrame: jest.fn(async timeUs => ({timeUs})),
    closeFile: jest.fn(),
  };
  const reader = new FrameReader(decoder);
  await reader.readFrame(0);
  decoder.startDecoding.mockClear();
  return {decoder, reader};
}

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

it('keeps the decoder for consecutive reads', async () => {
  const {decoder, reader} = await startReader();

  await reader.readFrame(1_000_000);

  expect(decoder.startDecoding).not.toHaveBeenCalled();
});

it('rejects on a decoding error in the foreground', async () => {
  const {decoder, reader} = await startReader();
  decoder.readFrame.mockRejectedValueOnce(new Error('corrupt sample'));

  await expect(reader.readFrame(1_000_000)).rejects.toThrow('corrupt sample');
});

it('replaces a decoder that was revoked while the app was suspended', async () => {
  const {decoder, reader} = await startReader();
  changeAppState('background');
  changeAppState('active');
  decoder.readFrame.mockRejectedValueOnce(new Error('interrupted'));

  expect(await reader.readFrame(1_000_000)).toEqual({timeUs: 1_000_000});
  expect(decoder.startDecoding.mock.calls).toEqual([[750_000]]);
});

it('waits for the foreground before it replaces the decoder', async () => {
  const {decoder, reader} = await startReader();
  changeAppState('background');
  decoder.readFrame.mockRejectedValueOnce(new Error('interrupted'));

  const frame = reader.readFrame(1_000_000);
  await flushPromises();
  expect(decoder.startDecoding).not.toHaveBeenCalled();

  changeAppState('active');
  expect(await frame).toEqual({timeUs: 1_000_000});
});

it('rejects when the replacement decoder fails too', async () => {
  const {decoder, reader} = await startReader();
  changeAppState('background');
  changeAppState('active');
  decoder.readFrame.mockRejectedValue(new Error('corrupt sample'));

  await expect(reader.readFrame(1_000_000)).rejects.toThrow('corrupt sample');
});

it('unsubscribes from the app state on close', async () => {
  const {reader} = await startReader();

  await reader.closeFile();

  expect(appStateListeners.size).toBe(0);
});
