import type {Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {computeSum, findMaxBy} from '../math/statistics';
import {showsWholeBody} from '../pose';
import {checkNotFromBehind} from '../validity/checkView';
import {findSwingCandidates} from './findSwingCandidates';
import type {SwingCandidate} from './findSwingCandidates';
import type {PersonTrack} from './PeopleTracker';

/** A reflection or an opponent moves as much as the player; a bystander far less. */
const MIN_RELATIVE_ACTIVITY = 0.6;

/** Scanned frames; about the second that a stroke takes. */
const MIN_TRACK_LENGTH = 4;

/** Grows with a person's size and time in the picture. */
function measureProminence(track: PersonTrack): number {
  return computeSum(track.map(({region}) => region.side));
}

/** Returns the most prominent of the people who swing. */
export function selectPlayer(
  scannedTracks: PersonTrack[],
  stroke: Stroke,
): SwingCandidate {
  // A player who walks up to the phone and reaches for it is not swinging.
  const tracks = scannedTracks
    .map(track => track.filter(({pose}) => showsWholeBody(pose)))
    .filter(track => track.length >= MIN_TRACK_LENGTH);
  if (tracks.length === 0) {
    throw new AnalysisFailure(
      'no_person',
      'nobody is in the picture down to the knees',
    );
  }
  const candidates = findSwingCandidates(tracks, stroke);
  if (candidates.length === 0) {
    // From behind, the body can hide the whole swing.
    checkNotFromBehind(findMaxBy(tracks, measureProminence));
    throw new AnalysisFailure('no_swing', 'no racket arm moves fast enough');
  }
  const minActivity =
    MIN_RELATIVE_ACTIVITY * candidates[0].movements[0].activity;
  const player = findMaxBy(
    candidates.filter(({movements}) => movements[0].activity >= minActivity),
    ({track}) => measureProminence(track),
  );
  checkNotFromBehind(player.track);
  return player;
}
