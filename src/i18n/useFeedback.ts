import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {FixDirection, Measurement} from 'features/analysis';
import {
  findBodyLevel,
  isHeightMeasurement,
  roundDegrees,
} from 'features/feedback';
import type {CriterionId, StrokeId} from 'features/strokes';

import type {feedback} from './en/feedback';

type CriterionTexts = typeof feedback.criteria;

// A stroke uses only some criterion IDs. useFeedback.test.ts checks the casts to these types.
type CriterionKey = {
  [Id in StrokeId]: `${Id}.${keyof CriterionTexts[Id] & string}`;
}[StrokeId];
type FineTuningKey = keyof typeof feedback.fineTuning;

interface Fix {
  strokeId: StrokeId;
  fixCriterionId: CriterionId;
  fixDirection: FixDirection;
  isFixFineTuning: boolean;
}

interface FixText {
  instruction: string;
  reason: string;
}

interface Feedback {
  describeFix(fix: Fix): FixText;
  describePraise(strokeId: StrokeId, criterionId: CriterionId): string;
  /** Returns, for example, "99°" or "shoulder height". */
  formatValue(measurement: Measurement): string;
  /** Returns, for example, "135–180°" or "chest to eyes". */
  formatTarget(measurement: Measurement): string;
}

export function useFeedback(): Feedback {
  const {t} = useTranslation();
  return useMemo(() => createFeedback(t), [t]);
}

export function createFeedback(t: TFunction): Feedback {
  return {
    describeFix: fix => describeFix(t, fix),
    describePraise: (strokeId, criterionId) =>
      t(`feedback.criteria.${getCriterionKey(strokeId, criterionId)}.praise`),
    formatValue: measurement => formatValue(t, measurement),
    formatTarget: measurement => formatTarget(t, measurement),
  };
}

function getCriterionKey(
  strokeId: StrokeId,
  criterionId: CriterionId,
): CriterionKey {
  return `${strokeId}.${criterionId}` as CriterionKey;
}

function describeFix(t: TFunction, fix: Fix): FixText {
  const {strokeId, fixCriterionId, fixDirection} = fix;
  if (fix.isFixFineTuning) {
    const key = fixCriterionId as FineTuningKey;
    return {
      instruction: t(`feedback.fineTuning.${key}.${fixDirection}`),
      reason: t('feedback.fineTuningReason'),
    };
  }
  const key = getCriterionKey(strokeId, fixCriterionId);
  return {
    instruction: t(`feedback.criteria.${key}.${fixDirection}.instruction`),
    reason: t(`feedback.criteria.${key}.${fixDirection}.reason`),
  };
}

function formatValue(t: TFunction, measurement: Measurement): string {
  if (isHeightMeasurement(measurement)) {
    const level = findBodyLevel(measurement.value, measurement);
    return t(`feedback.height.${level}.value`);
  }
  return formatDegrees(roundDegrees(measurement));
}

function formatTarget(t: TFunction, measurement: Measurement): string {
  const {targetMin, targetMax} = measurement;
  if (isHeightMeasurement(measurement)) {
    const [min, max] = [targetMin, targetMax].map(ratio =>
      t(`feedback.height.${findBodyLevel(ratio, measurement)}.rangeEnd`),
    );
    return t('feedback.range', {min, max});
  }
  // A dash next to a minus sign is hard to read.
  const [min, max] = [targetMin, targetMax].map(formatDegrees);
  return targetMin < 0
    ? t('feedback.range', {min, max})
    : `${targetMin}–${max}`;
}

function formatDegrees(angleDegrees: number): string {
  return `${angleDegrees}°`.replace('-', '−');
}
