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
    preparation: 'Te falta muy poco en el armado.',
    contact: 'Te falta muy poco en el impacto.',
    follow_through: 'Te falta muy poco en la terminación.',
  },
  fineTuningReason:
    'Todo lo medido está en el objetivo. Esto es lo más cercano al límite.',
  fineTuning: {
    preparation_torso_rotation: {
      too_low: 'Gira un poquito más',
      too_high: 'Gira un poquito menos',
    },
    preparation_elbow_angle: {
      too_low: 'Arma con el brazo algo más largo',
      too_high: 'Arma con el codo algo más doblado',
    },
    preparation_knee_angle: {
      too_low: 'Flexiona algo menos al preparar',
      too_high: 'Carga un poquito más las piernas',
    },
    preparation_racket_angle: {
      too_low: 'Arma con la punta de la pala algo más alta',
      too_high: 'Arma con la punta de la pala algo más baja',
    },
    preparation_contact_height_ratio: {
      too_low: 'Arma un poquito más arriba',
      too_high: 'Arma un poquito más abajo',
    },
    contact_knee_angle: {
      too_low: 'Flexiona un poquito menos',
      too_high: 'Flexiona un poquito más',
    },
    contact_elbow_angle: {
      too_low: 'Estira un poquito más el brazo',
      too_high: 'Relaja un poquito el codo',
    },
    contact_racket_angle: {
      too_low: 'Sube un poquito la punta de la pala',
      too_high: 'Baja un poquito la punta de la pala',
    },
    contact_contact_height_ratio: {
      too_low: 'Impacta un poquito más arriba',
      too_high: 'Impacta un poquito más abajo',
    },
    follow_through_torso_rotation: {
      too_low: 'Aguanta de lado un poquito más',
      too_high: 'Gira un poquito más al terminar',
    },
    follow_through_contact_height_ratio: {
      too_low: 'Termina un poquito más arriba',
      too_high: 'Termina un poquito más abajo',
    },
  },
  metric: {
    knee_angle: 'Rodillas',
    contact_height_ratio: 'Pala',
    racket_angle: 'Punta de la pala',
    elbow_angle: 'Codo',
    torso_rotation: 'Giro de hombros',
  },
  range: 'entre {{min}} y {{max}}',
  height: {
    shin: {value: 'altura de la espinilla', rangeEnd: 'espinilla'},
    knee: {value: 'altura de la rodilla', rangeEnd: 'rodilla'},
    thigh: {value: 'altura del muslo', rangeEnd: 'muslo'},
    hip: {value: 'altura de la cadera', rangeEnd: 'cadera'},
    waist: {value: 'altura de la cintura', rangeEnd: 'cintura'},
    ribs: {value: 'altura de las costillas', rangeEnd: 'costillas'},
    chest: {value: 'altura del pecho', rangeEnd: 'pecho'},
    shoulder: {value: 'altura del hombro', rangeEnd: 'hombro'},
    chin: {value: 'altura de la barbilla', rangeEnd: 'barbilla'},
    eyes: {value: 'altura de los ojos', rangeEnd: 'ojos'},
    crown: {value: 'altura de la coronilla', rangeEnd: 'coronilla'},
    justOverhead: {
      value: 'justo sobre la cabeza',
      rangeEnd: 'justo sobre la cabeza',
    },
    overhead: {
      value: 'por encima de la cabeza',
      rangeEnd: 'por encima de la cabeza',
    },
    highOverhead: {value: 'muy arriba', rangeEnd: 'muy arriba'},
    fullReach: {value: 'alcance máximo', rangeEnd: 'alcance máximo'},
    beyondReach: {value: 'fuera de alcance', rangeEnd: 'fuera de alcance'},
  },
};
