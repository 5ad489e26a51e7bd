import {AnalysisFailure} from '../AnalysisFailure';
import type {AnalysisContext} from '../analysisContext';
import {measureLuminance} from '../sampling/measureLuminance';
import {checkLuminance} from '../validity/checkClip';
import {PeopleTracker} from './PeopleTracker';
import type {PersonTrack} from './PeopleTracker';

/** A forward swing with its follow-through spans at least two such steps. */
export const SCAN_INTERVAL_MS = 260;
const MIN_PERSON_SHARE = 0.7;

/** Returns the tracks of the people in the clip, at about four frames a second. */
export async function scanClip(
  context: AnalysisContext,
): Promise<PersonTrack[]> {
  const {reader, models, progress} = context;
  const peopleTracker = new PeopleTracker(models);
  const luminances: number[] = [];
  const maxEmptyCount =
    (1 - MIN_PERSON_SHARE) * Math.ceil(reader.durationMs / SCAN_INTERVAL_MS);
  let emptyCount = 0;

  const wholeClip = {startMs: 0, endMs: Infinity};
  await reader.visitPictures(wholeClip, SCAN_INTERVAL_MS, async picture => {
    luminances.push(measureLuminance(picture));
    const [person] = await peopleTracker.addPicture(picture);
    progress.reportFrame(
      'scanning',
      picture,
      person ? {...person, tip: null} : null,
    );
    emptyCount += person ? 0 : 1;
    if (emptyCount > maxEmptyCount) {
      checkLuminance(luminances);
      throw new AnalysisFailure(
        'no_person',
        `${emptyCount} scanned frames show no person`,
      );
    }
  });
  checkLuminance(luminances);
  return peopleTracker.tracks;
}
