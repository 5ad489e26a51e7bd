export const settings = {
  title: 'Ajustes',
  language: 'Idioma',
  deviceLanguage: 'El del dispositivo',
  restorePurchases: 'Restaurar compras',
  deleteAll: {
    title: 'Eliminar todos los datos',
    caption: 'Borra vídeos y notas. Conserva las compras.',
    question: '¿Eliminar todos los datos?',
    warning:
      'Todos los vídeos y notas de Palascope se borran para siempre. Tus compras y tu galería no cambian.',
    confirm: 'Eliminar todo',
    deleted: 'Se han eliminado todos los vídeos y notas.',
    failed: 'No se ha podido eliminar todo. Vuelve a intentarlo.',
  },
};
