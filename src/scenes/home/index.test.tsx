import {screen, waitFor} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {createFakeServices} from '../../../dev/fakeServices';
import {buildAnalysis} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function getMountedVideoUris() {
  return screen
    .queryAllByTestId('video', {includeHiddenElements: true})
    .map(video => video.props.source.uri);
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

it('shows the empty state, "2 free left" and no insights on a fresh install', async () => {
  await renderApp({state: null});

  await pressButton('Get started');

  expect(screen.getByText('Film your first stroke')).toBeOnTheScreen();
  expect(screen.getByText('2 free left')).toBeOnTheScreen();
  expect(screen.getAllByText('Not analysed yet')).toHaveLength(7);
  expect(screen.queryByText(/Improved|Focus next/)).toBeNull();
});

it('opens the picker from the empty state', async () => {
  await renderApp();

  await pressButton('Film your first stroke');

  expect(
    screen.getByRole('heading', {name: 'Pick a stroke'}),
  ).toBeOnTheScreen();
});

it('loops the 62 clip after forehand scores of 55 and 62', async () => {
  await renderApp({
    analyses: [
      buildAnalysis({id: 'first', score: 55}),
      buildAnalysis({id: 'second', score: 62}),
    ],
  });

  expect(
    screen.getByRole('button', {name: 'Forehand, best 62, latest change +7'}),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(getMountedVideoUris()).toEqual([
      expect.stringContaining('analyses/second/'),
    ]),
  );
});

it('opens the improved analysis from its insight card', async () => {
  await renderApp({
    analyses: [buildAnalysis({score: 55}), buildAnalysis({score: 62})],
  });

  await pressButton('Improved: Forehand, 55 to 62');

  expect(await screen.findByText('up from 55')).toBeOnTheScreen();
});

it('shows only "Focus next" after a lower score', async () => {
  await renderApp({
    analyses: [buildAnalysis({score: 78}), buildAnalysis({score: 74})],
  });

  expect(screen.getByText('Focus next')).toBeOnTheScreen();
  expect(screen.queryByText('Improved')).toBeNull();
});

it('mounts two video players for three personal bests', async () => {
  const strokeIds = ['forehand', 'backhand', 'bandeja'];
  await renderApp({
    analyses: strokeIds.map(strokeId => buildAnalysis({strokeId})),
  });

  await waitFor(() => expect(getMountedVideoUris()).toHaveLength(2));
});

it('mounts no video player while another screen covers it', async () => {
  await renderApp({analyses: [buildAnalysis()]});
  await waitFor(() => expect(getMountedVideoUris()).toHaveLength(1));

  await pressButton('Settings');

  expect(getMountedVideoUris()).toEqual([]);
});

it('shows the poster instead of the loop with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderApp({analyses: [buildAnalysis()]});

  await screen.findByTestId('swing-poster');

  expect(getMountedVideoUris()).toEqual([]);
});

it('keeps the best score when its files cannot be read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.fileStore, 'readText')
    .mockRejectedValue(new Error('ENOENT'));
  await renderApp({services, analyses: [buildAnalysis({score: 71})]});

  expect(
    screen.getByRole('button', {name: 'Forehand, best 71'}),
  ).toBeOnTheScreen();
});
