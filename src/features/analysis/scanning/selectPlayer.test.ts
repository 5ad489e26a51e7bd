import {STROKES} from 'features/strokes';

import {buildTrack, FOREHAND} from '../../../../dev/testing/syntheticSwing';
import {selectPlayer} from './selectPlayer';

const [readyStance] = FOREHAND;
const WAITING = [readyStance, {...readyStance, timeMs: 2300}];
const playerTrack = buildTrack(FOREHAND);

it('selects the person who swings over a nearer bystander', () => {
  const bystanderTrack = buildTrack(WAITING, {sizeFactor: 1.3});

  expect(
    selectPlayer([bystanderTrack, playerTrack], STROKES.forehand).track,
  ).toEqual(playerTrack);
});

it('selects the player over a smaller reflection', () => {
  const reflectionTrack = buildTrack(FOREHAND, {sizeFactor: 0.7});

  expect(
    selectPlayer([reflectionTrack, playerTrack], STROKES.forehand).track,
  ).toEqual(playerTrack);
});

it('fails with no_swing when everyone waits', () => {
  expect(() => selectPlayer([buildTrack(WAITING)], STROKES.forehand)).toThrow(
    expect.objectContaining({reason: 'no_swing'}),
  );
});

it('fails with bad_angle when the player is seen from behind', () => {
  const backTrack = buildTrack(FOREHAND, {yawDegrees: 170});

  expect(() => selectPlayer([backTrack], STROKES.forehand)).toThrow(
    expect.objectContaining({reason: 'bad_angle'}),
  );
});

it('fails with no_person in a close-up', () => {
  const closeUpTrack = buildTrack(FOREHAND, {
    hiddenJoints: ['leftKnee', 'rightKnee'],
  });

  expect(() => selectPlayer([closeUpTrack], STROKES.forehand)).toThrow(
    expect.objectContaining({reason: 'no_person'}),
  );
});
