export const home = {
  newAnalysis: 'Nuevo análisis',
  firstStroke: {
    title: 'Graba tu primer\u00A0golpe',
    caption: 'Recibe una nota y una cosa que corregir.',
  },
  notAnalysed: 'Aún sin analizar',
  improved: 'Has mejorado',
  focusNext: 'A trabajar',
  scoreChange: 'de {{previousScore}} a {{score}}',
  bestLabel: '{{strokeName}}, récord {{score}}',
  bestWithDeltaLabel:
    '{{strokeName}}, récord {{score}}, último cambio {{delta}}',
  unreadableAnalyses_one: 'No se ha podido leer {{count}} análisis guardado',
  unreadableAnalyses_other:
    'No se han podido leer {{count}} análisis guardados',
};
