import type {Measurement, StrokeRating} from 'features/analysis/types';
import type {AnalyzeOutput} from '../renderer/analyzeVideo';
import type {Expectation} from './calibrationCase';

const FULL_SUB_SCORE = 100;

/** Returns the measurement behind "Change"; undefined when it only fine-tunes. */
export function findAdvice({
  measurements,
  fixCriterionId,
}: StrokeRating): Measurement | undefined {
  return measurements.find(
    ({id, subScore}) => id === fixCriterionId && subScore < FULL_SUB_SCORE,
  );
}

function checkRating(
  expectation: Expectation,
  rating: StrokeRating,
  referenceScore: number | undefined,
): boolean {
  const {score, contactTimeMs} = rating;
  const advice = findAdvice(rating);
  switch (expectation.kind) {
    case 'reference':
      return (
        score >= expectation.minScore &&
        Math.abs(contactTimeMs - expectation.contactTimeMs) <=
          Math.ceil(expectation.toleranceMs)
      );
    case 'advice':
      return (
        advice?.id === expectation.criterionId &&
        advice.direction === expectation.direction &&
        referenceScore !== undefined &&
        score < referenceScore
      );
    case 'scoreBelow':
      return score < expectation.limit;
    case 'scoreNearReference':
      return (
        referenceScore !== undefined &&
        Math.abs(score - referenceScore) <= expectation.tolerance
      );
    case 'noAdviceOn':
      return (
        advice?.metric !== expectation.metric &&
        !rating.marks.some(mark =>
          mark.criterionId.endsWith(expectation.metric),
        )
      );
    case 'scored':
      return true;
    case 'failure':
      return false;
  }
}

/** `referenceScore` is the unmodified stroke's; undefined if that analysis failed. */
export function checkExpectation(
  expectation: Expectation,
  output: AnalyzeOutput,
  referenceScore: number | undefined,
): boolean {
  if (output.status === 'done') {
    return checkRating(expectation, output, referenceScore);
  }
  if (expectation.kind === 'failure') {
    return ['any', output.failureReason].includes(expectation.reason);
  }
  return expectation.kind === 'noAdviceOn' && expectation.allowsFailure;
}
