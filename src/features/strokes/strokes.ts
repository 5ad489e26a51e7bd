import type {
  Criterion,
  Metric,
  Phase,
  Stroke,
  StrokeFamily,
  StrokeId,
} from './types';

function defineCriterion(
  phase: Phase,
  metric: Metric,
  [targetMin, targetMax]: [number, number],
  weight: number,
): Criterion {
  return {
    id: `${phase}_${metric}`,
    phase,
    metric,
    targetMin,
    targetMax,
    weight,
  };
}

/** docs/scoring.md says how the target ranges and weights were set. */
export const STROKES: Record<StrokeId, Stroke> = {
  forehand: {
    id: 'forehand',
    family: 'forehand_side',
    isVolley: false,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [60, 110], 0.2),
      defineCriterion('preparation', 'elbow_angle', [105, 155], 0.1),
      defineCriterion('contact', 'knee_angle', [120, 155], 0.2),
      defineCriterion('contact', 'contact_height_ratio', [-0.4, 0.45], 0.15),
      defineCriterion('contact', 'elbow_angle', [135, 175], 0.1),
      defineCriterion('contact', 'racket_angle', [-25, 25], 0.1),
      defineCriterion(
        'follow_through',
        'contact_height_ratio',
        [0.6, 1.5],
        0.15,
      ),
    ],
  },
  backhand: {
    id: 'backhand',
    family: 'backhand_side',
    isVolley: false,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [75, 125], 0.2),
      defineCriterion('preparation', 'contact_height_ratio', [-0.2, 0.7], 0.1),
      defineCriterion('contact', 'knee_angle', [120, 155], 0.2),
      defineCriterion('contact', 'contact_height_ratio', [-0.4, 0.45], 0.15),
      defineCriterion('contact', 'elbow_angle', [135, 180], 0.15),
      defineCriterion('follow_through', 'torso_rotation', [15, 70], 0.1),
      defineCriterion(
        'follow_through',
        'contact_height_ratio',
        [0.5, 1.4],
        0.1,
      ),
    ],
  },
  fh_volley: {
    id: 'fh_volley',
    family: 'forehand_side',
    isVolley: true,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [30, 80], 0.15),
      defineCriterion('preparation', 'racket_angle', [35, 90], 0.15),
      defineCriterion('preparation', 'elbow_angle', [75, 125], 0.15),
      defineCriterion('contact', 'knee_angle', [125, 160], 0.1),
      defineCriterion('contact', 'racket_angle', [20, 70], 0.2),
      defineCriterion('contact', 'contact_height_ratio', [0.5, 1.3], 0.1),
      defineCriterion(
        'follow_through',
        'contact_height_ratio',
        [0.1, 1.0],
        0.15,
      ),
    ],
  },
  bh_volley: {
    id: 'bh_volley',
    family: 'backhand_side',
    isVolley: true,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [50, 100], 0.2),
      defineCriterion('preparation', 'racket_angle', [30, 90], 0.1),
      defineCriterion('contact', 'knee_angle', [125, 160], 0.1),
      defineCriterion('contact', 'racket_angle', [20, 70], 0.2),
      defineCriterion('contact', 'elbow_angle', [120, 180], 0.15),
      defineCriterion('contact', 'contact_height_ratio', [0.5, 1.3], 0.1),
      defineCriterion('follow_through', 'torso_rotation', [25, 80], 0.15),
    ],
  },
  bandeja: {
    id: 'bandeja',
    family: 'overhead',
    isVolley: false,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [65, 115], 0.2),
      defineCriterion('preparation', 'contact_height_ratio', [1.3, 2.1], 0.15),
      defineCriterion('preparation', 'elbow_angle', [55, 120], 0.1),
      defineCriterion('contact', 'contact_height_ratio', [1.2, 1.9], 0.25),
      defineCriterion('contact', 'elbow_angle', [125, 180], 0.1),
      defineCriterion('contact', 'racket_angle', [0, 55], 0.1),
      defineCriterion(
        'follow_through',
        'contact_height_ratio',
        [0.5, 1.4],
        0.1,
      ),
    ],
  },
  vibora: {
    id: 'vibora',
    family: 'overhead',
    isVolley: false,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [70, 120], 0.15),
      defineCriterion('preparation', 'elbow_angle', [40, 95], 0.2),
      defineCriterion('preparation', 'knee_angle', [125, 160], 0.1),
      defineCriterion('contact', 'contact_height_ratio', [1.2, 1.9], 0.2),
      defineCriterion('contact', 'elbow_angle', [135, 180], 0.15),
      defineCriterion('contact', 'racket_angle', [-5, 50], 0.1),
      defineCriterion('follow_through', 'torso_rotation', [-50, 10], 0.1),
    ],
  },
  kick_smash: {
    id: 'kick_smash',
    family: 'overhead',
    isVolley: false,
    criteria: [
      defineCriterion('preparation', 'torso_rotation', [75, 125], 0.15),
      defineCriterion('preparation', 'knee_angle', [100, 145], 0.15),
      defineCriterion('preparation', 'racket_angle', [-90, -20], 0.15),
      defineCriterion('preparation', 'elbow_angle', [40, 95], 0.1),
      defineCriterion('contact', 'contact_height_ratio', [2.3, 3.1], 0.25),
      defineCriterion('contact', 'elbow_angle', [135, 180], 0.1),
      defineCriterion('follow_through', 'torso_rotation', [-35, 35], 0.1),
    ],
  },
};

/** Returns 1 when a right-hander meets the ball on the right, and -1 on the left. */
export function getSideSign(family: StrokeFamily): number {
  return family === 'backhand_side' ? -1 : 1;
}
