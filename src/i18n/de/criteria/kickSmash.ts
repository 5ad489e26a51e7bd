export const kickSmash = {
  preparation_torso_rotation: {
    praise: 'Du stellst dich seitlich unter den Ball',
    too_low: {
      instruction: 'Dreh dich seitlich',
      reason: 'Du erwartest den Ball frontal zum Netz.',
    },
    too_high: {
      instruction: 'Dreh die Schultern weniger',
      reason: 'So weit eingedreht kommst du zu spät zum Ball.',
    },
  },
  preparation_knee_angle: {
    praise: 'Du holst den Schwung aus den Beinen',
    too_low: {
      instruction: 'Richte dich etwas auf',
      reason: 'Aus der tiefen Hocke kommst du zu spät hoch.',
    },
    too_high: {
      instruction: 'Geh in die Knie',
      reason: 'Mit gestreckten Beinen fehlt der Abdruck nach oben.',
    },
  },
  preparation_racket_angle: {
    praise: 'Dein Schläger fällt hinter den Rücken',
    too_low: {
      instruction: 'Halte den Schläger in Bewegung',
      reason: 'Er hängt senkrecht hinter deinem Rücken.',
    },
    too_high: {
      instruction: 'Lass den Schläger hinter den Rücken fallen',
      reason: 'Sonst kannst du nicht am Ball hochziehen.',
    },
  },
  preparation_elbow_angle: {
    praise: 'Dein Arm ist gebeugt wie zum Wurf',
    too_low: {
      instruction: 'Öffne den Ellbogen etwas',
      reason: 'Beim Ausholen ist dein Arm zu eng angewinkelt.',
    },
    too_high: {
      instruction: 'Beug den Ellbogen',
      reason: 'Mit gestrecktem Arm verlierst du Tempo.',
    },
  },
  contact_contact_height_ratio: {
    praise: 'Du triffst den Ball hoch über dem Kopf',
    too_low: {
      instruction: 'Triff am höchsten Punkt',
      reason: 'Der Ball fällt zu tief, bevor du ihn triffst.',
    },
    too_high: {
      instruction: 'Lass den Ball kommen',
      reason: 'Du überstreckst dich, um ihn zu erreichen.',
    },
  },
  contact_elbow_angle: {
    praise: 'Du streckst dich mit langem Arm zum Ball',
    too_low: {
      instruction: 'Streck den Arm nach oben',
      reason: 'Dein Ellbogen ist im Treffpunkt zu stark gebeugt.',
    },
    too_high: {
      instruction: 'Lass den Arm locker',
      reason: 'Ein steifer Ellbogen bremst den Schläger.',
    },
  },
  follow_through_torso_rotation: {
    praise: 'Du beendest die Drehung kontrolliert',
    too_low: {
      instruction: 'Bleib länger seitlich',
      reason: 'Du drehst zu weit auf, der Ball bekommt weniger Kick.',
    },
    too_high: {
      instruction: 'Schwing ganz aus',
      reason: 'Deine Schultern stoppen zu früh.',
    },
  },
};
