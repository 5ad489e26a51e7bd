import {screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis/analyzeClip';

import {createFakeServices} from '../../../dev/fakeServices';
import {buildDoneOutcome} from '../../../dev/testing/builders';
import {
  emitAppState,
  openRecordingGuide,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');

async function openCamera(cameraOptions, services = createFakeServices()) {
  services.camera.setOptions(cameraOptions);
  await renderApp({services});
  await openRecordingGuide();
  await pressButton('Record');
  return services;
}

it('shows the viewfinder once the permission prompt is accepted', async () => {
  await openCamera({
    permission: 'undetermined',
    requestedPermission: 'granted',
  });

  expect(screen.getByRole('button', {name: 'Start recording'})).toBeEnabled();
});

it('prompts again after a dismissed permission prompt', async () => {
  const {camera} = await openCamera({
    permission: 'undetermined',
    requestedPermission: 'undetermined',
  });

  camera.setOptions({requestedPermission: 'granted'});
  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'Start recording'})).toBeEnabled();
});

it('opens the system settings when permission is denied', async () => {
  const {camera} = await openCamera({permission: 'denied'});
  const openSystemSettings = jest.spyOn(camera, 'openSystemSettings');

  await pressButton('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('reads the permission again on return from the system settings', async () => {
  const {camera} = await openCamera({permission: 'denied'});

  camera.setOptions({permission: 'granted'});
  await emitAppState('active');

  expect(screen.getByRole('button', {name: 'Start recording'})).toBeEnabled();
});

it('imports a clip when permission is denied', async () => {
  jest.mocked(analyzeClip).mockResolvedValue(buildDoneOutcome());
  await openCamera({permission: 'denied'});

  await pressButton('Import a clip');

  expect(await screen.findByText('Review frames')).toBeOnTheScreen();
});

it('restarts a camera that was unavailable', async () => {
  const {camera} = await openCamera({isAvailable: false});
  expect(screen.getByText('The camera won’t start')).toBeOnTheScreen();

  camera.setOptions({isAvailable: true});
  await pressButton('Try again');

  expect(screen.getByRole('button', {name: 'Start recording'})).toBeEnabled();
});

it('counts down on screen only when the camera has no torch', async () => {
  const {camera} = await openCamera({hasTorch: false});

  await pressButton('Self-timer, Off');
  expect(screen.queryByText(/flash blinks/)).not.toBeOnTheScreen();
  await pressButton('Start recording');
  expect(camera.getTorchBlinkCount()).toBe(0);
});

it('blocks recording when storage is full', async () => {
  const services = createFakeServices();
  services.fileStore.setFreeBytes(0);

  await openCamera({}, services);

  expect(screen.getByText('Your storage is full')).toBeOnTheScreen();
});
