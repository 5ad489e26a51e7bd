import {parseArgs} from 'node:util';
import {STROKE_IDS, type StrokeId} from 'features/strokes/types';
import {analyzeVideo} from '../renderer/analyzeVideo';
import {runCommand} from '../renderer/command';
import {REQUIRED_PASS_RATES, type CalibrationCase} from './calibrationCase';
import {getVideoPath, renderMissingClips, writeCaseIndex} from './clipCache';
import {checkExpectation} from './expectations';
import {
  describeOutput,
  formatLine,
  summarizeTargets,
  type CaseResult,
} from './report';
import {ROBUSTNESS_CASES} from './robustnessCases';
import {listStrokeCases} from './strokeCases';

/** Ordered by target, so that references precede the cases compared with them. */
function listCases(): CalibrationCase[] {
  const cases = [...STROKE_IDS.flatMap(listStrokeCases), ...ROBUSTNESS_CASES];
  return Object.keys(REQUIRED_PASS_RATES).flatMap(name =>
    cases.filter(({target}) => target === name),
  );
}

/** Selects by name or target, and adds the references that the matches need. */
function selectCases(
  cases: CalibrationCase[],
  patterns: string[],
): CalibrationCase[] {
  const matches = cases.filter(({name, target}) =>
    patterns.some(pattern => name.includes(pattern) || target === pattern),
  );
  if (matches.length === 0) {
    throw new Error(`--only ${patterns.join(', ')} matches no case or target`);
  }
  const comparedStrokeIds = matches
    .filter(({expectation}) =>
      ['advice', 'scoreNearReference'].includes(expectation.kind),
    )
    .map(({strokeId}) => strokeId);
  return cases.filter(
    item =>
      matches.includes(item) ||
      (item.target === 'reference' &&
        comparedStrokeIds.includes(item.strokeId)),
  );
}

async function analyzeCases(cases: CalibrationCase[]): Promise<CaseResult[]> {
  const referenceScores = new Map<StrokeId, number>();
  const results: CaseResult[] = [];
  for (const calibrationCase of cases) {
    const {name, target, strokeId, handedness, expectation} = calibrationCase;
    const output = await analyzeVideo(
      getVideoPath(calibrationCase),
      strokeId,
      handedness,
    );
    if (target === 'reference' && output.status === 'done') {
      referenceScores.set(strokeId, output.score);
    }
    const isMet = checkExpectation(
      expectation,
      output,
      referenceScores.get(strokeId),
    );
    console.log(formatLine({name, isMet, detail: describeOutput(output)}));
    results.push({name, target, strokeId, output, isMet});
  }
  return results;
}

await runCommand(async () => {
  const {values} = parseArgs({
    options: {
      only: {type: 'string', multiple: true},
      'render-only': {type: 'boolean'},
    },
  });
  const allCases = listCases();
  const cases = values.only ? selectCases(allCases, values.only) : allCases;
  writeCaseIndex(allCases);
  await renderMissingClips(cases);
  if (!values['render-only']) {
    const targets = summarizeTargets(await analyzeCases(cases));
    console.log(['', 'Targets', ...targets.map(formatLine)].join('\n'));
    process.exitCode = targets.every(target => target.isMet) ? 0 : 1;
  }
});
