import type {FailureReason} from './types';

/** Thrown by the step that finds a clip unusable. `analyzeClip` turns it into an outcome. */
export class AnalysisFailure extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
