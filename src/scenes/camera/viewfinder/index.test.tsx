import {act, screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis/analyzeClip';

import {
  emitAppState,
  openRecordingGuide,
  pressButton,
} from '../../../../dev/testing/interactions';
import {renderApp} from '../../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');
jest.useFakeTimers();

let camera;
let wakeLock;

async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

beforeEach(async () => {
  jest
    .mocked(analyzeClip)
    .mockReset()
    .mockResolvedValue({status: 'failed', failureReason: 'too_dark'});
  ({camera, wakeLock} = (await renderApp()).services);
  await openRecordingGuide('Bandeja');
  await pressButton('Record');
});

afterEach(() => act(async () => camera.endRecording('cancelled')));

it('enables Stop after 3 s', async () => {
  await pressButton('Start recording');

  await advanceSeconds(2);
  expect(screen.getByRole('button', {name: 'Stop recording'})).toBeDisabled();
  await advanceSeconds(1);
  expect(screen.getByRole('button', {name: 'Stop recording'})).toBeEnabled();
});

it('analyses a stopped recording as the selected stroke', async () => {
  await pressButton('Start recording');
  await advanceSeconds(4);

  await pressButton('Stop recording');
  await advanceSeconds(1);

  expect(analyzeClip).toHaveBeenCalledWith(
    expect.objectContaining({strokeId: 'bandeja'}),
  );
});

it('stops by itself after 10 s', async () => {
  await pressButton('Start recording');

  await advanceSeconds(9);
  expect(screen.getByText('0:09')).toBeOnTheScreen();
  await advanceSeconds(2);
  expect(analyzeClip).toHaveBeenCalledTimes(1);
});

it('goes back from the analysis to the guide, not the camera', async () => {
  await pressButton('Start recording');
  await advanceSeconds(11);

  await pressButton('Back');

  expect(screen.getByText('Match this shot')).toBeOnTheScreen();
});

it('starts recording when the self-timer has counted down', async () => {
  await pressButton('Self-timer, Off');
  await pressButton('Start recording');

  await advanceSeconds(4);
  expect(screen.getByRole('timer')).toHaveTextContent('1');
  await advanceSeconds(1);
  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

it('blinks the torch once a second during the countdown only', async () => {
  await pressButton('Self-timer, Off');
  await pressButton('Start recording');

  await advanceSeconds(2);
  expect(camera.getTorchBlinkCount()).toBe(3);
  await advanceSeconds(5);
  expect(camera.getTorchBlinkCount()).toBe(5);
});

it('announces the blinking once the self-timer is set', async () => {
  expect(screen.queryByText(/flash blinks/)).not.toBeOnTheScreen();

  await pressButton('Self-timer, Off');

  expect(
    screen.getByText('The flash blinks until recording starts'),
  ).toBeOnTheScreen();
});

it('keeps the screen on from the countdown to the end of the recording', async () => {
  await pressButton('Self-timer, Off');
  expect(wakeLock.lockCount).toBe(0);

  await pressButton('Start recording');
  expect(wakeLock.lockCount).toBe(1);
  await advanceSeconds(6);
  expect(wakeLock.lockCount).toBe(1);
  await act(async () => camera.endRecording('interrupted'));
  expect(wakeLock.lockCount).toBe(0);
});

it.each([
  ['on Cancel', () => pressButton('Cancel self-timer')],
  ['in the background', () => emitAppState('background')],
])('ends the countdown %s', async (_, endCountdown) => {
  await pressButton('Self-timer, Off');
  await pressButton('Start recording');

  await endCountdown();
  await advanceSeconds(6);

  expect(
    screen.getByRole('button', {name: 'Start recording'}),
  ).toBeOnTheScreen();
});

it('discards the clip and records again on Restart', async () => {
  await pressButton('Start recording');
  await advanceSeconds(4);

  await pressButton('Restart');

  expect(screen.getByText('0:00')).toBeOnTheScreen();
  expect(analyzeClip).not.toHaveBeenCalled();
});

it('analyses nothing when closed during a recording', async () => {
  await pressButton('Start recording');

  await pressButton('Close');
  await advanceSeconds(11);

  expect(analyzeClip).not.toHaveBeenCalled();
});

it.each([
  ['interrupted', 'The recording was interrupted. Try again.'],
  ['storage_full', 'Your storage is full'],
])('reports a recording that ends as %s', async (status, expectedMessage) => {
  await pressButton('Start recording');

  await act(async () => camera.endRecording(status));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
