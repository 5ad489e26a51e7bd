export const strokes = {
  name: {
    forehand: 'Vorhand',
    backhand: 'Rückhand',
    fh_volley: 'Vorhand-Volley',
    bh_volley: 'Rückhand-Volley',
    bandeja: 'Bandeja',
    vibora: 'Víbora',
    kick_smash: 'Kick-Smash',
  },
  racketArm: 'Schlagarm',
  side: {left: 'Links', right: 'Rechts'},
  arm: {left: 'Linker Arm', right: 'Rechter Arm'},
};
