import {screen, waitFor} from '@testing-library/react-native';

import {analyzeClip, type StrokeRating} from 'features/analysis';
import type {Analysis} from 'features/history';

import {createFakeServices} from '../../../dev/fakeServices';
import {
  buildAnalysis,
  buildDoneOutcome,
  buildMeasurement,
} from '../../../dev/testing/builders';
import {
  openRecordingGuide,
  openResult,
  pressButton,
  selectRadio,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {storeAnalysis} from '../../../dev/testing/seedStorage';

jest.mock('features/analysis/analyzeClip');

async function analyzeForehand(score: number) {
  jest.mocked(analyzeClip).mockResolvedValue(buildDoneOutcome({score}));
  await openRecordingGuide();
  await pressButton('Import');
  await screen.findByLabelText(`Score ${score} of 100`);
}

async function renderResult(
  analysis: Partial<Analysis>,
  rating: Partial<StrokeRating> = {},
) {
  const services = createFakeServices();
  await storeAnalysis(
    services,
    buildAnalysis({...analysis, score: 62}),
    rating,
  );
  await renderApp({services});
  await openResult(62);
}

it('rates an own forehand offline, with one Works, one Change and the frame review', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  services.billing.setOptions({outcome: 'offline'});
  await renderApp({services});

  await analyzeForehand(62);

  expect(
    screen.getByText('You turn side-on before the swing'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'Bend your knees'}),
  ).toBeOnTheScreen();
  await pressButton('Review frames');
  expect(await screen.findByText('Frame 16 / 31')).toBeOnTheScreen();
});

it('scores the bandeja reference for free and keeps it out of the trend', async () => {
  jest
    .mocked(analyzeClip)
    .mockResolvedValue(buildDoneOutcome({strokeId: 'bandeja', score: 97}));
  await renderApp();

  await pressButton('New analysis');
  await selectRadio('Bandeja');
  await pressButton(/^Analyse reference/);

  expect(await screen.findByLabelText('Score 97 of 100')).toBeOnTheScreen();
  expect(screen.queryByText('New best')).toBeNull();
  await pressButton('Done');
  expect(screen.getByText('2 free left')).toBeOnTheScreen();
  await pressButton('Bandeja, Not analysed yet');
  expect(
    screen.getByRole('button', {name: /^Score 97,.*Reference$/}),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Trend/)).toBeNull();
});

it('shows "+7" and "New best" for 62 after 55, and Home loops the 62 clip', async () => {
  await renderApp({
    analyses: [
      buildAnalysis({score: 55, createdAt: '2020-01-01T10:00:00.000Z'}),
    ],
  });

  await analyzeForehand(62);

  expect(screen.getByText('+7')).toBeOnTheScreen();
  expect(screen.getByText('up from 55')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();
  const {source} = (await screen.findByTestId('video')).props;
  await pressButton('Done');
  expect(await screen.findByTestId('video')).toHaveProp('source', source);
});

it('plays the success haptic for a new best', async () => {
  const {services} = await renderApp();

  await analyzeForehand(62);

  await waitFor(
    () => expect(services.haptics.playedEffects).toContain('success'),
    {timeout: 10_000},
  );
});

it('shows a lower score without the badge', async () => {
  await renderApp({
    analyses: [buildAnalysis({score: 62}), buildAnalysis({score: 58})],
  });

  await openResult(58);

  expect(screen.getByText('−4')).toBeOnTheScreen();
  expect(screen.getByText('down from 62')).toBeOnTheScreen();
  expect(screen.queryByText('New best')).toBeNull();
});

it('shows no delta for the first score', async () => {
  await renderResult({});

  expect(screen.getByText('First score')).toBeOnTheScreen();
  expect(screen.queryByText(/^[+−±]/)).toBeNull();
});

it('words a height and its target in body terms', async () => {
  const measurement = buildMeasurement({
    metric: 'contact_height_ratio',
    value: 1.05,
    targetMin: -0.4,
    targetMax: 0.45,
  });

  await renderResult(
    {fixCriterionId: measurement.id},
    {measurements: [measurement]},
  );

  expect(await screen.findByText('You: shoulder height')).toBeOnTheScreen();
  expect(screen.getByText('Target: thigh to waist')).toBeOnTheScreen();
});

it.each([
  [79, 'Your legs are too straight at contact.'],
  [80, 'Almost there: just off target at contact.'],
])(
  'gives for a sub-score of %d the reason "%s"',
  async (subScore, expectedReason) => {
    const measurement = buildMeasurement({metric: 'knee_angle', subScore});

    await renderResult({}, {measurements: [measurement]});

    await screen.findByText(/^Target:/);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);

it('words the change as fine-tuning when nothing is lost', async () => {
  await renderResult({isFixFineTuning: true});

  expect(
    screen.getByRole('heading', {name: 'Bend your knees a touch more'}),
  ).toBeOnTheScreen();
});

it.each([
  ['analyses/first/clip.mp4', 'Clip unavailable'],
  ['analyses/first', 'Frames unavailable'],
])('keeps the feedback when %s is missing', async (path, expectedNotice) => {
  const {services} = await renderApp({
    analyses: [buildAnalysis({id: 'first', score: 62})],
  });
  await services.fileStore.removePath(path);

  await openResult(62);

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.getByText('Bend your knees')).toBeOnTheScreen();
});

it('deletes the analysis without a swipe and returns to History', async () => {
  await renderResult({});

  await pressButton('Delete analysis');
  await pressButton(/^Delete$/);

  expect(
    await screen.findByRole('heading', {name: 'Not analysed yet'}),
  ).toBeOnTheScreen();
});
