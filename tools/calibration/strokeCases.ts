import {STROKES, type StrokeId} from 'features/strokes';
import type {ClipOptions} from '../renderer/clip';
import {FAULTS} from '../renderer/faults';
import {
  CLIP_INTERVAL_SECONDS,
  defineCase,
  FRAMES_PER_SECOND,
  type CalibrationCase,
} from './calibrationCase';

export const MAX_SCORE_SPREAD = 5;

const MIN_REFERENCE_SCORE = 90;
const GROSS_FAULT_COUNT = 3;
const GROSS_FAULT_SCORE_LIMIT = 65;

const VIEWS: Record<string, ClipOptions> = {
  'view-30deg': {camera: {bearingDegrees: 30}},
  'view-60deg': {camera: {bearingDegrees: 60}},
  'view-4m': {camera: {distanceMeters: 4}},
  'view-6m': {camera: {distanceMeters: 6}},
  'view-60fps': {framesPerSecond: 60},
};

/** Returns a fault for each of the heaviest criteria; earlier criteria win ties. */
export function listHeaviestFaultNames(strokeId: StrokeId): string[] {
  const faults = Object.entries(FAULTS[strokeId]);
  return [...STROKES[strokeId].criteria]
    .sort((first, second) => second.weight - first.weight)
    .slice(0, GROSS_FAULT_COUNT)
    .flatMap(
      ({id}) => faults.find(([, fault]) => fault.criterionId === id)?.[0] ?? [],
    );
}

function listFaultCases(strokeId: StrokeId): CalibrationCase[] {
  const singleFaultCases = Object.entries(FAULTS[strokeId]).map(
    ([name, {criterionId, direction}]) =>
      defineCase(strokeId, `fault-${name}`, {
        target: 'advice',
        expectation: {kind: 'advice', criterionId, direction},
        faultNames: [name],
      }),
  );
  const grossFaultCase = defineCase(strokeId, 'gross', {
    target: 'grossFaults',
    expectation: {kind: 'scoreBelow', limit: GROSS_FAULT_SCORE_LIMIT},
    faultNames: listHeaviestFaultNames(strokeId),
  });
  return [...singleFaultCases, grossFaultCase];
}

function listViewCases(strokeId: StrokeId): CalibrationCase[] {
  const diagonalCases = Object.entries(VIEWS).map(([variant, options]) =>
    defineCase(strokeId, variant, {
      target: 'viewInvariance',
      expectation: {kind: 'scoreNearReference', tolerance: MAX_SCORE_SPREAD},
      ...options,
    }),
  );
  const frontalCase = defineCase(strokeId, 'frontal', {
    target: 'frontalView',
    expectation: {
      kind: 'noAdviceOn',
      metric: 'torso_rotation',
      allowsFailure: false,
    },
    camera: {bearingDegrees: 0},
  });
  return [...diagonalCases, frontalCase];
}

/** The cases that every stroke has. */
export function listStrokeCases(strokeId: StrokeId): CalibrationCase[] {
  const referenceCase = defineCase(strokeId, 'reference', {
    target: 'reference',
    expectation: {
      kind: 'reference',
      minScore: MIN_REFERENCE_SCORE,
      contactTimeMs: -1000 * CLIP_INTERVAL_SECONDS[0],
      toleranceMs: 1000 / FRAMES_PER_SECOND,
    },
  });
  return [
    referenceCase,
    ...listFaultCases(strokeId),
    ...listViewCases(strokeId),
  ];
}
