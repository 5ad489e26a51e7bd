import Slider from '@react-native-community/slider';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {REFERENCES} from 'assets/references';
import type {Analysis} from 'features/history';

import {createFakeServices} from '../../../dev/fakeServices';
import {
  buildAnalysis,
  buildMeasurement,
  buildRating,
} from '../../../dev/testing/builders';
import {
  openResult,
  pressButton,
  selectRadio,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {storeAnalysis} from '../../../dev/testing/seedStorage';
import {
  getOverlayPath,
  getVideoPositionsMs,
  loadVideos,
} from '../../../dev/testing/videoInteractions';

const elbowFault = buildMeasurement({
  metric: 'elbow_angle',
  value: 99,
  targetMin: 135,
  targetMax: 180,
});
const turnFault = buildMeasurement({
  phase: 'preparation',
  metric: 'torso_rotation',
  value: 30,
  targetMin: 60,
  targetMax: 110,
});
const finishOnTarget = buildMeasurement({
  phase: 'follow_through',
  metric: 'contact_height_ratio',
  value: 1,
  targetMin: 0.6,
  targetMax: 1.5,
  subScore: 100,
});

async function renderResult(overrides: Partial<Analysis> = {}) {
  const services = createFakeServices();
  const analysis = buildAnalysis({
    id: 'first',
    score: 62,
    fixCriterionId: elbowFault.id,
    ...overrides,
  });
  await storeAnalysis(services, analysis, {
    measurements: [turnFault, elbowFault, finishOnTarget],
    marks: [
      {criterionId: elbowFault.id, frameIndex: 15, x: 0.36, y: 0.45},
      {criterionId: turnFault.id, frameIndex: 6, x: 0.42, y: 0.37},
    ],
  });
  await renderApp({services});
  await openResult(62);
  return services;
}

async function renderFrameReview() {
  const services = await renderResult();
  await pressButton('Review frames');
  await loadVideos();
  return services;
}

function getMarkerXValues(): number[] {
  return screen.getAllByTestId('fault-marker').map(({props}) => props.cx);
}

beforeEach(() => {
  jest.spyOn(REFERENCES.forehand, 'loadRating').mockReturnValue(
    buildRating({
      measurements: [{...elbowFault, value: 173, subScore: 100}],
      keyFrameIndexes: {preparation: 10, contact: 20, follow_through: 27},
    }),
  );
});

it('opens paused on the frame of the fix', async () => {
  await renderFrameReview();

  expect(screen.getByText('Frame 16 / 31')).toBeOnTheScreen();
  expect(screen.getByText('Elbow: 99°. Aim for 135–180°.')).toBeOnTheScreen();
  expect(screen.getByTestId('video')).toHaveProp('paused', true);
});

it('jumps to the frame of a tapped marker and shows its note', async () => {
  await renderFrameReview();

  await pressButton('Critical point 1 of 2, Preparation');

  expect(screen.getByText('Frame 7 / 31')).toBeOnTheScreen();
  expect(getVideoPositionsMs()).toEqual([1242]);
  expect(screen.getByText('Turn side-on')).toBeOnTheScreen();
  expect(
    screen.getByText('Shoulder turn: 30°. Aim for 60–110°.'),
  ).toBeOnTheScreen();
});

it.each([
  ['Next frame', 1642],
  ['Previous frame', 1562],
])('seeks on "%s" to %d ms', async (name, expectedMs) => {
  await renderFrameReview();

  await pressButton(name);

  expect(getVideoPositionsMs()).toEqual([expectedMs]);
});

it('plays a haptic on a frame step', async () => {
  const {haptics} = await renderFrameReview();

  await pressButton('Next frame');

  expect(haptics.playedEffects).toContain('selection');
});

it('replaces marker and note by a hint after scrubbing off the key frame', async () => {
  await renderFrameReview();

  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 1);

  expect(screen.getByText('Frame 1 / 31')).toBeOnTheScreen();
  expect(screen.getByText('2 critical points')).toBeOnTheScreen();
  expect(screen.queryByTestId('fault-marker')).toBeNull();
});

it('praises a phase that has no fault', async () => {
  await renderFrameReview();

  await selectRadio('Follow-through');

  expect(screen.getByText('Frame 24 / 31')).toBeOnTheScreen();
  expect(screen.getByText('You finish towards your target')).toBeOnTheScreen();
});

it('plays slowly until the speed is switched', async () => {
  await renderFrameReview();

  await pressButton('Play');
  expect(screen.getByTestId('video').props).toMatchObject({
    paused: false,
    rate: 0.25,
  });

  await pressButton('Playback speed 0.25×');
  expect(screen.getByTestId('video').props).toMatchObject({
    paused: false,
    rate: 1,
  });
});

it('shows the reference in the same phase with its own value', async () => {
  await renderResult();

  await pressButton('Compare with reference');
  await loadVideos();

  expect(getVideoPositionsMs()).toEqual([1602, 1802]);
  expect(screen.getByText('99°')).toBeOnTheScreen();
  expect(screen.getByText('173°')).toBeOnTheScreen();
});

it('mounts two players in the whole app in split view', async () => {
  await renderFrameReview();

  fireEvent.press(screen.getByRole('switch', {name: 'Split view'}));

  expect(
    screen.getAllByTestId('video', {includeHiddenElements: true}),
  ).toHaveLength(2);
});

it('draws the racket from the left wrist of a left-handed player', async () => {
  await renderResult({handedness: 'left'});

  await pressButton('Review frames');
  await loadVideos();

  await waitFor(() => expect(getOverlayPath('racket')).not.toBe(''));
  // The joints start with the left shoulder, elbow and wrist.
  const [, , leftWrist] = getOverlayPath('joints').split('h0.01');
  expect(getOverlayPath('racket').split('L')[0]).toBe(leftWrist);
});

it('marks the left elbow of a left-handed player and of the mirrored reference', async () => {
  await renderResult({handedness: 'left'});

  await pressButton('Compare with reference');
  await loadVideos();

  // Both players face the camera in a pane 300 wide.
  expect(getMarkerXValues().map(x => x > 150)).toEqual([true, true]);
});

it('steps through the skeleton when the clip cannot be played', async () => {
  await renderFrameReview();

  fireEvent(screen.getByTestId('video'), 'error');
  await pressButton('Next frame');

  expect(screen.getByText('Clip unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Frame 17 / 31')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Play'})).toBeDisabled();
});

it('offers Retry when the rating cannot be read', async () => {
  const {fileStore} = await renderResult();
  jest.spyOn(fileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));

  await pressButton('Review frames');
  expect(await screen.findByText('Frames unavailable')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(await screen.findByText('Frame 16 / 31')).toBeOnTheScreen();
});
