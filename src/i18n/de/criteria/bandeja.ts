export const bandeja = {
  preparation_torso_rotation: {
    praise: 'Du drehst dich vor dem Schlag seitlich',
    too_low: {
      instruction: 'Dreh dich seitlich',
      reason: 'Du erwartest den Lob frontal zum Netz.',
    },
    too_high: {
      instruction: 'Dreh die Schultern weniger',
      reason: 'Beim Ausholen zeigt dein Rücken zum Netz.',
    },
  },
  preparation_contact_height_ratio: {
    praise: 'Dein Schläger wartet auf Kopfhöhe',
    too_low: {
      instruction: 'Nimm den Schläger früh hoch',
      reason: 'Beim Ausholen ist er noch zu tief.',
    },
    too_high: {
      instruction: 'Hol auf Kopfhöhe aus',
      reason: 'Du hältst den Schläger zu weit über dem Kopf.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Du holst mit fast rechtwinkligem Arm aus',
    too_low: {
      instruction: 'Öffne den Ellbogen',
      reason: 'Dein Arm klappt hinter den Kopf wie bei der Víbora.',
    },
    too_high: {
      instruction: 'Beug den Ellbogen',
      reason: 'Beim Ausholen ist dein Arm zu gestreckt.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Du triffst den Ball auf Kopfhöhe',
    too_low: {
      instruction: 'Triff den Ball auf Kopfhöhe',
      reason: 'Er fällt zu tief, bevor du ihn triffst.',
    },
    too_high: {
      instruction: 'Lass den Ball auf Kopfhöhe fallen',
      reason: 'Du triffst ihn so hoch wie beim Smash.',
    },
  },
  contact_elbow_angle: {
    praise: 'Dein Arm ist im Treffpunkt lang',
    too_low: {
      instruction: 'Streck den Arm',
      reason: 'Dein Ellbogen ist im Treffpunkt zu stark gebeugt.',
    },
    too_high: {
      instruction: 'Lass den Ellbogen locker',
      reason: 'Dein Arm ist im Treffpunkt durchgedrückt.',
    },
  },
  contact_racket_angle: {
    praise: 'Dein Schläger zeigt im Treffpunkt zur Seite',
    too_low: {
      instruction: 'Halte den Schlägerkopf oben',
      reason: 'Im Treffpunkt hängt er zu tief.',
    },
    too_high: {
      instruction: 'Triff den Ball weiter seitlich',
      reason: 'Für einen Slice steht dein Schläger zu steil.',
    },
  },
  follow_through_contact_height_ratio: {
    praise: 'Du schwingst hoch und lang aus',
    too_low: {
      instruction: 'Schwing zur anderen Schulter aus',
      reason: 'Du ziehst den Schläger zur Hüfte hinunter.',
    },
    too_high: {
      instruction: 'Schwing nach vorn durch',
      reason: 'Nach dem Treffpunkt bleibt dein Schläger zu hoch.',
    },
  },
};
