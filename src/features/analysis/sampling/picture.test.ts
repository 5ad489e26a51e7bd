import fc from 'fast-check';

import {composeTransforms, transformPoint} from '../math/affineTransform';
import {computeDistance} from '../math/geometry';
import {createPicture} from './picture';

const pixelCount = fc.integer({min: 1, max: 4096});
const frames = fc.record({width: pixelCount, height: pixelCount});
const points = fc.record({x: pixelCount, y: pixelCount});

it.each([
  {rotation: 90, inverseRotation: 270, isMirrored: false},
  {rotation: 180, inverseRotation: 180, isMirrored: false},
  {rotation: 0, inverseRotation: 0, isMirrored: true},
  {rotation: 270, inverseRotation: 270, isMirrored: true},
])(
  'inverts rotation $rotation with $inverseRotation when isMirrored is $isMirrored',
  ({rotation, inverseRotation, isMirrored}) => {
    const property = fc.property(frames, points, (frame, point) => {
      const picture = createPicture(frame, rotation, isMirrored);
      const restoredPicture = createPicture(
        picture,
        inverseRotation,
        isMirrored,
      );
      const roundTrip = composeTransforms(
        restoredPicture.pictureToFrame,
        picture.pictureToFrame,
      );

      expect(computeDistance(transformPoint(roundTrip, point), point)).toBe(0);
    });

    fc.assert(property, {seed: 1});
  },
);
