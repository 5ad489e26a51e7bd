import {act, fireEvent, screen} from '@testing-library/react-native';

import {analyzeClip} from 'features/analysis/analyzeClip';

import {buildAnalysis, buildDoneOutcome} from '../../../dev/testing/builders';
import {
  openRecordingGuide,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

jest.mock('features/analysis/analyzeClip');

it('previews seven strokes without a video player', async () => {
  await renderApp();

  await pressButton('New analysis');

  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(
    screen.queryByTestId('video', {includeHiddenElements: true}),
  ).toBeNull();
});

it('preselects the most recently analysed stroke', async () => {
  await renderApp({analyses: [buildAnalysis({strokeId: 'vibora'})]});

  await pressButton('New analysis');

  expect(screen.getByRole('radio', {name: 'Víbora'})).toBeChecked();
});

it('opens the guide for the selected stroke', async () => {
  await renderApp();

  await openRecordingGuide('Bandeja');

  expect(
    screen.getByRole('heading', {name: 'Film your bandeja'}),
  ).toBeOnTheScreen();
});

it('switches the racket arm with one tap', async () => {
  await renderApp();
  await pressButton('New analysis');

  await pressButton('Switch racket arm');

  expect(screen.getByText('Left')).toBeOnTheScreen();
});

it('starts one reference analysis on a double tap', async () => {
  jest.mocked(analyzeClip).mockResolvedValue(buildDoneOutcome());
  await renderApp();
  await pressButton('New analysis');
  const button = screen.getByRole('button', {name: /^Analyse reference/});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('button', {name: 'Done'});
  expect(analyzeClip).toHaveBeenCalledTimes(1);
});
