import {bandeja} from './criteria/bandeja';
import {groundstrokes} from './criteria/groundstrokes';
import {kickSmash} from './criteria/kickSmash';
import {vibora} from './criteria/vibora';
import {volleys} from './criteria/volleys';

export const feedback = {
  criteria: {
    ...groundstrokes,
    ...volleys,
    bandeja,
    vibora,
    kick_smash: kickSmash,
  },
  nearMissReason: {
    preparation: 'Almost there: just off target as you prepare.',
    contact: 'Almost there: just off target at contact.',
    follow_through: 'Almost there: just off target as you finish.',
  },
  fineTuningReason:
    'Everything we measured is on target. This is closest to the edge.',
  fineTuning: {
    preparation_torso_rotation: {
      too_low: 'Turn a touch more',
      too_high: 'Turn a touch less',
    },
    preparation_elbow_angle: {
      too_low: 'Prepare with a slightly longer arm',
      too_high: 'Prepare with a little more elbow bend',
    },
    preparation_knee_angle: {
      too_low: 'Prepare a touch taller',
      too_high: 'Load your legs a touch more',
    },
    preparation_racket_angle: {
      too_low: 'Start with the racket head a touch higher',
      too_high: 'Start with the racket head a touch lower',
    },
    preparation_contact_height_ratio: {
      too_low: 'Prepare a touch higher',
      too_high: 'Prepare a touch lower',
    },
    contact_knee_angle: {
      too_low: 'Stand a touch taller',
      too_high: 'Bend your knees a touch more',
    },
    contact_elbow_angle: {
      too_low: 'Extend your arm a touch more',
      too_high: 'Soften your elbow a touch',
    },
    contact_racket_angle: {
      too_low: 'Lift the racket head a touch',
      too_high: 'Lower the racket head a touch',
    },
    contact_contact_height_ratio: {
      too_low: 'Meet the ball a touch higher',
      too_high: 'Meet the ball a touch lower',
    },
    follow_through_torso_rotation: {
      too_low: 'Stay side-on a touch longer',
      too_high: 'Turn through a touch more',
    },
    follow_through_contact_height_ratio: {
      too_low: 'Finish a touch higher',
      too_high: 'Finish a touch lower',
    },
  },
  metric: {
    knee_angle: 'Knees',
    contact_height_ratio: 'Racket',
    racket_angle: 'Racket tip',
    elbow_angle: 'Elbow',
    torso_rotation: 'Shoulder turn',
  },
  range: '{{min}} to {{max}}',
  height: {
    shin: {value: 'shin height', rangeEnd: 'shin'},
    knee: {value: 'knee height', rangeEnd: 'knee'},
    thigh: {value: 'thigh height', rangeEnd: 'thigh'},
    hip: {value: 'hip height', rangeEnd: 'hip'},
    waist: {value: 'waist height', rangeEnd: 'waist'},
    ribs: {value: 'rib height', rangeEnd: 'ribs'},
    chest: {value: 'chest height', rangeEnd: 'chest'},
    shoulder: {value: 'shoulder height', rangeEnd: 'shoulder'},
    chin: {value: 'chin height', rangeEnd: 'chin'},
    eyes: {value: 'eye height', rangeEnd: 'eyes'},
    crown: {value: 'top of head', rangeEnd: 'top of head'},
    justOverhead: {value: 'just overhead', rangeEnd: 'just overhead'},
    overhead: {value: 'overhead', rangeEnd: 'overhead'},
    highOverhead: {value: 'high overhead', rangeEnd: 'high overhead'},
    fullReach: {value: 'full reach', rangeEnd: 'full reach'},
    beyondReach: {value: 'beyond reach', rangeEnd: 'beyond reach'},
  },
};
