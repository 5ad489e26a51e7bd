const kneesAtContact = {
  praise: 'Golpeas con las piernas bien flexionadas',
  too_low: {
    instruction: 'Flexiona un poco menos',
    reason: 'Bajas tanto en el impacto que las piernas no empujan.',
  },
  too_high: {
    instruction: 'Flexiona las piernas',
    reason: 'Llegas al impacto con las piernas demasiado rectas.',
  },
};

const heightAtContact = {
  praise: 'Impactas a buena altura',
  too_low: {
    instruction: 'Golpea la bola antes',
    reason: 'Baja demasiado antes de que la golpees.',
  },
  too_high: {
    instruction: 'Deja bajar la bola a la cintura',
    reason: 'Impactas demasiado alto para controlarla.',
  },
};

export const groundstrokes = {
  forehand: {
    preparation_torso_rotation: {
      praise: 'Te pones de lado antes de golpear',
      too_low: {
        instruction: 'Ponte de lado',
        reason: 'Al preparar, tu pecho sigue mirando a la red.',
      },
      too_high: {
        instruction: 'Gira menos los hombros',
        reason: 'Con tanto giro es fácil llegar tarde a la bola.',
      },
    },
    preparation_elbow_angle: {
      praise: 'Tu armado es corto y suelto',
      too_low: {
        instruction: 'Abre un poco el brazo',
        reason: 'Armas con el brazo demasiado encogido.',
      },
      too_high: {
        instruction: 'Acorta el armado',
        reason: 'Llevas el brazo atrás estirado y el golpe se alarga.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'Guardas buena distancia con la bola',
      too_low: {
        instruction: 'Sepárate de la bola',
        reason: 'La tienes tan cerca que encoges el brazo.',
      },
      too_high: {
        instruction: 'Acércate a la bola',
        reason: 'Llegas a ella con el brazo bloqueado.',
      },
    },
    contact_racket_angle: {
      praise: 'Tu pala llega horizontal al impacto',
      too_low: {
        instruction: 'Mantén la muñeca firme',
        reason: 'La cabeza de la pala se cae en el impacto.',
      },
      too_high: {
        instruction: 'Lleva la pala más horizontal',
        reason: 'La pala apunta demasiado hacia arriba en el impacto.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Terminas el golpe hacia tu objetivo',
      too_low: {
        instruction: 'Acompaña la bola',
        reason: 'Tu pala termina demasiado baja.',
      },
      too_high: {
        instruction: 'Termina a la altura del hombro',
        reason: 'La pala sube demasiado tras el impacto.',
      },
    },
  },
  backhand: {
    preparation_torso_rotation: {
      praise: 'Apuntas a la bola con el hombro al preparar',
      too_low: {
        instruction: 'Apunta a la bola con el hombro',
        reason: 'Giras poco los hombros antes de golpear.',
      },
      too_high: {
        instruction: 'Gira menos los hombros',
        reason: 'Preparas de espaldas a la red.',
      },
    },
    preparation_contact_height_ratio: {
      praise: 'Armas la pala a buena altura',
      too_low: {
        instruction: 'Arma a la altura de la cadera',
        reason: 'La pala cuelga demasiado en el armado.',
      },
      too_high: {
        instruction: 'Arma más abajo',
        reason: 'Desde tan arriba, el golpe sale como un hachazo.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'Impactas con el brazo largo',
      too_low: {
        instruction: 'Estira el brazo',
        reason: 'El codo sigue doblado en el impacto.',
      },
      too_high: {
        instruction: 'Relaja el codo',
        reason: 'Impactas con el brazo bloqueado.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'Terminas el golpe de lado',
      too_low: {
        instruction: 'Quédate de lado',
        reason: 'Te abres demasiado. Lleva el otro brazo atrás.',
      },
      too_high: {
        instruction: 'Acompaña con los hombros',
        reason: 'El cuerpo se queda cerrado y frena el golpe.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Terminas largo y hacia delante',
      too_low: {
        instruction: 'Acompaña la bola',
        reason: 'Cortas hacia el suelo y terminas demasiado abajo.',
      },
      too_high: {
        instruction: 'Termina a la altura del hombro',
        reason: 'Levantas la pala de golpe tras el impacto.',
      },
    },
  },
};
