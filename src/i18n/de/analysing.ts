export const analysing = {
  title: 'Analyse läuft',
  stage: {
    preparing: 'Gleich geht’s los',
    scanning: 'Schlag wird gesucht',
    tracking: 'Schlag wird erfasst',
  },
  percent: '{{percent}}\u00A0%',
  ofFrames: 'von {{total}} Bildern',
  onDevice: 'Auf diesem Handy',
  ownClip: 'Dein Clip',
  quotaUnused: 'Keine Gratis-Analyse verbraucht',
  filmAgain: 'Neu filmen',
  continueWithPro: 'Mit Pro fortfahren',
  retryWithArm: {
    left: 'Mit linkem Schlagarm versuchen',
    right: 'Mit rechtem Schlagarm versuchen',
  },
  failure: {
    no_person: {
      title: 'Wir konnten dich nicht finden',
      message:
        'Bleib im ganzen Clip von Kopf bis Fuß im Bild, 4–6 m vom Handy entfernt.',
    },
    no_racket: {
      title: 'Der Schläger war nicht zu sehen',
      message:
        'Film bei besserem Licht, halte den Schläger im Bild und prüf deinen Schlagarm.',
    },
    too_dark: {
      title: 'Der Clip ist zu dunkel',
      message:
        'Wir konnten weder dich noch den Schläger sehen. Film bei besserem Licht.',
    },
    too_short: {
      title: 'Der Clip ist zu kurz',
      message:
        'Film den ganzen Schlag, von der Grundstellung bis zum Ausschwung. Ideal sind 3 bis 10 Sekunden.',
    },
    too_long: {
      title: 'Der Clip ist zu lang',
      message:
        'Kürze ihn auf einen Schlag mit höchstens 15 Sekunden oder film einen neuen.',
    },
    bad_angle: {
      title: 'Der Blickwinkel passt nicht',
      message:
        'Von der Seite oder von hinten lässt sich der Schlag nicht bewerten. Film schräg von vorn.',
    },
    no_swing: {
      title: 'Wir haben keinen Schlag gefunden',
      message:
        'Film einen ganzen Schlag in normalem Tempo, mit etwas Zeit davor und danach, und prüf deinen Schlagarm.',
    },
    wrong_stroke: {
      title: 'Das ist wohl ein anderer Schlag',
      message:
        'Wähl den gespielten Schlag für denselben Clip oder prüf deinen Schlagarm.',
    },
    unreadable: {
      title: 'Der Clip lässt sich nicht öffnen',
      message:
        'Die Datei ist beschädigt oder dein Handy kennt das Format nicht. Nimm ein anderes Video.',
    },
    interrupted: {
      title: 'Die Analyse wurde unterbrochen',
      message:
        'Nichts ist verloren. Versuch es noch einmal und lass Palascope bis zum Ende geöffnet.',
    },
    quota_exhausted: {
      title: 'Keine Gratis-Analysen mehr',
      message:
        'Mit Pro analysierst du diesen Clip und so viele weitere, wie du willst.',
    },
    storage_full: {
      title: 'Dein Handy ist voll',
      message:
        'Für das Ergebnis fehlt Speicher. Schaff Platz und versuch es noch einmal.',
    },
    save_failed: {
      title: 'Das Ergebnis wurde nicht gespeichert',
      message: 'Der Clip ist noch da. Versuch es einfach noch einmal.',
    },
    unexpected_error: {
      title: 'Etwas ist schiefgelaufen',
      message:
        'Die Analyse wurde unerwartet beendet. Versuch es noch einmal und starte Palascope notfalls neu.',
    },
  },
};
