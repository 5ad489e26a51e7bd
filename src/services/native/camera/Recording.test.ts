import {unlink} from '@dr.pogodin/react-native-fs';

import {Recording} from './Recording';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/tmp',
  exists: async () => true,
  stat: async () => ({size: 4096}),
  unlink: jest.fn(),
}));

const FILE_PATH = '/tmp/recording-1000.mp4';
const RECORDED_OUTCOME = {
  status: 'recorded',
  clip: {absolutePath: FILE_PATH, sizeBytes: 4096},
};

/** Like the library's recorder, it rejects a stop unless it is recording. */
function createFakeRecorder() {
  let callbacks = null;
  return {
    startRecording: jest.fn(async (onFinished, onError) => {
      callbacks = {onFinished, onError};
    }),
    async stopRecording() {
      if (!callbacks) {
        throw new Error('Not currently recording!');
      }
      setImmediate(callbacks.onFinished, FILE_PATH, 'stopped');
      callbacks = null;
    },
    emitFinish: reason => callbacks.onFinished(FILE_PATH, reason),
    emitError: message => callbacks.onError(new Error(message)),
  };
}

function createRecording(recorder = createFakeRecorder()) {
  const createRecorder = jest.fn(async () => recorder);
  const recording = new Recording({createRecorder}, 10_000);
  return {recording, recorder, createRecorder};
}

async function createRunningRecording() {
  const fixture = createRecording();
  await new Promise(setImmediate);
  return fixture;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(1000);
});

it('passes the maximum duration in seconds', () => {
  const {createRecorder} = createRecording();

  expect(createRecorder).toHaveBeenCalledWith({
    filePath: FILE_PATH,
    maxDuration: 10,
  });
});

it('keeps the file after a stop', async () => {
  const {recording} = await createRunningRecording();

  recording.requestStop();

  expect(await recording.outcome).toEqual(RECORDED_OUTCOME);
  expect(unlink).not.toHaveBeenCalled();
});

it('ignores a second stop', async () => {
  const {recording} = await createRunningRecording();

  recording.requestStop();
  recording.requestStop();

  expect(await recording.outcome).toEqual(RECORDED_OUTCOME);
});

it('returns the clip at the maximum duration', async () => {
  const {recording, recorder} = await createRunningRecording();

  recorder.emitFinish('max-duration-reached');

  expect(await recording.outcome).toEqual(RECORDED_OUTCOME);
});

it('discards a recording that stops without a request', async () => {
  const {recording, recorder} = await createRunningRecording();

  recorder.emitFinish('stopped');

  expect(await recording.outcome).toEqual({status: 'interrupted'});
  expect(unlink).toHaveBeenCalledWith(FILE_PATH);
});

it('discards a recording that is cancelled before the recorder starts', async () => {
  const {recording} = createRecording();

  recording.requestCancel();

  expect(await recording.outcome).toEqual({status: 'cancelled'});
  expect(unlink).toHaveBeenCalledWith(FILE_PATH);
});

it('discards a recording that is cancelled while it is being finalized', async () => {
  const {recording} = await createRunningRecording();

  recording.requestStop();
  recording.requestCancel();

  expect(await recording.outcome).toEqual({status: 'cancelled'});
  expect(unlink).toHaveBeenCalledWith(FILE_PATH);
});

it.each([
  ['VideoRecorderError: ERROR_INSUFFICIENT_STORAGE', 'storage_full'],
  ['Error Domain=AVFoundationErrorDomain Code=-11807', 'storage_full'],
  ['Error Domain=AVFoundationErrorDomain Code=-11818', 'interrupted'],
])('reports the error "%s" as %s', async (message, status) => {
  const {recording, recorder} = await createRunningRecording();

  recorder.emitError(message);

  expect(await recording.outcome).toEqual({status});
  expect(unlink).toHaveBeenCalledWith(FILE_PATH);
});

it('reports a recorder that does not start as interrupted', async () => {
  const recorder = createFakeRecorder();
  recorder.startRecording.mockRejectedValue(new Error('not yet connected'));

  const {recording} = createRecording(recorder);

  expect(await recording.outcome).toEqual({status: 'interrupted'});
});
