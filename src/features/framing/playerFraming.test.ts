import {computePosterBounds} from 'features/analysis';

import {buildRating} from '../../../dev/testing/builders';
import {getCenter, mirrorLayout, projectKeypoint} from './pictureLayout';
import {
  computeCropBounds,
  computePosterLayout,
  createFixedFraming,
} from './playerFraming';

const PORTRAIT = {width: 1000, height: 2000};
const LANDSCAPE = {width: 2000, height: 1000};
const SQUARE_VIEWPORT = {width: 100, height: 100};

it.each([
  [PORTRAIT, {width: 214, height: 322}],
  [PORTRAIT, {width: 328, height: 180}],
  [LANDSCAPE, {width: 178, height: 411}],
  [LANDSCAPE, {width: 136, height: 124}],
])(
  'keeps every keypoint of a %j picture inside a %j viewport',
  (pictureSize, viewport) => {
    const {frames} = buildRating();
    const bounds = computeCropBounds(frames, pictureSize);
    const layout = createFixedFraming(bounds, pictureSize)(viewport, 0);

    const outsidePoints = frames
      .flatMap(({joints, racketTip}) => [...Object.values(joints), racketTip!])
      .map(keypoint => projectKeypoint(keypoint, layout))
      .filter(
        ({x, y}) => x < 0 || y < 0 || x > viewport.width || y > viewport.height,
      );

    expect(outsidePoints).toEqual([]);
  },
);

it('enlarges a distant player to the size of the viewport', () => {
  const bounds = {x: 0.5, y: 0.25, width: 0.125, height: 0.25};

  expect(
    createFixedFraming(bounds, LANDSCAPE)(SQUARE_VIEWPORT, 0),
  ).toMatchObject({x: -400, y: -100, width: 800, height: 400});
});

it('shows nothing beyond the edge of the picture', () => {
  const bounds = {x: -0.05, y: 0.8, width: 0.125, height: 0.25};

  expect(
    createFixedFraming(bounds, LANDSCAPE)(SQUARE_VIEWPORT, 0),
  ).toMatchObject({x: 0, y: -300});
});

it('adds bars when covering the viewport would cut off the player', () => {
  const bounds = {x: 0.25, y: 0, width: 0.5, height: 1};

  expect(
    createFixedFraming(bounds, PORTRAIT)(SQUARE_VIEWPORT, 0),
  ).toMatchObject({x: 25, y: 0, width: 50, height: 100});
});

it('mirrors a keypoint about the centre of the viewport', () => {
  const layout = {x: -30, y: 0, width: 200, height: 100, isMirrored: false};
  const keypoint = {x: 0.25, y: 0.5};

  expect(projectKeypoint(keypoint, layout)).toEqual({x: 20, y: 50});
  expect(
    projectKeypoint(keypoint, mirrorLayout(layout, SQUARE_VIEWPORT)),
  ).toEqual({x: 80, y: 50});
});

it('maps the centre of the poster to the centre of the viewport', () => {
  const rating = buildRating({pictureSize: LANDSCAPE});
  const layout = computePosterLayout(rating, {width: 136, height: 124});

  expect(
    projectKeypoint(getCenter(computePosterBounds(rating)), layout),
  ).toEqual({x: expect.closeTo(68), y: expect.closeTo(62)});
});
