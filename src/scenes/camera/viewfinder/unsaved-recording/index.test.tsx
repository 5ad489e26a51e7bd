import {screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis/analyzeClip';

import {buildDoneOutcome} from '../../../../../dev/testing/builders';
import {
  advanceTime,
  openRecordingGuide,
  pressButton,
} from '../../../../../dev/testing/interactions';
import {renderApp} from '../../../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');
jest.useFakeTimers();

let fileStore;

beforeEach(async () => {
  jest.mocked(analyzeClip).mockResolvedValue(buildDoneOutcome({score: 62}));
  ({fileStore} = (await renderApp()).services);
  await openRecordingGuide();
  await pressButton('Record');
  await pressButton('Start recording');
});

async function finishRecordingWithFailedMove() {
  jest
    .spyOn(fileStore, 'moveTemporaryFile')
    .mockRejectedValueOnce(new Error('EIO'));
  await advanceTime(10_000);
}

it('analyses the same recording on Retry', async () => {
  await finishRecordingWithFailedMove();
  const [recordingPath] = fileStore.temporaryFiles;

  await pressButton('Retry');

  expect(fileStore.moveTemporaryFile.mock.lastCall[0]).toBe(recordingPath);
  expect(await screen.findByLabelText('Score 62 of 100')).toBeOnTheScreen();
});

it('names full storage as the cause', async () => {
  fileStore.setFreeBytes(0);

  await advanceTime(10_000);

  expect(await screen.findByText(/storage is full\. Leave/)).toBeOnTheScreen();
});

it('removes the file when the recording is discarded', async () => {
  await finishRecordingWithFailedMove();
  expect(fileStore.temporaryFiles.size).toBe(1);

  await pressButton('Discard recording');

  expect(fileStore.temporaryFiles.size).toBe(0);
});
