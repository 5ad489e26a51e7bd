import type {Fault} from '../strokes/types';

export const FOREHAND_VOLLEY_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.6,
    offsets: {
      turn: {
        hips: {turn: -15},
        chest: {turn: -23},
        racketArm: {azimuth: 14},
        feet: {rightTurn: -20},
      },
      load: {
        hips: {turn: -42},
        chest: {turn: -63},
        racketArm: {azimuth: 42},
        feet: {rightTurn: -32},
      },
      backswing: {
        hips: {turn: -46},
        chest: {turn: -67},
        racketArm: {azimuth: 42},
        feet: {rightTurn: -32, leftTurn: -16},
      },
      drive: {hips: {turn: -41}, chest: {turn: -58}, racketArm: {azimuth: 40}},
      contact: {
        hips: {turn: -36},
        chest: {turn: -45},
        racketArm: {azimuth: 36},
        feet: {rightTurn: -28, leftTurn: -20},
      },
      extension: {
        hips: {turn: -31},
        chest: {turn: -31},
        racketArm: {azimuth: 26},
      },
      finish: {
        hips: {turn: -26},
        chest: {turn: -20},
        racketArm: {azimuth: 16},
        feet: {rightTurn: -22, leftTurn: -20},
      },
    },
  },
  low_backswing: {
    criterionId: 'preparation_racket_angle',
    direction: 'too_low',
    offsets: {
      turn: {racketArm: {elevation: -10}, wrist: {deviation: -10}},
      load: {
        racketArm: {elevation: -24, azimuth: 34, twist: -34, elbow: 22},
        wrist: {deviation: -14, pronation: -40},
      },
      backswing: {
        racketArm: {elevation: -28, azimuth: 36, twist: -40, elbow: 20},
        wrist: {deviation: -14, pronation: -40},
      },
      drive: {
        racketArm: {elevation: -14, azimuth: 18, twist: -20, elbow: 11},
        wrist: {deviation: -6, pronation: -18},
      },
    },
  },
  long_backswing: {
    criterionId: 'preparation_elbow_angle',
    direction: 'too_high',
    offsets: {
      turn: {racketArm: {elbow: 26}},
      load: {
        racketArm: {elbow: 66, azimuth: 34, elevation: 36},
        wrist: {deviation: 24},
      },
      backswing: {
        racketArm: {elbow: 70, azimuth: 40, elevation: 36},
        wrist: {deviation: 24},
      },
      drive: {
        racketArm: {elbow: 42, azimuth: 20, elevation: 16},
        wrist: {deviation: 14},
      },
      contact: {racketArm: {elbow: 14, elevation: 8}},
    },
  },
  dropped_racket_head: {
    criterionId: 'contact_racket_angle',
    direction: 'too_low',
    offsets: {
      backswing: {racketArm: {elevation: 4}},
      drive: {
        racketArm: {azimuth: -10, elevation: 20, twist: 7, elbow: 12},
        wrist: {pronation: -12, extension: 12, deviation: -12},
      },
      contact: {
        racketArm: {azimuth: -19, elevation: 30, twist: 14, elbow: 25},
        wrist: {pronation: -28, extension: 30, deviation: -32},
      },
      extension: {
        racketArm: {azimuth: -16, elevation: 26, twist: 12, elbow: 21},
        wrist: {pronation: -24, extension: 26, deviation: -27},
      },
      finish: {
        racketArm: {azimuth: -7, elevation: 11, twist: 5, elbow: 9},
        wrist: {pronation: -10, extension: 11, deviation: -11},
      },
    },
  },
};
