import type {Measurement, StrokeRating} from 'features/analysis';

function formatMeasurement(
  measurement: Measurement,
  rating: StrokeRating,
): string {
  const {id, value, targetMin, targetMax, subScore, direction} = measurement;
  const notes: Record<string, string | undefined> = {
    [rating.worksCriterionId]: 'Works',
    [rating.fixCriterionId]: `Change (${direction})`,
  };
  return [
    id.padEnd(36),
    value.toFixed(2).padStart(7),
    `target ${targetMin} to ${targetMax}`.padEnd(21),
    subScore.toFixed(0).padStart(3),
    notes[id] ?? '',
  ].join('  ');
}

export function formatSummary(rating: StrokeRating): string {
  return [
    `${rating.strokeId}: ${rating.score} of 100, contact at ${Math.round(rating.contactTimeMs)} ms`,
    ...rating.measurements.map(measurement =>
      formatMeasurement(measurement, rating),
    ),
  ].join('\n');
}
