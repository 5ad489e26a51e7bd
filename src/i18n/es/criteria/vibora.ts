export const vibora = {
  preparation_torso_rotation: {
    praise: 'Giras bien el tronco antes de golpear',
    too_low: {
      instruction: 'Gira más los hombros',
      reason: 'Con tan poco giro no puedes acelerar la pala.',
    },
    too_high: {
      instruction: 'Gira menos los hombros',
      reason: 'Preparas de espaldas a la red.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Armas con la pala detrás de la cabeza',
    too_low: {
      instruction: 'Separa un poco la pala',
      reason: 'Armas con ella pegada a la nuca.',
    },
    too_high: {
      instruction: 'Lleva la pala detrás de la cabeza',
      reason: 'Armas con el brazo demasiado estirado.',
    },
  },
  preparation_knee_angle: {
    praise: 'Cargas las piernas antes de golpear',
    too_low: {
      instruction: 'Flexiona un poco menos',
      reason: 'Bajas demasiado al preparar.',
    },
    too_high: {
      instruction: 'Carga la pierna de atrás',
      reason: 'Preparas con las piernas demasiado rectas.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Impactas a la altura de los ojos',
    too_low: {
      instruction: 'Impacta a la altura de los ojos',
      reason: 'La bola baja demasiado antes de que la golpees.',
    },
    too_high: {
      instruction: 'Deja bajar más la bola',
      reason: 'Tan arriba no puedes cortarla por el costado.',
    },
  },
  contact_elbow_angle: {
    praise: 'Sueltas el brazo como un látigo',
    too_low: {
      instruction: 'Suelta el brazo hasta estirarlo',
      reason: 'El codo sigue doblado en el impacto.',
    },
    too_high: {
      instruction: 'Lleva el brazo suelto',
      reason: 'Con el codo bloqueado pierdes el latigazo.',
    },
  },
  contact_racket_angle: {
    praise: 'Tu pala apunta hacia el lado en el impacto',
    too_low: {
      instruction: 'Mantén la pala arriba',
      reason: 'En el impacto cae por debajo de la muñeca.',
    },
    too_high: {
      instruction: 'Corta la bola por el costado',
      reason: 'La pala llega demasiado vertical al impacto.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'Completas el giro con el golpe',
    too_low: {
      instruction: 'Termina en equilibrio',
      reason: 'Giras demasiado tras el impacto.',
    },
    too_high: {
      instruction: 'Completa el giro',
      reason: 'Los hombros se paran antes de mirar a la red.',
    },
  },
};
