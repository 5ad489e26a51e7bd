export const strokes = {
  name: {
    forehand: 'Derecha',
    backhand: 'Revés',
    fh_volley: 'Volea de derecha',
    bh_volley: 'Volea de revés',
    bandeja: 'Bandeja',
    vibora: 'Víbora',
    kick_smash: 'Remate liftado',
  },
  racketArm: 'Brazo de la pala',
  side: {left: 'Izquierdo', right: 'Derecho'},
  arm: {left: 'Brazo izquierdo', right: 'Brazo derecho'},
};
