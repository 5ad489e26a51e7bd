export const history = {
  count_one: '1 Analyse',
  count_other: '{{count}} Analysen',
  partialCount: 'Letzte {{shown}} von {{total}}',
  trendLabel: 'Trend, älteste zuerst: {{scores}}',
  singleScoreHint: 'Film den Schlag noch einmal, um deinen Trend zu sehen.',
  today: 'Heute',
  yesterday: 'Gestern',
  personalBest: 'Dein Rekord',
  rowLabel: 'Score {{score}}, {{day}}, {{time}}',
  deleteLabel: 'Löschen: Score {{score}}, {{day}}, {{time}}',
  empty: {
    title: 'Noch nicht analysiert',
    message:
      'Film diesen Schlag für deinen ersten Score. Hier beginnt dein Trend.',
  },
  deletion: {
    title: 'Diese Analyse löschen?',
    message:
      'Score und Clip werden aus Palascope entfernt. Das lässt sich nicht rückgängig machen.',
    failed: 'Das Löschen hat nicht geklappt. Versuch es noch einmal.',
  },
};
