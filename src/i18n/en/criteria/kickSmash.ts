export const kickSmash = {
  preparation_torso_rotation: {
    praise: 'You get side-on under the ball',
    too_low: {
      instruction: 'Turn side-on',
      reason: 'You wait for the ball facing the net.',
    },
    too_high: {
      instruction: 'Turn your shoulders less',
      reason: 'You coil too far to unwind in time.',
    },
  },
  preparation_knee_angle: {
    praise: 'You load your legs to drive upwards',
    too_low: {
      instruction: 'Stand a little taller',
      reason: 'You squat too deep to spring up in time.',
    },
    too_high: {
      instruction: 'Bend your knees',
      reason: 'Straight legs give you no drive up to the ball.',
    },
  },
  preparation_racket_angle: {
    praise: 'Your racket drops behind your back',
    too_low: {
      instruction: 'Keep the racket moving',
      reason: 'It hangs straight down behind your back.',
    },
    too_high: {
      instruction: 'Drop the racket behind your back',
      reason: 'Without that drop you can’t brush up the ball.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Your arm is bent and ready to throw',
    too_low: {
      instruction: 'Open your elbow a little',
      reason: 'Your arm is folded too tightly as you prepare.',
    },
    too_high: {
      instruction: 'Bend your elbow',
      reason: 'You swing up with a straight arm and lose speed.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'You meet the ball high above your head',
    too_low: {
      instruction: 'Hit at full reach',
      reason: 'The ball drops too far before you hit it.',
    },
    too_high: {
      instruction: 'Let the ball come to you',
      reason: 'You overstretch to reach it.',
    },
  },
  contact_elbow_angle: {
    praise: 'You reach up with a long arm',
    too_low: {
      instruction: 'Reach up with a straight arm',
      reason: 'Your elbow is too bent at contact.',
    },
    too_high: {
      instruction: 'Keep your arm loose',
      reason: 'A locked elbow slows the racket down.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'You finish with a controlled turn',
    too_low: {
      instruction: 'Stay side-on for longer',
      reason: 'You spin open, which flattens the kick.',
    },
    too_high: {
      instruction: 'Finish the swing',
      reason: 'Your shoulders stop turning too early.',
    },
  },
};
