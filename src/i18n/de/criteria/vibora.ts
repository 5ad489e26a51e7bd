export const vibora = {
  preparation_torso_rotation: {
    praise: 'Du drehst dich vor dem Schlag gut ein',
    too_low: {
      instruction: 'Dreh die Schultern weiter ein',
      reason: 'So fehlt dir die Spannung für den Schwung.',
    },
    too_high: {
      instruction: 'Dreh die Schultern weniger',
      reason: 'Beim Ausholen zeigt dein Rücken zum Netz.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Du holst hinter dem Kopf aus',
    too_low: {
      instruction: 'Gib dem Schläger etwas Platz',
      reason: 'Beim Ausholen klemmt er in deinem Nacken.',
    },
    too_high: {
      instruction: 'Nimm den Schläger hinter den Kopf',
      reason: 'Beim Ausholen ist dein Arm zu gestreckt.',
    },
  },
  preparation_knee_angle: {
    praise: 'Du baust Spannung in den Beinen auf',
    too_low: {
      instruction: 'Richte dich etwas auf',
      reason: 'Beim Ausholen sitzt du zu tief.',
    },
    too_high: {
      instruction: 'Belaste das hintere Bein',
      reason: 'Beim Ausholen sind deine Beine zu gestreckt.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Du triffst den Ball etwa auf Augenhöhe',
    too_low: {
      instruction: 'Triff den Ball auf Augenhöhe',
      reason: 'Er fällt zu tief, bevor du ihn triffst.',
    },
    too_high: {
      instruction: 'Lass den Ball auf Augenhöhe fallen',
      reason: 'So hoch kannst du ihn nicht seitlich anschneiden.',
    },
  },
  contact_elbow_angle: {
    praise: 'Dein Arm peitscht zum Ball',
    too_low: {
      instruction: 'Streck den Arm mit Schwung',
      reason: 'Dein Ellbogen ist im Treffpunkt noch gebeugt.',
    },
    too_high: {
      instruction: 'Lass den Arm locker',
      reason: 'Ein steifer Ellbogen bremst den Schwung.',
    },
  },
  contact_racket_angle: {
    praise: 'Dein Schläger zeigt im Treffpunkt zur Seite',
    too_low: {
      instruction: 'Halte den Schlägerkopf oben',
      reason: 'Im Treffpunkt fällt er unter das Handgelenk.',
    },
    too_high: {
      instruction: 'Schneide den Ball seitlich an',
      reason: 'Dein Schläger steht im Treffpunkt zu steil.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'Deine Schultern drehen bis zum Ende mit',
    too_low: {
      instruction: 'Bleib im Gleichgewicht',
      reason: 'Nach dem Treffpunkt drehst du zu weit.',
    },
    too_high: {
      instruction: 'Dreh die Schultern ganz mit',
      reason: 'Deine Schultern stoppen, bevor sie zum Netz zeigen.',
    },
  },
};
