import {act, screen, waitFor} from '@testing-library/react-native';

import {
  analyzeClip,
  FAILURE_REASONS,
  type AnalysisRequest,
  type FailureReason,
} from 'features/analysis';
import {analysing} from 'i18n/en/analysing';

import {runUntilAborted} from '../../../dev/testing/analysisRuns';
import {
  buildAnalysis,
  buildDoneOutcome,
  buildFrame,
} from '../../../dev/testing/builders';
import {
  openRecordingGuide,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  getOverlayPath,
  getVideoPositionsMs,
  loadVideos,
} from '../../../dev/testing/videoInteractions';

jest.mock('features/analysis/analyzeClip');

async function importForehand() {
  await openRecordingGuide();
  await pressButton('Import');
}

async function renderRunningAnalysis() {
  jest.mocked(analyzeClip).mockImplementation(runUntilAborted);
  const {services} = await renderApp();
  await importForehand();
  return {services, request: jest.mocked(analyzeClip).mock.calls[0][0]};
}

function reportProgress(request: AnalysisRequest) {
  act(() =>
    request.onProgress?.({
      stage: 'tracking',
      processedFrameCount: 81,
      totalFrameCount: 135,
      pictureSize: {width: 1080, height: 1920},
      frame: buildFrame(10),
    }),
  );
}

/** The first attempt fails; a retry scores 62. */
async function renderFailure(failureReason: FailureReason) {
  jest
    .mocked(analyzeClip)
    .mockResolvedValueOnce({status: 'failed', failureReason});
  const app = await renderApp();
  await importForehand();
  return app;
}

beforeEach(() => {
  jest
    .mocked(analyzeClip)
    .mockReset()
    .mockResolvedValue(buildDoneOutcome({score: 62}));
});

it('shows the processed frames out of the total', async () => {
  const {request} = await renderRunningAnalysis();

  reportProgress(request);

  expect(screen.getByText('81 of 135 frames')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', {name: 'Tracing the swing'}),
  ).toHaveAccessibilityValue({now: 60});
});

it('shows the tracked skeleton on its own video frame', async () => {
  const {request} = await renderRunningAnalysis();

  reportProgress(request);
  await loadVideos();

  expect(getVideoPositionsMs()).toEqual([1402]);
  await waitFor(() =>
    expect(getOverlayPath('joints').match(/M/g)).toHaveLength(12),
  );
});

it('keeps the screen on while the analysis runs', async () => {
  const {services} = await renderRunningAnalysis();

  expect(services.wakeLock.lockCount).toBe(1);
});

it('releases the wake lock after a failure', async () => {
  const {services} = await renderFailure('too_dark');

  expect(services.wakeLock.lockCount).toBe(0);
});

it('aborts the analysis and removes its clip on Cancel', async () => {
  const {request, services} = await renderRunningAnalysis();

  await pressButton('Cancel');

  expect(request.signal?.aborted).toBe(true);
  expect(services.fileStore.files.size).toBe(0);
  expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
});

it('fails a dark clip with its message and uses no free analysis', async () => {
  await renderFailure('too_dark');

  expect(
    screen.getByRole('heading', {name: 'This clip is too dark'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('No free analysis used')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByText('2 free left')).toBeOnTheScreen();
});

it.each(FAILURE_REASONS)('explains the failure %s', async failure => {
  const pendingAnalysis = {...buildAnalysis(), failure, attemptCount: 1};

  await renderApp({state: {pendingAnalysis}});

  expect(
    await screen.findByText(analysing.failure[failure].message),
  ).toBeOnTheScreen();
});

it('discards the clip and opens the guide on "Film again"', async () => {
  const {services} = await renderFailure('bad_angle');

  await pressButton('Film again');

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
  expect(services.fileStore.files.size).toBe(0);
});

it.each([
  ['no_person', 'Retry', {strokeId: 'forehand', handedness: 'right'}],
  ['no_racket', 'Retry as left-handed', {handedness: 'left'}],
  ['wrong_stroke', 'Víbora', {strokeId: 'vibora'}],
] as const)(
  'rates the same clip after %s on "%s" with %j',
  async (failureReason, buttonName, expectedRequest) => {
    await renderFailure(failureReason);

    await pressButton(buttonName);

    const [[firstRequest], [secondRequest]] =
      jest.mocked(analyzeClip).mock.calls;
    expect(secondRequest).toMatchObject({
      ...expectedRequest,
      clipPath: firstRequest.clipPath,
    });
    expect(await screen.findByLabelText('Score 62 of 100')).toBeOnTheScreen();
  },
);

it('reports a failed save and saves on Retry', async () => {
  const {services} = await renderApp();
  jest
    .spyOn(services.fileStore, 'writeText')
    .mockRejectedValueOnce(new Error('EIO'));

  await importForehand();
  expect(
    await screen.findByText('We couldn’t save the result'),
  ).toBeOnTheScreen();

  await pressButton('Retry');
  expect(await screen.findByLabelText('Score 62 of 100')).toBeOnTheScreen();
});

it('offers only Retry after an unexpected error', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(analyzeClip).mockRejectedValue(new Error('inference failed'));
  await renderApp();

  await importForehand();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Film again'})).toBeNull();
});
