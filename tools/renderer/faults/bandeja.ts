import type {Fault} from '../strokes/types';

export const BANDEJA_FAULTS: Record<string, Fault> = {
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
        feet: {rightTurn: -54, leftTurn: -38},
      },
      backswing: {
        hips: {turn: -50},
        chest: {turn: -76},
        freeArm: {azimuth: -62},
        racketArm: {twist: 10},
        feet: {rightTurn: -52, leftTurn: -42},
      },
      drive: {
        hips: {turn: -36},
        chest: {turn: -51},
        freeArm: {azimuth: -38},
        racketArm: {azimuth: 14},
        feet: {rightTurn: -44, leftTurn: -40},
      },
      contact: {
        hips: {turn: -24},
        chest: {turn: -29},
        freeArm: {azimuth: -14},
        racketArm: {azimuth: 22},
        feet: {rightTurn: -34, leftTurn: -36},
      },
      extension: {
        hips: {turn: -16},
        chest: {turn: -13},
        racketArm: {azimuth: 12},
        feet: {rightTurn: -26, leftTurn: -32},
      },
      finish: {feet: {rightTurn: -10, leftTurn: -22}},
    },
  },
  low_backswing: {
    criterionId: 'preparation_contact_height_ratio',
    direction: 'too_low',
    offsets: {
      turn: {racketArm: {elevation: -22, elbow: 22}},
      load: {racketArm: {elevation: -48, elbow: 28}, wrist: {pronation: -20}},
      backswing: {
        racketArm: {elevation: -50, elbow: 22},
        wrist: {pronation: -16},
      },
      drive: {racketArm: {elevation: -16, elbow: 8}},
    },
  },
  low_contact: {
    criterionId: 'contact_contact_height_ratio',
    direction: 'too_low',
    offsets: {
      drive: {racketArm: {elevation: -20}, chest: {tilt: 5}},
      contact: {
        racketArm: {elevation: -36},
        chest: {tilt: 11},
        wrist: {deviation: 14},
        gaze: {elevation: -24},
      },
      extension: {
        racketArm: {elevation: -28},
        chest: {tilt: 9},
        wrist: {deviation: 14},
        gaze: {elevation: -14},
      },
    },
  },
  bent_arm: {
    criterionId: 'contact_elbow_angle',
    direction: 'too_low',
    offsets: {
      drive: {
        racketArm: {azimuth: -5, elevation: -18, elbow: -28},
        wrist: {extension: 4},
      },
      contact: {
        racketArm: {azimuth: -10, elevation: -43, twist: 3, elbow: -62},
        wrist: {extension: 8, deviation: -4},
      },
      extension: {
        racketArm: {azimuth: -8, elevation: -28, elbow: -46},
        wrist: {extension: 6, deviation: -3},
      },
      finish: {racketArm: {elevation: -5, elbow: -8}},
    },
  },
};
