export const bandeja = {
  preparation_torso_rotation: {
    praise: 'Te pones de lado antes de golpear',
    too_low: {
      instruction: 'Ponte de lado',
      reason: 'Esperas el globo de frente a la red.',
    },
    too_high: {
      instruction: 'Gira menos los hombros',
      reason: 'Preparas de espaldas a la red.',
    },
  },
  preparation_contact_height_ratio: {
    praise: 'Esperas con la pala a la altura de la cabeza',
    too_low: {
      instruction: 'Sube la pala pronto',
      reason: 'Al preparar, todavía está demasiado baja.',
    },
    too_high: {
      instruction: 'Arma a la altura de la cabeza',
      reason: 'Llevas la pala muy por encima de la cabeza.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Armas con el brazo casi en ángulo recto',
    too_low: {
      instruction: 'Abre el codo',
      reason: 'Doblas el brazo tras la cabeza, como en la víbora.',
    },
    too_high: {
      instruction: 'Dobla el codo',
      reason: 'Armas con el brazo demasiado estirado.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Impactas a la altura de la cabeza',
    too_low: {
      instruction: 'Impacta a la altura de la cabeza',
      reason: 'La bola baja demasiado antes de que la golpees.',
    },
    too_high: {
      instruction: 'Deja bajar más la bola',
      reason: 'La golpeas tan arriba como en un remate.',
    },
  },
  contact_elbow_angle: {
    praise: 'Impactas con el brazo largo',
    too_low: {
      instruction: 'Estira el brazo',
      reason: 'El codo llega demasiado doblado al impacto.',
    },
    too_high: {
      instruction: 'Relaja el codo',
      reason: 'Impactas con el brazo bloqueado.',
    },
  },
  contact_racket_angle: {
    praise: 'Tu pala apunta hacia el lado en el impacto',
    too_low: {
      instruction: 'Mantén la pala arriba',
      reason: 'La cabeza de la pala se cae en el impacto.',
    },
    too_high: {
      instruction: 'Impacta más al costado',
      reason: 'La pala va demasiado vertical para cortar la bola.',
    },
  },
  follow_through_contact_height_ratio: {
    praise: 'Terminas alto y largo',
    too_low: {
      instruction: 'Termina en el hombro contrario',
      reason: 'Bajas la pala hacia la cadera.',
    },
    too_high: {
      instruction: 'Acompaña la bola',
      reason: 'La pala se queda demasiado alta tras el impacto.',
    },
  },
};
