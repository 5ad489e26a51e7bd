import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import type {Analysis} from 'features/history';

import {buildAnalysis} from '../../../dev/testing/builders';
import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

async function renderHistory(overrides: Partial<Analysis>[]) {
  const {services} = await renderApp({analyses: overrides.map(buildAnalysis)});
  await pressButton(/^Forehand,/);
  return services;
}

async function pressDialogButton(name: string) {
  const dialog = await screen.findByLabelText('Delete this analysis?');
  await act(async () =>
    fireEvent.press(within(dialog).getByRole('button', {name})),
  );
  await waitFor(
    () => expect(screen.queryAllByText('Delete this analysis?').length).toBe(0),
    {timeout: 10_000},
  );
}

function getRowLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Score /)
    .map(({props}) => props.accessibilityLabel);
}

it('offers to film a stroke that has no analysis', async () => {
  await renderHistory([]);
  expect(screen.queryByLabelText(/^Trend/)).toBeNull();

  await pressButton('Film my stroke');

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

it('shows a single analysis without a delta', async () => {
  await renderHistory([{score: 55}]);

  expect(screen.getByText('1 analysis')).toBeOnTheScreen();
  expect(screen.queryByText(/^[+−±]/)).toBeNull();
});

it('draws only own scores in the trend', async () => {
  await renderHistory([
    {score: 55},
    {score: 99, source: 'template'},
    {score: 62},
  ]);

  expect(
    screen.getByRole('img', {name: 'Trend, oldest first: 55, 62'}),
  ).toBeOnTheScreen();
});

it('lists the newest analysis first, with its date and delta', async () => {
  await renderHistory([
    {score: 62, createdAt: new Date(2020, 11, 19, 9, 5).toISOString()},
    {score: 58, createdAt: new Date().toISOString()},
  ]);

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/^Score 58, Today, .+, −4$/),
    expect.stringMatching(/^Score 62, Dec 19, 2020, 9:05\sAM, Personal best$/),
  ]);
});

it('falls back to the previous best on Home after the best is deleted', async () => {
  await renderHistory([{id: 'previous', score: 55}, {score: 62}]);

  fireEvent(screen.getByLabelText(/^Score 62/), 'accessibilityAction');
  await pressDialogButton('Delete');
  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Forehand, best 55'}),
  ).toBeOnTheScreen();
  expect((await screen.findByTestId('video')).props.source.uri).toContain(
    'analyses/previous/',
  );
});

it('keeps the analysis when the deletion is cancelled', async () => {
  await renderHistory([{score: 62}]);

  fireEvent(screen.getByLabelText(/^Score 62/), 'longPress');
  await pressDialogButton('Cancel');

  expect(getRowLabels()).toHaveLength(1);
});

it('reports a failed deletion and keeps the row', async () => {
  const {keyValueStorage} = await renderHistory([{score: 62}]);
  jest.spyOn(keyValueStorage, 'removeItem').mockRejectedValue(new Error('EIO'));

  fireEvent(screen.getByLabelText(/^Score 62/), 'accessibilityAction');
  await pressDialogButton('Delete');

  expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(1);
});

it('mounts 10 rows of 3,000 analyses', async () => {
  await renderHistory(Array(3000).fill({score: 50}));

  expect(screen.getByText('Last 30 of 3,000')).toBeOnTheScreen();
  expect(getRowLabels()).toHaveLength(10);
});
