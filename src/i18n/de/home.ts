export const home = {
  newAnalysis: 'Neue Analyse',
  firstStroke: {
    title: 'Film deinen ersten Schlag',
    caption: 'Hol dir einen Score und einen Tipp.',
  },
  notAnalysed: 'Noch nicht analysiert',
  improved: 'Verbessert',
  focusNext: 'Dein Fokus',
  scoreChange: '{{previousScore}} auf {{score}}',
  bestLabel: '{{strokeName}}, Rekord {{score}}',
  bestWithDeltaLabel: '{{strokeName}}, Rekord {{score}}, zuletzt {{delta}}',
  unreadableAnalyses_one: '{{count}} gespeicherte Analyse ist nicht lesbar',
  unreadableAnalyses_other: '{{count}} gespeicherte Analysen sind nicht lesbar',
};
