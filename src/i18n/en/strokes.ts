export const strokes = {
  name: {
    forehand: 'Forehand',
    backhand: 'Backhand',
    fh_volley: 'Forehand volley',
    bh_volley: 'Backhand volley',
    bandeja: 'Bandeja',
    vibora: 'Víbora',
    kick_smash: 'Kick smash',
  },
  racketArm: 'Racket arm',
  side: {left: 'Left', right: 'Right'},
  arm: {left: 'Left arm', right: 'Right arm'},
};
