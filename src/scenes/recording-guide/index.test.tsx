import {screen} from '@testing-library/react-native';

import {MAX_CLIP_MEGABYTES} from 'data';

import {
  openRecordingGuide,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

it.each([
  ['Forehand', 'right', 'right'],
  ['Backhand volley', 'right', 'left'],
  ['Bandeja', 'left', 'left'],
  ['Backhand', 'left', 'right'],
])(
  'for a %s with the %s arm puts the phone on the %s',
  async (strokeName, handedness, expectedSide) => {
    await renderApp({state: {settings: {handedness}}});

    await openRecordingGuide(strokeName);

    expect(
      screen.getByLabelText(
        `As you face the net, the phone is ahead of you on your ${expectedSide}`,
      ),
    ).toBeOnTheScreen();
  },
);

it('loads the models before a clip exists', async () => {
  const {services} = await renderApp();
  const loadModel = jest.spyOn(services.modelRuntime, 'loadModel');

  await openRecordingGuide();

  expect(loadModel).toHaveBeenCalledWith('racket');
});

it('unmounts the video player when the reference is paused', async () => {
  await renderApp();
  await openRecordingGuide();
  expect(screen.getByTestId('video')).toBeOnTheScreen();

  await pressButton('Pause reference');

  expect(screen.queryByTestId('video')).toBeNull();
});

it('shows no message when the photo library is cancelled', async () => {
  const {services} = await renderApp();
  services.clipPicker.setNextClip(null);
  await openRecordingGuide();

  await pressButton('Import');

  expect(screen.getByRole('button', {name: 'Import'})).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('names the size limit when the clip is too large', async () => {
  const {services} = await renderApp();
  services.clipPicker.setNextClip(2 * MAX_CLIP_MEGABYTES * 1e6);
  await openRecordingGuide();

  await pressButton('Import');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    `over ${MAX_CLIP_MEGABYTES} MB`,
    {exact: false},
  );
});

it('blocks the import when storage is full', async () => {
  const {services} = await renderApp();
  services.fileStore.setFreeBytes(0);
  await openRecordingGuide();

  await pressButton('Import');

  expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
});

it('reports a clip that the photo library cannot deliver', async () => {
  const {services} = await renderApp();
  jest
    .spyOn(services.clipPicker, 'pickClip')
    .mockRejectedValue(new Error('EIO'));
  await openRecordingGuide();

  await pressButton('Import');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /couldn’t be opened/,
  );
});
