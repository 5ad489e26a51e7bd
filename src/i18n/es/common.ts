export const common = {
  appName: 'Palascope',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  done: 'Listo',
  reference: 'Referencia',
  best: 'Récord',
  latest: 'Último',
  clipsStayPrivate: 'Tus vídeos no salen del móvil',
  storageFull:
    'No queda espacio en tu móvil. Libera un poco y vuelve a intentarlo.',
};
