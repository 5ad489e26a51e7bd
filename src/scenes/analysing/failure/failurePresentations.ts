import type {IconName} from 'components/Icon';
import type {AnalysisFailure} from 'features/history';

interface FailurePresentation {
  icon: IconName;
  /** The clip is the cause, so a new recording helps more than a retry. */
  isClipAtFault: boolean;
}

export const FAILURE_PRESENTATIONS: Record<
  AnalysisFailure,
  FailurePresentation
> = {
  no_person: {icon: 'account-search-outline', isClipAtFault: true},
  no_racket: {icon: 'racquetball', isClipAtFault: true},
  too_dark: {icon: 'lightbulb-alert-outline', isClipAtFault: true},
  too_short: {icon: 'timer-alert-outline', isClipAtFault: true},
  too_long: {icon: 'content-cut', isClipAtFault: true},
  bad_angle: {icon: 'angle-acute', isClipAtFault: true},
  no_swing: {icon: 'motion-pause-outline', isClipAtFault: true},
  wrong_stroke: {icon: 'swap-horizontal', isClipAtFault: true},
  unreadable: {icon: 'file-alert-outline', isClipAtFault: true},
  interrupted: {icon: 'pause-circle-outline', isClipAtFault: false},
  quota_exhausted: {icon: 'lock-outline', isClipAtFault: false},
  storage_full: {icon: 'database-alert-outline', isClipAtFault: false},
  save_failed: {icon: 'content-save-alert-outline', isClipAtFault: false},
  unexpected_error: {icon: 'alert-outline', isClipAtFault: false},
};
