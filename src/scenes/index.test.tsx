import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {openRecordingGuide, pressButton} from '../../dev/testing/interactions';
import {renderApp} from '../../dev/testing/renderApp';

const backListeners = new Set();
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => {
    backListeners.add(listener);
    return {remove: () => backListeners.delete(listener)};
  });

/** Resolves to false when no listener handles the press, which closes the app. */
function pressAndroidBack() {
  return act(async () =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

it('closes the app on Android back from Home instead of reopening Onboarding', async () => {
  await renderApp({state: null});
  await pressButton('Get started');

  expect(await pressAndroidBack()).toBe(false);
});

it('returns from the camera to the guide on Android back', async () => {
  await renderApp();
  await openRecordingGuide();
  await pressButton('Record');

  await pressAndroidBack();

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

it('closes only the open dialog on Android back', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Delete all data');

  await pressAndroidBack();

  await waitFor(() =>
    expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});
