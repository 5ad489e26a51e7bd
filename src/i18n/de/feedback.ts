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
    preparation: 'Beim Ausholen fehlt nur wenig zum Ziel.',
    contact: 'Im Treffpunkt fehlt nur wenig zum Ziel.',
    follow_through: 'Im Ausschwung fehlt nur wenig zum Ziel.',
  },
  fineTuningReason:
    'Alle Messwerte liegen im Zielbereich. Dieser ist am nächsten am Rand.',
  fineTuning: {
    preparation_torso_rotation: {
      too_low: 'Dreh dich einen Tick weiter',
      too_high: 'Dreh dich einen Tick weniger',
    },
    preparation_elbow_angle: {
      too_low: 'Hol mit etwas längerem Arm aus',
      too_high: 'Beug den Arm beim Ausholen etwas mehr',
    },
    preparation_knee_angle: {
      too_low: 'Hol einen Tick aufrechter aus',
      too_high: 'Geh beim Ausholen einen Tick tiefer',
    },
    preparation_racket_angle: {
      too_low: 'Starte mit etwas höherem Schlägerkopf',
      too_high: 'Starte mit etwas tieferem Schlägerkopf',
    },
    preparation_contact_height_ratio: {
      too_low: 'Hol einen Tick höher aus',
      too_high: 'Hol einen Tick tiefer aus',
    },
    contact_knee_angle: {
      too_low: 'Steh einen Tick aufrechter',
      too_high: 'Geh einen Tick mehr in die Knie',
    },
    contact_elbow_angle: {
      too_low: 'Streck den Arm einen Tick mehr',
      too_high: 'Lass den Ellbogen etwas lockerer',
    },
    contact_racket_angle: {
      too_low: 'Heb den Schlägerkopf einen Tick',
      too_high: 'Senk den Schlägerkopf einen Tick',
    },
    contact_contact_height_ratio: {
      too_low: 'Triff den Ball einen Tick höher',
      too_high: 'Triff den Ball einen Tick tiefer',
    },
    follow_through_torso_rotation: {
      too_low: 'Bleib einen Tick länger seitlich',
      too_high: 'Dreh die Schultern einen Tick weiter mit',
    },
    follow_through_contact_height_ratio: {
      too_low: 'Schwing einen Tick höher aus',
      too_high: 'Schwing einen Tick tiefer aus',
    },
  },
  metric: {
    knee_angle: 'Knie',
    contact_height_ratio: 'Schläger',
    racket_angle: 'Schlägerspitze',
    elbow_angle: 'Ellbogen',
    torso_rotation: 'Schulterdrehung',
  },
  range: '{{min}} bis {{max}}',
  height: {
    shin: {value: 'Wadenhöhe', rangeEnd: 'Wade'},
    knee: {value: 'Kniehöhe', rangeEnd: 'Knie'},
    thigh: {value: 'Oberschenkelhöhe', rangeEnd: 'Oberschenkel'},
    hip: {value: 'Hüfthöhe', rangeEnd: 'Hüfte'},
    waist: {value: 'Taillenhöhe', rangeEnd: 'Taille'},
    ribs: {value: 'Rippenhöhe', rangeEnd: 'Rippen'},
    chest: {value: 'Brusthöhe', rangeEnd: 'Brust'},
    shoulder: {value: 'Schulterhöhe', rangeEnd: 'Schulter'},
    chin: {value: 'Kinnhöhe', rangeEnd: 'Kinn'},
    eyes: {value: 'Augenhöhe', rangeEnd: 'Augen'},
    crown: {value: 'Scheitelhöhe', rangeEnd: 'Scheitel'},
    justOverhead: {value: 'knapp über Kopf', rangeEnd: 'knapp über Kopf'},
    overhead: {value: 'über Kopf', rangeEnd: 'über Kopf'},
    highOverhead: {value: 'hoch über Kopf', rangeEnd: 'hoch über Kopf'},
    fullReach: {value: 'volle Reichhöhe', rangeEnd: 'volle Reichhöhe'},
    beyondReach: {value: 'über Reichhöhe', rangeEnd: 'über Reichhöhe'},
  },
};
