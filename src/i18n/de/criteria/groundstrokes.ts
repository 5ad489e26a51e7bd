const kneesAtContact = {
  praise: 'Du bleibst beim Schlag schön tief',
  too_low: {
    instruction: 'Richte dich etwas auf',
    reason: 'Im Treffpunkt sitzt du zu tief, um dich abzudrücken.',
  },
  too_high: {
    instruction: 'Geh in die Knie',
    reason: 'Deine Beine sind im Treffpunkt zu gestreckt.',
  },
};

const heightAtContact = {
  praise: 'Du triffst den Ball etwa auf Hüfthöhe',
  too_low: {
    instruction: 'Nimm den Ball früher',
    reason: 'Er fällt zu tief, bevor du ihn triffst.',
  },
  too_high: {
    instruction: 'Triff den Ball auf Hüfthöhe',
    reason: 'Du nimmst ihn zu hoch, um ihn zu kontrollieren.',
  },
};

export const groundstrokes = {
  forehand: {
    preparation_torso_rotation: {
      praise: 'Du drehst dich vor dem Schlag seitlich',
      too_low: {
        instruction: 'Dreh dich seitlich',
        reason: 'Beim Ausholen zeigt deine Brust noch zum Netz.',
      },
      too_high: {
        instruction: 'Dreh die Schultern weniger',
        reason: 'So weit eingedreht bist du leicht zu spät am Ball.',
      },
    },
    preparation_elbow_angle: {
      praise: 'Du holst kurz und locker aus',
      too_low: {
        instruction: 'Öffne den Arm etwas',
        reason: 'Beim Ausholen ist dein Arm zu stark angewinkelt.',
      },
      too_high: {
        instruction: 'Hol kürzer aus',
        reason: 'Mit gestrecktem Arm wird dein Schwung zu lang.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'Du hältst guten Abstand zum Ball',
      too_low: {
        instruction: 'Halte Abstand zum Ball',
        reason: 'Der Ball ist zu nah, dein Arm hat keinen Platz.',
      },
      too_high: {
        instruction: 'Geh näher an den Ball',
        reason: 'Du erreichst ihn nur mit durchgestrecktem Arm.',
      },
    },
    contact_racket_angle: {
      praise: 'Dein Schläger liegt im Treffpunkt waagerecht',
      too_low: {
        instruction: 'Halte das Handgelenk stabil',
        reason: 'Der Schlägerkopf hängt im Treffpunkt nach unten.',
      },
      too_high: {
        instruction: 'Halte den Schläger waagerecht',
        reason: 'Seine Spitze zeigt im Treffpunkt zu weit nach oben.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Du schwingst in Richtung Ziel aus',
      too_low: {
        instruction: 'Schwing nach vorn durch',
        reason: 'Dein Schwung endet zu tief.',
      },
      too_high: {
        instruction: 'Schwing auf Schulterhöhe aus',
        reason: 'Nach dem Treffpunkt geht dein Schläger zu weit hoch.',
      },
    },
  },
  backhand: {
    preparation_torso_rotation: {
      praise: 'Beim Ausholen zeigt deine Schulter zum Ball',
      too_low: {
        instruction: 'Dreh die Schulter zum Ball',
        reason: 'Vor dem Schlag drehen deine Schultern zu wenig.',
      },
      too_high: {
        instruction: 'Dreh die Schultern weniger',
        reason: 'Beim Ausholen zeigt dein Rücken zum Netz.',
      },
    },
    preparation_contact_height_ratio: {
      praise: 'Du holst auf der richtigen Höhe aus',
      too_low: {
        instruction: 'Hol auf Hüfthöhe aus',
        reason: 'Beim Ausholen hängt dein Schläger zu tief.',
      },
      too_high: {
        instruction: 'Hol tiefer aus',
        reason: 'Von so weit oben hackst du auf den Ball.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_contact_height_ratio: heightAtContact,
    contact_elbow_angle: {
      praise: 'Dein Arm ist im Treffpunkt lang',
      too_low: {
        instruction: 'Streck den Arm',
        reason: 'Dein Ellbogen ist im Treffpunkt noch gebeugt.',
      },
      too_high: {
        instruction: 'Lass den Ellbogen locker',
        reason: 'Dein Arm ist im Treffpunkt durchgedrückt.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'Du bleibst im Ausschwung seitlich',
      too_low: {
        instruction: 'Bleib seitlich',
        reason: 'Du drehst zu weit auf. Nimm den freien Arm nach hinten.',
      },
      too_high: {
        instruction: 'Nimm die Schultern mit',
        reason: 'Dein Oberkörper bleibt stehen und bremst den Schwung.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Du schwingst lang nach vorn aus',
      too_low: {
        instruction: 'Schwing nach vorn durch',
        reason: 'Du hackst nach unten, dein Schwung endet zu tief.',
      },
      too_high: {
        instruction: 'Schwing auf Schulterhöhe aus',
        reason: 'Nach dem Treffpunkt reißt du den Schläger hoch.',
      },
    },
  },
};
