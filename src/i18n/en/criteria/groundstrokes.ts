const kneesAtContact = {
  praise: 'You stay low through the ball',
  too_low: {
    instruction: 'Stand a little taller',
    reason: 'You sit so deep at contact that your legs can’t push.',
  },
  too_high: {
    instruction: 'Bend your knees',
    reason: 'Your legs are too straight at contact.',
  },
};

const heightAtContact = {
  praise: 'You meet the ball around hip height',
  too_low: {
    instruction: 'Take the ball earlier',
    reason: 'It drops too low before you hit it.',
  },
  too_high: {
    instruction: 'Let the ball drop to your waist',
    reason: 'You meet it too high to control it.',
  },
};

export const groundstrokes = {
  forehand: {
    preparation_torso_rotation: {
      praise: 'You turn side-on before the swing',
      too_low: {
        instruction: 'Turn side-on',
        reason: 'Your chest still faces the net as you prepare.',
      },
      too_high: {
        instruction: 'Turn your shoulders less',
        reason: 'Turning that far can make you late for the ball.',
      },
    },
    preparation_elbow_angle: {
      praise: 'Your backswing is short and relaxed',
      too_low: {
        instruction: 'Open your arm a little',
        reason: 'Your arm is tucked in too tightly on the backswing.',
      },
      too_high: {
        instruction: 'Shorten your backswing',
        reason: 'Your arm goes back straight, so the swing gets long.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'You keep a good distance from the ball',
      too_low: {
        instruction: 'Give yourself room',
        reason: 'The ball is too close, so your arm is cramped.',
      },
      too_high: {
        instruction: 'Step closer to the ball',
        reason: 'You reach for it with a locked arm.',
      },
    },
    contact_racket_angle: {
      praise: 'Your racket is level at contact',
      too_low: {
        instruction: 'Keep a firm wrist',
        reason: 'The racket head drops below your wrist at contact.',
      },
      too_high: {
        instruction: 'Level your racket',
        reason: 'Its tip points up too steeply at contact.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'You finish towards your target',
      too_low: {
        instruction: 'Swing through the ball',
        reason: 'Your racket finishes too low.',
      },
      too_high: {
        instruction: 'Finish at shoulder height',
        reason: 'Your racket flies up too high after contact.',
      },
    },
  },
  backhand: {
    preparation_torso_rotation: {
      praise: 'Your shoulder points at the ball as you prepare',
      too_low: {
        instruction: 'Point your shoulder at the ball',
        reason: 'Your shoulders turn too little before the swing.',
      },
      too_high: {
        instruction: 'Turn your shoulders less',
        reason: 'You prepare with your back to the net.',
      },
    },
    preparation_contact_height_ratio: {
      praise: 'You take the racket back at a good height',
      too_low: {
        instruction: 'Prepare at hip height',
        reason: 'Your racket hangs too low on the backswing.',
      },
      too_high: {
        instruction: 'Take the racket back lower',
        reason: 'From that high you have to chop down on the ball.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'Your arm is long at contact',
      too_low: {
        instruction: 'Extend your arm',
        reason: 'Your elbow is still bent at contact.',
      },
      too_high: {
        instruction: 'Relax your elbow',
        reason: 'Your arm is locked at contact.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'You stay side-on as you finish',
      too_low: {
        instruction: 'Stay side-on',
        reason: 'Your chest spins open. Send your free arm back.',
      },
      too_high: {
        instruction: 'Let your shoulders follow',
        reason: 'Your body stays closed and blocks the swing.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'You finish long and forward',
      too_low: {
        instruction: 'Swing through the ball',
        reason: 'You chop down and finish too low.',
      },
      too_high: {
        instruction: 'Finish at shoulder height',
        reason: 'You flick the racket up after contact.',
      },
    },
  },
};
