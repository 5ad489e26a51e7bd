import {buildFrame} from '../../../dev/testing/builders';
import {
  computeMarkerGeometry,
  formatArc,
  positionLabel,
} from './markerGeometry';

const LAYOUT = {x: 0, y: 0, width: 1000, height: 1000, isMirrored: false};
const VIEWPORT = {width: 200, height: 300};

it('spans the elbow angle between shoulder and wrist of the racket arm', () => {
  expect(
    computeMarkerGeometry(buildFrame(), 'elbow_angle', 'left', LAYOUT),
  ).toMatchObject({
    center: {x: 630, y: 450},
    rayPoints: [
      {x: 580, y: 370},
      {x: 660, y: 520},
    ],
  });
});

it('spans the racket angle between the shaft and the horizontal', () => {
  expect(
    computeMarkerGeometry(buildFrame(), 'racket_angle', 'right', LAYOUT)
      .rayPoints,
  ).toEqual([
    {x: 150, y: 500},
    {x: -700, y: 510},
  ]);
});

it('shows a turn by the shoulder line instead of an arc', () => {
  expect(
    computeMarkerGeometry(buildFrame(), 'torso_rotation', 'right', LAYOUT),
  ).toMatchObject({
    center: {x: 420, y: 370},
    guideEnd: {x: 580, y: 370},
    rayPoints: null,
  });
});

it('shows a height by a level line to the body', () => {
  const {center, guideEnd} = computeMarkerGeometry(
    buildFrame(),
    'contact_height_ratio',
    'right',
    LAYOUT,
  );

  expect(guideEnd).toEqual({x: 500, y: center.y});
});

it.each([
  [50, 'M30 0A30 30 0 0 1 0 30'],
  [-50, 'M30 0A30 30 0 0 0 0 -30'],
])('sweeps the shorter way to a ray at y = %d', (y, expectedPath) => {
  expect(
    formatArc({x: 0, y: 0}, [
      {x: 50, y: 0},
      {x: 0, y},
    ]),
  ).toBe(expectedPath);
});

it.each([
  ['beside the marker', 100, {left: 28, top: 87}],
  ['below a marker at the edge', 32, {left: 6, top: 133}],
])('positions the label %s', (_, x, expectedPosition) => {
  const geometry = {
    center: {x, y: 100},
    outwardDirection: {x: -1, y: 0},
  };

  expect(positionLabel(geometry, VIEWPORT)).toEqual(expectedPosition);
});
