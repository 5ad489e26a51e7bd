import {STROKE_IDS} from 'features/strokes';

import {findPlayingStrokes} from './findPlayingStrokes';

const CARD_FRAMES = Object.fromEntries(
  STROKE_IDS.map((strokeId, index) => [
    strokeId,
    {y: index * 100, height: 100},
  ]),
);

function buildViewport(y) {
  return {y, height: 400, contentHeight: 700};
}

it.each([
  [0, ['forehand', 'backhand']],
  [140, ['bh_volley', 'fh_volley']],
  [300, ['kick_smash', 'vibora']],
])('at scroll offset %d plays %j', (y, expectedStrokeIds) => {
  expect(
    findPlayingStrokes([...STROKE_IDS], CARD_FRAMES, buildViewport(y)),
  ).toEqual(expectedStrokeIds);
});

it('prefers fully visible cards to a partly hidden one', () => {
  expect(
    findPlayingStrokes([...STROKE_IDS], CARD_FRAMES, buildViewport(20)),
  ).toEqual(['backhand', 'fh_volley']);
});

it('does not play a card outside the viewport', () => {
  expect(
    findPlayingStrokes(
      ['forehand', 'kick_smash'],
      CARD_FRAMES,
      buildViewport(0),
    ),
  ).toEqual(['forehand']);
});
