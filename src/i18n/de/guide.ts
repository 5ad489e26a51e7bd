export const guide = {
  title: {
    forehand: 'Vorhand filmen',
    backhand: 'Rückhand filmen',
    fh_volley: 'Vorhand-Volley filmen',
    bh_volley: 'Rückhand-Volley filmen',
    bandeja: 'Bandeja filmen',
    vibora: 'Víbora filmen',
    kick_smash: 'Kick-Smash filmen',
  },
  reference: {
    title: 'So soll es aussehen',
    caption: 'Ganzer Körper im Bild, mit Platz über dem Schläger.',
    play: 'Referenz abspielen',
    pause: 'Referenz anhalten',
  },
  diagram: {
    net: 'Netz',
    player: 'Du',
    phone: 'Handy',
    description: {
      left: 'Mit Blick zum Netz steht das Handy schräg links vor dir',
      right: 'Mit Blick zum Netz steht das Handy schräg rechts vor dir',
    },
  },
  angle: {title: '45° vor dir', caption: 'Schlagseite'},
  distance: {title: '4–6 m', caption: 'Abstand'},
  height: {title: 'Hüfthöhe', caption: 'hochkant'},
  light: {
    title: 'Nutze Tages- oder Flutlicht',
    caption: 'Die Sonne steht hinter dem Handy.',
  },
  feed: {
    waist: 'Leichtes Zuspiel auf Hüfthöhe',
    chest: 'Leichtes Zuspiel auf Brusthöhe',
    lob: 'Zuspiel: ein leichter Lob',
  },
  import: 'Import',
  record: 'Filmen',
};
