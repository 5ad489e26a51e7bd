import type {AnalyzeOutput} from '../renderer/analyzeVideo';
import {
  CLIP_INTERVAL_SECONDS,
  REQUIRED_PASS_RATES,
  type CalibrationCase,
} from './calibrationCase';
import {findAdvice} from './expectations';
import {MAX_SCORE_SPREAD} from './strokeCases';

export interface CaseResult extends Pick<
  CalibrationCase,
  'name' | 'target' | 'strokeId'
> {
  output: AnalyzeOutput;
  isMet: boolean;
}

interface TargetResult {
  name: string;
  detail: string;
  isMet: boolean;
}

export function describeOutput(output: AnalyzeOutput): string {
  if (output.status === 'failed') {
    return output.failureReason;
  }
  const contactErrorMs = Math.round(
    output.contactTimeMs + 1000 * CLIP_INTERVAL_SECONDS[0],
  );
  const advice = findAdvice(output);
  const adviceText = advice
    ? `${advice.id} ${advice.direction} (${advice.value.toFixed(2)})`
    : 'none';
  return `score ${output.score}, contact error ${contactErrorMs} ms, advice ${adviceText}`;
}

export function formatLine({isMet, name, detail}: TargetResult): string {
  return `${isMet ? 'met   ' : 'MISSED'} ${name.padEnd(36)} ${detail}`;
}

function summarizePassRates(results: CaseResult[]): TargetResult[] {
  return Object.entries(REQUIRED_PASS_RATES).flatMap(([name, requiredRate]) => {
    const cases = results.filter(result => result.target === name);
    const metCount = cases.filter(result => result.isMet).length;
    const detail = `${metCount} of ${cases.length} cases, required ${100 * requiredRate}%`;
    return cases.length > 0
      ? {name, detail, isMet: metCount / cases.length >= requiredRate}
      : [];
  });
}

/** Two views can each be near the reference and still too far from each other. */
function summarizeScoreSpread(results: CaseResult[]): TargetResult[] {
  const views = results.filter(
    ({target}) => target === 'viewInvariance' || target === 'reference',
  );
  const differences = views.flatMap(first =>
    views.flatMap(second =>
      first !== second &&
      first.strokeId === second.strokeId &&
      first.output.status === 'done' &&
      second.output.status === 'done'
        ? first.output.score - second.output.score
        : [],
    ),
  );
  const spread = Math.max(...differences);
  const detail = `${spread} points between two views of a stroke, limit ${MAX_SCORE_SPREAD}`;
  return differences.length > 0
    ? [{name: 'scoreSpread', detail, isMet: spread <= MAX_SCORE_SPREAD}]
    : [];
}

export function summarizeTargets(results: CaseResult[]): TargetResult[] {
  return [...summarizePassRates(results), ...summarizeScoreSpread(results)];
}
