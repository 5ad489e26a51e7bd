export const bandeja = {
  preparation_torso_rotation: {
    praise: 'You turn side-on before the swing',
    too_low: {
      instruction: 'Turn side-on',
      reason: 'You wait for the lob facing the net.',
    },
    too_high: {
      instruction: 'Turn your shoulders less',
      reason: 'You prepare with your back to the net.',
    },
  },
  preparation_contact_height_ratio: {
    praise: 'Your racket waits at head height',
    too_low: {
      instruction: 'Get the racket up early',
      reason: 'It is still too low as you prepare.',
    },
    too_high: {
      instruction: 'Prepare at head height',
      reason: 'You hold the racket too far above your head.',
    },
  },
  preparation_elbow_angle: {
    praise: 'You prepare with your arm near a right angle',
    too_low: {
      instruction: 'Open your elbow',
      reason: 'Your arm folds behind your head, as for a víbora.',
    },
    too_high: {
      instruction: 'Bend your elbow',
      reason: 'Your arm is too straight as you prepare.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'You meet the ball at head height',
    too_low: {
      instruction: 'Meet the ball at head height',
      reason: 'It drops too low before you hit it.',
    },
    too_high: {
      instruction: 'Let the ball drop to head height',
      reason: 'You hit it as high as a smash.',
    },
  },
  contact_elbow_angle: {
    praise: 'Your arm is long at contact',
    too_low: {
      instruction: 'Extend your arm',
      reason: 'Your elbow is too bent at contact.',
    },
    too_high: {
      instruction: 'Relax your elbow',
      reason: 'Your arm is locked at contact.',
    },
  },
  contact_racket_angle: {
    praise: 'Your racket points out to the side at contact',
    too_low: {
      instruction: 'Keep the racket head up',
      reason: 'It droops at contact.',
    },
    too_high: {
      instruction: 'Hit further out to the side',
      reason: 'Your racket is too upright to slice the ball.',
    },
  },
  follow_through_contact_height_ratio: {
    praise: 'You finish high and long',
    too_low: {
      instruction: 'Finish at your other shoulder',
      reason: 'You pull the racket down towards your hip.',
    },
    too_high: {
      instruction: 'Swing through the ball',
      reason: 'Your racket stays too high after contact.',
    },
  },
};
