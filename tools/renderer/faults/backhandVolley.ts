import type {Fault} from '../strokes/types';

export const BACKHAND_VOLLEY_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.6,
    offsets: {
      turn: {
        hips: {turn: 17},
        chest: {turn: 27},
        racketArm: {azimuth: -10},
        feet: {leftTurn: 22},
      },
      load: {
        hips: {turn: 38},
        chest: {turn: 56},
        racketArm: {azimuth: -24},
        feet: {leftTurn: 36},
      },
      backswing: {
        hips: {turn: 40},
        chest: {turn: 60},
        racketArm: {azimuth: -20},
        feet: {leftTurn: 36, rightTurn: 18},
      },
      drive: {hips: {turn: 34}, chest: {turn: 50}, racketArm: {azimuth: -22}},
      contact: {
        hips: {turn: 26},
        chest: {turn: 37},
        racketArm: {azimuth: -26},
        feet: {leftTurn: 32, rightTurn: 18},
      },
      extension: {
        hips: {turn: 20},
        chest: {turn: 26},
        racketArm: {azimuth: -20},
      },
      finish: {
        hips: {turn: 15},
        chest: {turn: 15},
        racketArm: {azimuth: -12},
        feet: {leftTurn: 26, rightTurn: 18},
      },
      settle: {chest: {turn: 14}},
    },
  },
  dropped_racket_head: {
    criterionId: 'contact_racket_angle',
    direction: 'too_low',
    offsets: {
      drive: {
        racketArm: {azimuth: 9, elevation: 17, twist: -9, elbow: 7},
        wrist: {pronation: 8, extension: -20, deviation: -26},
      },
      contact: {
        racketArm: {azimuth: 16, elevation: 28, twist: -16, elbow: 11},
        wrist: {pronation: 14, extension: -33, deviation: -44},
      },
      extension: {
        racketArm: {azimuth: 15, elevation: 26, twist: -15, elbow: 10},
        wrist: {pronation: 13, extension: -32, deviation: -41},
      },
      finish: {
        racketArm: {azimuth: 6, elevation: 11, twist: -6, elbow: 4},
        wrist: {pronation: 6, extension: -13, deviation: -17},
      },
    },
  },
  bent_arm: {
    criterionId: 'contact_elbow_angle',
    direction: 'too_low',
    offsets: {
      backswing: {racketArm: {elbow: -16}},
      drive: {racketArm: {elbow: -40, azimuth: 18, elevation: -6, twist: -10}},
      contact: {
        racketArm: {elbow: -69, azimuth: 34, elevation: -18, twist: -18},
        wrist: {deviation: -24},
      },
      extension: {
        racketArm: {elbow: -62, azimuth: 42, elevation: -18, twist: -18},
        wrist: {deviation: -22},
      },
      finish: {
        racketArm: {elbow: -44, azimuth: 32, elevation: -12, twist: -14},
        wrist: {deviation: -14},
      },
      settle: {racketArm: {elbow: -26, azimuth: 14}},
    },
  },
  open_finish: {
    criterionId: 'follow_through_torso_rotation',
    direction: 'too_low',
    offsets: {
      contact: {chest: {turn: 6}, hips: {turn: 6}, racketArm: {azimuth: -6}},
      extension: {
        chest: {turn: 22},
        hips: {turn: 16},
        racketArm: {azimuth: -12},
      },
      finish: {
        chest: {turn: 64},
        hips: {turn: 44},
        racketArm: {azimuth: -16},
        freeArm: {azimuth: -70, elevation: -20, elbow: -40},
        feet: {leftTurn: 30, rightTurn: 22},
      },
      settle: {
        chest: {turn: 58},
        racketArm: {azimuth: -16},
        freeArm: {azimuth: -56, elbow: -30},
      },
      recovery: {chest: {turn: 18}, hips: {turn: 16}},
    },
  },
};
