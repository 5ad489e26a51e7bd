import type {Fault} from '../strokes/types';

export const KICK_SMASH_FAULTS: Record<string, Fault> = {
  no_turn: {
    criterionId: 'preparation_torso_rotation',
    direction: 'too_low',
    footworkScale: 0.6,
    offsets: {
      turn: {hips: {turn: -26}, chest: {turn: -33}, feet: {rightTurn: -34}},
      load: {
        hips: {turn: -50},
        chest: {turn: -72},
        freeArm: {azimuth: -60},
        feet: {rightTurn: -52, leftTurn: -48},
      },
      backswing: {
        hips: {turn: -47},
        chest: {turn: -69},
        freeArm: {azimuth: -50},
        feet: {rightTurn: -48, leftTurn: -50},
      },
      drive: {
        hips: {turn: -35},
        chest: {turn: -43},
        freeArm: {azimuth: -26},
        feet: {rightTurn: -42, leftTurn: -44},
      },
      contact: {
        hips: {turn: -20},
        chest: {turn: -23},
        racketArm: {azimuth: 10},
        feet: {rightTurn: -30, leftTurn: -32},
      },
      extension: {
        hips: {turn: -10},
        chest: {turn: -8},
        racketArm: {azimuth: 6},
        feet: {rightTurn: -20, leftTurn: -22},
      },
    },
  },
  stiff_legs: {
    criterionId: 'preparation_knee_angle',
    direction: 'too_high',
    footworkScale: 0.6,
    offsets: {
      turn: {hips: {knee: 13}},
      load: {hips: {knee: 49}},
      backswing: {hips: {knee: 52}, feet: {rightHeel: -14, leftHeel: -8}},
      drive: {hips: {knee: 20}, feet: {rightHeel: -22, leftHeel: -20}},
      contact: {
        hips: {knee: 5},
        pelvis: {jumpMeters: -0.06},
        feet: {rightHeel: -22, leftHeel: -20},
      },
      extension: {
        hips: {knee: 8},
        pelvis: {jumpMeters: -0.1},
        feet: {rightHeel: -16, leftHeel: -16},
      },
      finish: {hips: {knee: 26}},
    },
  },
  low_contact: {
    criterionId: 'contact_contact_height_ratio',
    direction: 'too_low',
    offsets: {
      drive: {
        racketArm: {elevation: -40, twist: -28, azimuth: -12, elbow: 14},
        chest: {tilt: 8},
        wrist: {deviation: -16},
      },
      contact: {
        racketArm: {elevation: -62, azimuth: -14, twist: -8},
        chest: {tilt: 14},
        wrist: {deviation: -8},
        gaze: {elevation: -28},
      },
      extension: {
        racketArm: {elevation: -48, azimuth: -16},
        chest: {tilt: 12},
        gaze: {elevation: -24},
      },
    },
  },
  no_drop: {
    criterionId: 'preparation_racket_angle',
    direction: 'too_high',
    offsets: {
      backswing: {
        racketArm: {twist: -50, elevation: -10, elbow: 6},
        wrist: {deviation: -24, extension: -4, pronation: 24},
      },
      drive: {
        racketArm: {twist: -32},
        wrist: {deviation: -22, extension: -24, pronation: 22},
      },
    },
  },
};
