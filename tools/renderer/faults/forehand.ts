import type {Fault} from '../strokes/types';

export const FOREHAND_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.5,
    offsets: {
      turn: {
        hips: {turn: -24},
        chest: {turn: -36},
        racketArm: {azimuth: 14},
        feet: {rightTurn: -36},
      },
      load: {
        hips: {turn: -50},
        chest: {turn: -70},
        racketArm: {azimuth: 36},
        feet: {rightTurn: -48, leftTurn: -24},
        freeArm: {elevation: -30},
      },
      backswing: {
        hips: {turn: -54},
        chest: {turn: -71},
        racketArm: {azimuth: 40},
        feet: {rightTurn: -48, leftTurn: -36},
        freeArm: {elevation: -34},
      },
      drive: {
        hips: {turn: -38},
        chest: {turn: -48},
        racketArm: {azimuth: 32},
        feet: {rightTurn: -42, leftTurn: -36},
        freeArm: {elevation: -28},
      },
      contact: {
        hips: {turn: -25},
        chest: {turn: -22},
        racketArm: {azimuth: 22},
        feet: {rightTurn: -34, leftTurn: -36},
        freeArm: {elevation: -20},
      },
      extension: {
        hips: {turn: -14},
        chest: {turn: -6},
        racketArm: {azimuth: 8},
        feet: {rightTurn: -26, leftTurn: -34},
        freeArm: {elevation: -10},
      },
      finish: {feet: {rightTurn: -14, leftTurn: -26}},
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
      finish: {hips: {knee: 27, lean: -4}},
      recovery: {hips: {knee: 14}},
    },
  },
  high_contact: {
    criterionId: 'contact_contact_height_ratio',
    direction: 'too_high',
    offsets: {
      backswing: {racketArm: {elevation: 16}, chest: {lean: -6}},
      drive: {racketArm: {elevation: 34}, chest: {lean: -10, tilt: -7}},
      contact: {
        racketArm: {elevation: 44, twist: -16},
        wrist: {pronation: -4, deviation: -28},
        chest: {lean: -10, tilt: -10},
        gaze: {elevation: 22},
      },
      extension: {
        racketArm: {elevation: 30},
        chest: {lean: -8, tilt: -7},
        wrist: {deviation: -20},
        gaze: {elevation: 22},
      },
      finish: {racketArm: {elevation: 2}},
    },
  },
  bent_arm: {
    criterionId: 'contact_elbow_angle',
    direction: 'too_low',
    offsets: {
      backswing: {
        racketArm: {elevation: -3, elbow: -9},
        wrist: {pronation: -2, extension: 3, deviation: -2},
      },
      drive: {
        racketArm: {elevation: -17, twist: -2, elbow: -46},
        wrist: {pronation: -10, extension: 14, deviation: -13},
      },
      contact: {
        racketArm: {elevation: -21, twist: -3, elbow: -57},
        wrist: {pronation: -12, extension: 18, deviation: -16},
      },
      extension: {
        racketArm: {elevation: -20, twist: -3, elbow: -54},
        wrist: {pronation: -11, extension: 17, deviation: -15},
      },
      finish: {
        racketArm: {elevation: -6, elbow: -17},
        wrist: {pronation: -4, extension: 5, deviation: -5},
      },
    },
  },
  dropped_racket_head: {
    criterionId: 'contact_racket_angle',
    direction: 'too_low',
    offsets: {
      drive: {
        racketArm: {azimuth: -7, elevation: 8, twist: 11, elbow: -2},
        wrist: {pronation: -27, extension: 19, deviation: -23},
      },
      contact: {
        racketArm: {azimuth: -10, elevation: 12, twist: 15, elbow: -3},
        wrist: {pronation: -39, extension: 27, deviation: -33},
      },
      extension: {
        racketArm: {azimuth: -7, elevation: 8, twist: 11, elbow: -2},
        wrist: {pronation: -27, extension: 19, deviation: -23},
      },
    },
  },
  low_finish: {
    criterionId: 'follow_through_contact_height_ratio',
    direction: 'too_low',
    offsets: {
      extension: {racketArm: {elevation: -12}, wrist: {deviation: -6}},
      finish: {
        racketArm: {elevation: -30, elbow: 26},
        wrist: {deviation: -14},
        chest: {lean: 7},
      },
      settle: {racketArm: {elevation: -24, elbow: 32}, wrist: {deviation: -10}},
    },
  },
};
