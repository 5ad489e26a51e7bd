export const history = {
  count_one: '1 análisis',
  count_other: '{{count}} análisis',
  partialCount: 'Últimos {{shown}} de {{total}}',
  trendLabel: 'Evolución, desde la nota más antigua: {{scores}}',
  singleScoreHint: 'Graba este golpe otra vez para ver tu evolución.',
  today: 'Hoy',
  yesterday: 'Ayer',
  personalBest: 'Tu récord',
  rowLabel: 'Nota {{score}}, {{day}}, {{time}}',
  deleteLabel: 'Eliminar la nota {{score}}, {{day}}, {{time}}',
  empty: {
    title: 'Aún sin analizar',
    message:
      'Graba este golpe para tener tu primera nota. Tu evolución empieza aquí.',
  },
  deletion: {
    title: '¿Eliminar este análisis?',
    message:
      'Su nota y su vídeo se borrarán de Palascope. No se puede deshacer.',
    failed: 'No se ha podido eliminar el análisis. Vuelve a intentarlo.',
  },
};
