const racketInPreparation = {
  praise: 'Dein Schläger ist früh oben',
  too_low: {
    instruction: 'Nimm den Schläger früh hoch',
    reason: 'Beim Ausholen ist der Schlägerkopf zu tief.',
  },
  too_high: {
    instruction: 'Senk die Schlägerspitze etwas',
    reason: 'Beim Ausholen steht dein Schläger kerzengerade.',
  },
};

const kneesAtContact = {
  praise: 'Du spielst den Volley aus den Beinen',
  too_low: {
    instruction: 'Richte dich etwas auf',
    reason: 'Im Treffpunkt sackst du zu tief ein.',
  },
  too_high: {
    instruction: 'Mach einen tiefen Schritt zum Ball',
    reason: 'Du spielst den Volley aufrecht und nur aus dem Arm.',
  },
};

const racketAtContact = {
  praise: 'Dein Schlägerkopf bleibt über dem Handgelenk',
  too_low: {
    instruction: 'Halte den Schlägerkopf oben',
    reason: 'Im Treffpunkt gehört er deutlich über das Handgelenk.',
  },
  too_high: {
    instruction: 'Zeig mit dem Schläger mehr zur Seite',
    reason: 'Im Treffpunkt steht er zu steil.',
  },
};

export const volleys = {
  fh_volley: {
    preparation_torso_rotation: {
      praise: 'Du holst mit kurzer Schulterdrehung aus',
      too_low: {
        instruction: 'Dreh die Schultern mit',
        reason: 'Du holst nur mit dem Arm aus.',
      },
      too_high: {
        instruction: 'Dreh die Schultern weniger',
        reason: 'Du holst aus wie zu einem Grundschlag.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    preparation_elbow_angle: {
      praise: 'Du holst schön kurz aus',
      too_low: {
        instruction: 'Halte den Schläger weiter weg',
        reason: 'Beim Ausholen klebt dein Arm an der Brust.',
      },
      too_high: {
        instruction: 'Hol kürzer aus',
        reason: 'Mit gestrecktem Arm geht der Schläger zu weit zurück.',
      },
    },
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_contact_height_ratio: {
      praise: 'Du triffst den Volley etwa auf Brusthöhe',
      too_low: {
        instruction: 'Geh runter zum Ball',
        reason: 'Du triffst ihn zu weit unter der Brust.',
      },
      too_high: {
        instruction: 'Triff den Volley auf Brusthöhe',
        reason: 'So hohe Bälle spielst du besser als Bandeja.',
      },
    },
    follow_through_contact_height_ratio: {
      praise: 'Dein Ausschwung geht kurz nach vorn',
      too_low: {
        instruction: 'Schwing nach vorn aus',
        reason: 'Nach dem Treffpunkt hackt dein Schläger zum Boden.',
      },
      too_high: {
        instruction: 'Halte den Ausschwung kurz',
        reason: 'Nach dem Treffpunkt schwingt dein Schläger zu hoch.',
      },
    },
  },
  bh_volley: {
    preparation_torso_rotation: {
      praise: 'Du drehst die Schultern vor dem Volley',
      too_low: {
        instruction: 'Dreh die Schultern mit',
        reason: 'Beim Ausholen zeigt deine Brust noch zum Netz.',
      },
      too_high: {
        instruction: 'Hol kürzer aus',
        reason: 'Für einen Volley drehst du dich zu weit.',
      },
    },
    preparation_racket_angle: racketInPreparation,
    contact_knee_angle: kneesAtContact,
    contact_racket_angle: racketAtContact,
    contact_elbow_angle: {
      praise: 'Du spielst den Volley mit langem, festem Arm',
      too_low: {
        instruction: 'Streck den Arm',
        reason: 'Du stößt den Ball mit gebeugtem Ellbogen.',
      },
      too_high: {
        instruction: 'Lass den Ellbogen locker',
        reason: 'Dein Arm ist beim Volley durchgedrückt.',
      },
    },
    contact_contact_height_ratio: {
      praise: 'Du triffst den Volley etwa auf Brusthöhe',
      too_low: {
        instruction: 'Geh runter zum Ball',
        reason: 'Du triffst ihn zu weit unter der Brust.',
      },
      too_high: {
        instruction: 'Lass den Ball etwas fallen',
        reason: 'Du triffst ihn zu hoch, um ihn zu platzieren.',
      },
    },
    follow_through_torso_rotation: {
      praise: 'Du bleibst beim Volley seitlich',
      too_low: {
        instruction: 'Bleib seitlich',
        reason: 'Du drehst zu früh auf. Zieh den freien Arm nach hinten.',
      },
      too_high: {
        instruction: 'Geh mit dem Körper in den Volley',
        reason: 'Nach dem Treffpunkt bleiben deine Schultern eingedreht.',
      },
    },
  },
};
