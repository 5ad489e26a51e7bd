import type {Fault} from '../strokes/types';

export const VIBORA_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.6,
    offsets: {
      turn: {hips: {turn: -28}, chest: {turn: -36}, feet: {rightTurn: -36}},
      load: {
        hips: {turn: -52},
        chest: {turn: -70},
        freeArm: {azimuth: -58},
        feet: {rightTurn: -54, leftTurn: -36},
      },
      backswing: {
        hips: {turn: -48},
        chest: {turn: -78},
        freeArm: {azimuth: -62},
        feet: {rightTurn: -50, leftTurn: -40},
      },
      drive: {
        hips: {turn: -30},
        chest: {turn: -49},
        freeArm: {azimuth: -38},
        racketArm: {azimuth: 12},
        feet: {rightTurn: -40, leftTurn: -36},
      },
      contact: {
        hips: {turn: -15},
        chest: {turn: -22},
        freeArm: {azimuth: -14},
        racketArm: {azimuth: 18},
        feet: {rightTurn: -28, leftTurn: -30},
      },
      extension: {
        hips: {turn: -5},
        chest: {turn: -7},
        racketArm: {azimuth: 8},
        feet: {rightTurn: -18, leftTurn: -22},
      },
    },
  },
  straight_backswing: {
    criterionId: 'preparation_elbow_angle',
    direction: 'too_high',
    offsets: {
      turn: {racketArm: {elbow: 36}},
      load: {racketArm: {elbow: 80, elevation: -10, azimuth: -6, twist: -10}},
      backswing: {
        racketArm: {elbow: 80, elevation: -10, azimuth: -28, twist: -10},
      },
      drive: {racketArm: {elbow: 46, elevation: -4, azimuth: -8}},
    },
  },
  low_contact: {
    criterionId: 'contact_contact_height_ratio',
    direction: 'too_low',
    offsets: {
      drive: {racketArm: {elevation: -20}, chest: {tilt: 5}},
      contact: {
        racketArm: {elevation: -37},
        chest: {tilt: 11},
        wrist: {deviation: 14},
        gaze: {elevation: -24},
      },
      extension: {
        racketArm: {elevation: -30},
        chest: {tilt: 9},
        wrist: {deviation: 12},
        gaze: {elevation: -14},
      },
      finish: {racketArm: {elevation: -8}},
    },
  },
  bent_arm: {
    criterionId: 'contact_elbow_angle',
    direction: 'too_low',
    offsets: {
      drive: {
        racketArm: {azimuth: -2, elevation: -17, twist: 3, elbow: -25},
        wrist: {pronation: -2, extension: 4},
      },
      contact: {
        racketArm: {azimuth: -6, elevation: -37, twist: 6, elbow: -56},
        wrist: {pronation: -4, extension: 8, deviation: -3},
      },
      extension: {
        racketArm: {azimuth: -4, elevation: -30, twist: 5, elbow: -45},
        wrist: {pronation: -3, extension: 6, deviation: -2},
      },
    },
  },
};
