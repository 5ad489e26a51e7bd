export const vibora = {
  preparation_torso_rotation: {
    praise: 'You coil well before the swing',
    too_low: {
      instruction: 'Coil your shoulders',
      reason: 'You turn too little to whip the racket round.',
    },
    too_high: {
      instruction: 'Turn your shoulders less',
      reason: 'You prepare with your back to the net.',
    },
  },
  preparation_elbow_angle: {
    praise: 'You load the racket behind your head',
    too_low: {
      instruction: 'Give the racket some room',
      reason: 'It is jammed against your neck as you prepare.',
    },
    too_high: {
      instruction: 'Take the racket behind your head',
      reason: 'Your arm is too straight as you prepare.',
    },
  },
  preparation_knee_angle: {
    praise: 'You load your legs before the swing',
    too_low: {
      instruction: 'Stand a little taller',
      reason: 'You sit too deep as you prepare.',
    },
    too_high: {
      instruction: 'Load your back leg',
      reason: 'Your legs are too straight as you prepare.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'You meet the ball around eye height',
    too_low: {
      instruction: 'Meet the ball at eye height',
      reason: 'It drops too far before you hit it.',
    },
    too_high: {
      instruction: 'Let the ball drop to eye height',
      reason: 'You meet it too high to cut round its side.',
    },
  },
  contact_elbow_angle: {
    praise: 'Your arm whips out to the ball',
    too_low: {
      instruction: 'Whip your arm straight',
      reason: 'Your elbow is still bent at contact.',
    },
    too_high: {
      instruction: 'Keep your arm loose',
      reason: 'A locked elbow takes the whip out of the swing.',
    },
  },
  contact_racket_angle: {
    praise: 'Your racket points out to the side at contact',
    too_low: {
      instruction: 'Keep the racket head up',
      reason: 'It drops below your wrist at contact.',
    },
    too_high: {
      instruction: 'Cut round the side of the ball',
      reason: 'Your racket is too upright at contact.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'You turn right through the shot',
    too_low: {
      instruction: 'Finish in balance',
      reason: 'You spin too far after contact.',
    },
    too_high: {
      instruction: 'Turn through the shot',
      reason: 'Your shoulders stop before they face the net.',
    },
  },
};
