export const about = {
  title: 'Über die App',
  purpose: {
    title: 'Was Palascope macht',
    text: 'Film einen Padel-Schlag. Palascope verfolgt Körper und Schläger, bewertet deine Technik von 1 bis 100 und nennt eine Sache, die du ändern solltest. Alles passiert auf diesem Handy.',
  },
  scope: {
    title: 'Was es nicht macht',
    text: 'Palascope ist kein Match-Tracker, zählt keine Schläge und ersetzt keinen Trainer.',
  },
  score: {
    title: 'So liest du deinen Score',
    text: 'Jeder Schlag hat eigene Zielwerte, die auf gängigen Trainingstipps beruhen. Eine einzelne Kamera kann Winkel nur schätzen. Film deshalb immer von derselben Stelle und vertrau dem Trend mehr als einem einzelnen Score.',
  },
  licenses: 'Open-Source-Lizenzen',
};
