const racketInPreparation = {
  praise: 'Your racket is up early',
  too_low: {
    instruction: 'Get the racket up early',
    reason: 'Its head is too low as you prepare.',
  },
  too_high: {
    instruction: 'Lower the racket tip a little',
    reason: 'It stands bolt upright as you prepare.',
  },
};

const kneesAtContact = {
  praise: 'You volley from bent knees',
  too_low: {
    instruction: 'Stand a little taller',
    reason: 'Your legs give way as you meet the ball.',
  },
  too_high: {
    instruction: 'Step in and bend your knees',
    reason: 'You volley upright, with the arm alone.',
  },
};

const racketAtContact = {
  praise: 'Your racket head stays above your wrist',
  too_low: {
    instruction: 'Keep the racket head up',
    reason: 'At contact it should be well above your wrist.',
  },
  too_high: {
    instruction: 'Point the racket more to the side',
    reason: 'It stands too upright at contact.',
  },
};

export const volleys = {
  fh_volley: {
    preparation_torso_rotation: {
      praise: 'You prepare with a compact shoulder turn',
      too_low: {
        instruction: 'Turn your shoulders',
        reason: 'You prepare with the arm alone.',
      },
      too_high: {
        instruction: 'Turn your shoulders less',
        reason: 'You wind up as if for a groundstroke.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    preparation_elbow_angle: {
      praise: 'Your backswing is short',
      too_low: {
        instruction: 'Hold the racket further out',
        reason: 'Your arm is folded against your chest as you prepare.',
      },
      too_high: {
        instruction: 'Shorten your backswing',
        reason: 'Your arm straightens and takes the racket too far back.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_contact_height_ratio: {
      praise: 'You meet the volley around chest height',
      too_low: {
        instruction: 'Get down to the ball',
        reason: 'You meet it too far below your chest.',
      },
      too_high: {
        instruction: 'Volley at chest height',
        reason: 'A ball that high is better played as a bandeja.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Your finish is short and forward',
      too_low: {
        instruction: 'Finish forward, not down',
        reason: 'Your racket chops towards the floor after contact.',
      },
      too_high: {
        instruction: 'Keep the finish short',
        reason: 'Your racket swings on too high after contact.',
      },
    },
  },
  bh_volley: {
    preparation_torso_rotation: {
      praise: 'You turn your shoulders before the volley',
      too_low: {
        instruction: 'Turn your shoulders',
        reason: 'Your chest still faces the net as you prepare.',
      },
      too_high: {
        instruction: 'Shorten your backswing',
        reason: 'You turn too far for a volley.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_elbow_angle: {
      praise: 'You volley with a long, firm arm',
      too_low: {
        instruction: 'Extend your arm',
        reason: 'You poke at the ball with a bent elbow.',
      },
      too_high: {
        instruction: 'Relax your elbow',
        reason: 'Your arm is locked as you volley.',
      },
    },
    contact_contact_height_ratio: {
      praise: 'You meet the volley around chest height',
      too_low: {
        instruction: 'Get down to the ball',
        reason: 'You meet it too far below your chest.',
      },
      too_high: {
        instruction: 'Let the ball drop a little',
        reason: 'You meet it too high to guide it.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'You stay side-on through the volley',
      too_low: {
        instruction: 'Stay side-on',
        reason: 'Your chest opens too soon. Pull your free arm back.',
      },
      too_high: {
        instruction: 'Drive through the volley',
        reason: 'Your shoulders stay shut after contact.',
      },
    },
  },
};
