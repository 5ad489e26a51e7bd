export const guide = {
  title: {
    forehand: 'Film your forehand',
    backhand: 'Film your backhand',
    fh_volley: 'Film your forehand volley',
    bh_volley: 'Film your backhand volley',
    bandeja: 'Film your bandeja',
    vibora: 'Film your víbora',
    kick_smash: 'Film your kick smash',
  },
  reference: {
    title: 'Match this\u00A0shot',
    caption: 'Whole body in view, with room above the\u00A0racket.',
    play: 'Play reference',
    pause: 'Pause reference',
  },
  diagram: {
    net: 'Net',
    player: 'You',
    phone: 'Phone',
    description: {
      left: 'As you face the net, the phone is ahead of you on your left',
      right: 'As you face the net, the phone is ahead of you on your right',
    },
  },
  angle: {title: '45° in front', caption: 'on hitting side'},
  distance: {title: '4–6 m', caption: 'from the player'},
  height: {title: 'Hip height', caption: 'phone upright'},
  light: {
    title: 'Use daylight or court lights',
    caption: 'Keep the sun behind the phone.',
  },
  feed: {
    waist: 'Hit an easy ball at waist\u00A0height',
    chest: 'Hit an easy ball at chest\u00A0height',
    lob: 'Ask for an easy lob',
  },
  import: 'Import',
  record: 'Record',
};
