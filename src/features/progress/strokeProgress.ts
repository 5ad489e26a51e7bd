import type {Analysis} from 'features/history';
import type {StrokeId} from 'features/strokes';

/** More points than this cannot be told apart on a phone's trend line. */
const MAX_TREND_LENGTH = 30;

export interface HistoryEntry {
  analysis: Analysis;
  /** Change from the previous own score; null for the first one and for a template. */
  delta: number | null;
  isPersonalBest: boolean;
}

/** Template analyses appear in `history` and in no other field. */
export interface StrokeProgress {
  strokeId: StrokeId;
  personalBest: Analysis | null;
  latest: Analysis | null;
  /** The delta of `latest`. */
  delta: number | null;
  /** The most recent analyses, oldest first. */
  trend: Analysis[];
  ownAnalysisCount: number;
  /** Newest first. */
  history: HistoryEntry[];
}

/** `analyses` may be of any stroke and must be sorted oldest first. */
export function computeStrokeProgress(
  analyses: Analysis[],
  strokeId: StrokeId,
): StrokeProgress {
  const strokeAnalyses = analyses.filter(
    analysis => analysis.strokeId === strokeId,
  );
  const ownAnalyses = strokeAnalyses.filter(({source}) => source === 'own');
  const personalBest = findPersonalBest(ownAnalyses);
  const latest = ownAnalyses.at(-1) ?? null;
  const history = createHistory(strokeAnalyses, personalBest);
  return {
    strokeId,
    personalBest,
    latest,
    delta: history.find(({analysis}) => analysis === latest)?.delta ?? null,
    trend: ownAnalyses.slice(-MAX_TREND_LENGTH),
    ownAnalysisCount: ownAnalyses.length,
    history,
  };
}

/** On equal scores the later element, which is the newer analysis, wins. */
function findPersonalBest(ownAnalyses: Analysis[]): Analysis | null {
  return ownAnalyses.reduce<Analysis | null>(
    (best, analysis) => (best && best.score > analysis.score ? best : analysis),
    null,
  );
}

function createHistory(
  strokeAnalyses: Analysis[],
  personalBest: Analysis | null,
): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let previousScore: number | null = null;
  for (const analysis of strokeAnalyses) {
    let delta: number | null = null;
    if (analysis.source === 'own') {
      delta = previousScore === null ? null : analysis.score - previousScore;
      previousScore = analysis.score;
    }
    entries.push({analysis, delta, isPersonalBest: analysis === personalBest});
  }
  return entries.reverse();
}
