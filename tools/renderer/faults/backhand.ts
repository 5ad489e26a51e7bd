import type {Fault} from '../strokes/types';

export const BACKHAND_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.5,
    offsets: {
      turn: {
        hips: {turn: 22},
        chest: {turn: 34},
        racketArm: {azimuth: -10},
        feet: {leftTurn: 36},
      },
      load: {
        hips: {turn: 48},
        chest: {turn: 68},
        racketArm: {azimuth: -16, elevation: 8, elbow: -14, twist: -6},
        feet: {leftTurn: 46, rightTurn: 26},
      },
      backswing: {
        hips: {turn: 52},
        chest: {turn: 72},
        racketArm: {azimuth: -16, elevation: 10, elbow: -24, twist: -8},
        feet: {leftTurn: 46, rightTurn: 40},
      },
      drive: {
        hips: {turn: 43},
        chest: {turn: 58},
        racketArm: {azimuth: -22, elevation: 6, elbow: -10},
        feet: {leftTurn: 44, rightTurn: 40},
      },
      contact: {
        hips: {turn: 36},
        chest: {turn: 42},
        racketArm: {azimuth: -30, twist: -6},
        feet: {leftTurn: 40, rightTurn: 40},
      },
      extension: {
        hips: {turn: 31},
        chest: {turn: 31},
        racketArm: {azimuth: -26},
        feet: {leftTurn: 36, rightTurn: 40},
      },
      finish: {
        hips: {turn: 20},
        chest: {turn: 14},
        racketArm: {azimuth: -12},
        feet: {leftTurn: 28, rightTurn: 38},
      },
      settle: {chest: {turn: 12}},
    },
  },
  stiff_legs: {
    criterionId: 'contact_knee_angle',
    direction: 'too_high',
    footworkScale: 0.45,
    offsets: {
      turn: {hips: {knee: 18}},
      load: {hips: {knee: 36, lean: -6}},
      backswing: {hips: {knee: 43, lean: -8}},
      drive: {hips: {knee: 46, lean: -8}},
      contact: {hips: {knee: 45, lean: -8}},
      extension: {hips: {knee: 40, lean: -7}},
      finish: {hips: {knee: 30, lean: -4}},
      recovery: {hips: {knee: 14}},
    },
  },
  high_contact: {
    criterionId: 'contact_contact_height_ratio',
    direction: 'too_high',
    offsets: {
      drive: {racketArm: {elevation: 33}, chest: {lean: -8}},
      contact: {
        racketArm: {elevation: 45},
        chest: {lean: -11},
        wrist: {deviation: -16},
        gaze: {elevation: 22},
      },
      extension: {
        racketArm: {elevation: 36},
        chest: {lean: -8},
        wrist: {deviation: -16},
        gaze: {elevation: 22},
      },
      finish: {racketArm: {elevation: 8}, wrist: {deviation: -8}},
    },
  },
  bent_arm: {
    criterionId: 'contact_elbow_angle',
    direction: 'too_low',
    offsets: {
      backswing: {
        racketArm: {elevation: -7, twist: -3, elbow: -18},
        wrist: {extension: 3, deviation: -10},
      },
      drive: {
        racketArm: {elevation: -21, twist: -10, elbow: -50},
        wrist: {pronation: -4, extension: 10, deviation: -27},
      },
      contact: {
        racketArm: {elevation: -25, twist: -12, elbow: -59},
        wrist: {pronation: -4, extension: 12, deviation: -32},
      },
      extension: {
        racketArm: {elevation: -24, twist: -11, elbow: -56},
        wrist: {pronation: -4, extension: 11, deviation: -30},
      },
      finish: {
        racketArm: {elevation: -7, twist: -3, elbow: -18},
        wrist: {extension: 3, deviation: -10},
      },
    },
  },
};
