const racketInPreparation = {
  praise: 'Subes la pala pronto',
  too_low: {
    instruction: 'Sube la pala pronto',
    reason: 'Preparas con la cabeza de la pala demasiado baja.',
  },
  too_high: {
    instruction: 'Baja un poco la punta de la pala',
    reason: 'Preparas con la pala totalmente vertical.',
  },
};

const kneesAtContact = {
  praise: 'Voleas con las piernas flexionadas',
  too_low: {
    instruction: 'Flexiona un poco menos',
    reason: 'Te hundes demasiado en el impacto.',
  },
  too_high: {
    instruction: 'Da un paso y flexiona',
    reason: 'Voleas con las piernas rectas, solo con el brazo.',
  },
};

const racketAtContact = {
  praise: 'La cabeza de la pala queda por encima de la muñeca',
  too_low: {
    instruction: 'Mantén la pala arriba',
    reason: 'En el impacto, la punta debe quedar sobre la muñeca.',
  },
  too_high: {
    instruction: 'Apunta la pala más hacia el lado',
    reason: 'Llega demasiado vertical al impacto.',
  },
};

export const volleys = {
  fh_volley: {
    preparation_torso_rotation: {
      praise: 'Preparas con un giro de hombros corto',
      too_low: {
        instruction: 'Gira los hombros',
        reason: 'Preparas solo con el brazo.',
      },
      too_high: {
        instruction: 'Gira menos los hombros',
        reason: 'Armas como para un golpe de fondo.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    preparation_elbow_angle: {
      praise: 'Tu armado es corto',
      too_low: {
        instruction: 'Separa la pala del cuerpo',
        reason: 'Preparas con el brazo pegado al pecho.',
      },
      too_high: {
        instruction: 'Acorta el armado',
        reason: 'Estiras el brazo y la pala se va demasiado atrás.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_contact_height_ratio: {
      praise: 'Voleas a la altura del pecho',
      too_low: {
        instruction: 'Baja a por la bola',
        reason: 'Impactas muy por debajo del pecho.',
      },
      too_high: {
        instruction: 'Volea a la altura del pecho',
        reason: 'Una bola tan alta pide una bandeja.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Terminas corto y hacia delante',
      too_low: {
        instruction: 'Termina hacia delante',
        reason: 'La pala se va al suelo tras el impacto.',
      },
      too_high: {
        instruction: 'Acorta la terminación',
        reason: 'La pala sube demasiado tras el impacto.',
      },
    },
  },
  bh_volley: {
    preparation_torso_rotation: {
      praise: 'Giras los hombros antes de volear',
      too_low: {
        instruction: 'Gira los hombros',
        reason: 'Al preparar, tu pecho sigue mirando a la red.',
      },
      too_high: {
        instruction: 'Acorta el armado',
        reason: 'Giras demasiado para una volea.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_elbow_angle: {
      praise: 'Voleas con el brazo largo y firme',
      too_low: {
        instruction: 'Estira el brazo',
        reason: 'Empujas la bola con el codo doblado.',
      },
      too_high: {
        instruction: 'Relaja el codo',
        reason: 'Voleas con el brazo bloqueado.',
      },
    },
    contact_contact_height_ratio: {
      praise: 'Voleas a la altura del pecho',
      too_low: {
        instruction: 'Baja a por la bola',
        reason: 'Impactas muy por debajo del pecho.',
      },
      too_high: {
        instruction: 'Deja bajar un poco la bola',
        reason: 'Impactas demasiado alto para colocarla.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'Te mantienes de lado en la volea',
      too_low: {
        instruction: 'Quédate de lado',
        reason: 'Te abres muy pronto. Lleva el otro brazo atrás.',
      },
      too_high: {
        instruction: 'Acompaña la volea',
        reason: 'Los hombros se quedan cerrados tras el impacto.',
      },
    },
  },
};
