import {buildUniformFrame} from '../../../../dev/testing/testFrames';
import {createRectangleTransform} from '../math/affineTransform';
import {createPicture} from './picture';
import {sampleTensor} from './sampleTensor';
import {createTensor} from './tensor';

/** Returns the RGB of the four quadrants, row by row. */
function sampleQuadrants(picture, origin = {x: 0, y: 0}) {
  const tensor = createTensor({width: 2, height: 2}, [0, 255]);
  sampleTensor(
    picture,
    createRectangleTransform(origin, picture.width, picture.height),
    tensor,
  );
  return [0, 3, 6, 9].map(offset =>
    Array.from(tensor.values.slice(offset, offset + 3), Math.round),
  );
}

function sampleColor(frame) {
  return sampleQuadrants(createPicture(frame, 0, false))[0];
}

it.each([
  ['limited-range black', [16], {}, [0, 0, 0]],
  ['limited-range white', [235], {}, [255, 255, 255]],
  ['full-range grey', [16], {isFullRange: true}, [16, 16, 16]],
  ['BT.709 red', [62, 102, 240], {}, [254, 0, 0]],
  ['BT.601 red', [81, 90, 240], {matrix: 'bt601'}, [254, 0, 0]],
  ['an HLG grey of 26 nits', [99], {transfer: 'hlg'}, [108, 108, 108]],
  ['a PQ grey of 25 nits', [99], {transfer: 'pq'}, [107, 107, 107]],
])('converts %s to RGB', (_, yuv, format, expectedRgb) => {
  expect(sampleColor(buildUniformFrame(yuv, format))).toEqual(expectedRgb);
});

it('reads interleaved chroma and padded rows', () => {
  const frame = {
    ...buildUniformFrame([0], {width: 4, height: 4}),
    pixels: Uint8Array.from(
      [
        ...Array(4).fill([62, 62, 62, 62, 0]),
        ...Array(2).fill([102, 240, 102, 240, 0]),
      ].flat(),
    ),
    y: {offset: 0, rowStride: 5, pixelStride: 1},
    u: {offset: 20, rowStride: 5, pixelStride: 2},
    v: {offset: 21, rowStride: 5, pixelStride: 2},
  };

  expect(sampleQuadrants(createPicture(frame, 0, false))).toEqual(
    Array(4).fill([254, 0, 0]),
  );
});

it.each([
  [0, false, 0],
  [90, false, 1],
  [180, false, 3],
  [270, false, 2],
  [0, true, 1],
  [90, true, 0],
])(
  'with rotation %d and isMirrored %p shows the stored top left in quadrant %d',
  (rotation, isMirrored, expectedIndex) => {
    const frame = buildUniformFrame([16], {width: 8, height: 4});
    frame.pixels.fill(235, 0, 4).fill(235, 8, 12);

    const quadrants = sampleQuadrants(
      createPicture(frame, rotation, isMirrored),
    );

    expect(quadrants.findIndex(([red]) => red === 255)).toBe(expectedIndex);
  },
);

it('fills what lies outside the picture with black', () => {
  const picture = createPicture(buildUniformFrame([235]), 0, false);

  const [left, right] = sampleQuadrants(picture, {x: picture.width / 2, y: 0});

  expect([left[0], right[0]]).toEqual([255, 0]);
});
