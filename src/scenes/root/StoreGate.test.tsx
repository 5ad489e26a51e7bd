import {screen, waitFor} from '@testing-library/react-native';

import {STATE_KEY} from 'data/repositories/storedData';

import {createFakeServices} from '../../../dev/fakeServices';
import {buildAnalysis} from '../../../dev/testing/builders';
import {
  openRecordingGuide,
  pressButton,
  selectRadio,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

it('opens Home when Retry follows a failed read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('EIO'));
  await renderApp({services});
  expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
  expect(screen.queryByText(/^Reset settings/)).toBeNull();

  await pressButton('Retry');

  expect(await screen.findByText('New analysis')).toBeOnTheScreen();
});

it('keeps the analyses when corrupt settings are reset', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setItem(STATE_KEY, '{"settings":');
  await renderApp({services, analyses: [buildAnalysis({score: 71})]});

  await pressButton('Reset settings, keep analyses');
  await pressButton('Get started');

  expect(
    screen.getByRole('button', {name: 'Forehand, best 71'}),
  ).toBeOnTheScreen();
});

it('saves a setting when Retry follows a failed write', async () => {
  const {services} = await renderApp();
  const setItem = jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Settings');
  await selectRadio('Left');
  await screen.findByText('Your latest change couldn’t be saved.');

  setItem.mockRestore();
  await pressButton('Retry');

  await waitFor(() =>
    expect(services.keyValueStorage.items.get(STATE_KEY)).toContain('left'),
  );
});

it('offers a way back to Home after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  services.camera.CameraView = () => {
    throw new Error('render failed');
  };
  await renderApp({services});
  await openRecordingGuide();
  await pressButton('Record');

  await pressButton('Back to Home');

  expect(screen.getByText('New analysis')).toBeOnTheScreen();
  consoleError.mockRestore();
});
