export const kickSmash = {
  preparation_torso_rotation: {
    praise: 'Te colocas de lado bajo la bola',
    too_low: {
      instruction: 'Ponte de lado',
      reason: 'Esperas la bola de frente a la red.',
    },
    too_high: {
      instruction: 'Gira menos los hombros',
      reason: 'Giras tanto que no te da tiempo a volver.',
    },
  },
  preparation_knee_angle: {
    praise: 'Cargas las piernas para impulsarte',
    too_low: {
      instruction: 'Flexiona un poco menos',
      reason: 'Bajas tanto que no subes a tiempo.',
    },
    too_high: {
      instruction: 'Flexiona las piernas',
      reason: 'Con las piernas rectas no te impulsas hacia la bola.',
    },
  },
  preparation_racket_angle: {
    praise: 'Dejas caer la pala por detrás de la espalda',
    too_low: {
      instruction: 'No pares la pala',
      reason: 'Se queda colgando en vertical tras la espalda.',
    },
    too_high: {
      instruction: 'Deja caer la pala tras la espalda',
      reason: 'Sin esa caída no puedes liftar la bola.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Armas el brazo como para lanzar',
    too_low: {
      instruction: 'Abre un poco el codo',
      reason: 'Armas con el brazo demasiado cerrado.',
    },
    too_high: {
      instruction: 'Dobla el codo',
      reason: 'Subes con el brazo estirado y pierdes velocidad.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Impactas muy por encima de la cabeza',
    too_low: {
      instruction: 'Impacta en el punto más alto',
      reason: 'La bola baja demasiado antes de que la golpees.',
    },
    too_high: {
      instruction: 'Espera un poco la bola',
      reason: 'Te estiras de más para alcanzarla.',
    },
  },
  contact_elbow_angle: {
    praise: 'Subes a la bola con el brazo largo',
    too_low: {
      instruction: 'Estira el brazo hacia arriba',
      reason: 'El codo llega demasiado doblado al impacto.',
    },
    too_high: {
      instruction: 'Lleva el brazo suelto',
      reason: 'El codo bloqueado frena la pala.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'Terminas con un giro controlado',
    too_low: {
      instruction: 'Aguanta más de lado',
      reason: 'Te abres demasiado y la bola sale plana.',
    },
    too_high: {
      instruction: 'Termina el golpe',
      reason: 'Los hombros dejan de girar demasiado pronto.',
    },
  },
};
