export const errors = {
  storage: {
    title: 'No se han podido abrir tus datos',
    message: {
      read_failed:
        'No se ha borrado nada. Vuelve a intentarlo o reinicia el móvil.',
      timeout:
        'La memoria del móvil tarda en responder. No se ha borrado nada.',
      corrupt:
        'Tus ajustes están dañados. Puedes restablecerlos y conservar todos tus análisis.',
      newer_version:
        'Se guardaron con una versión más reciente de Palascope. Actualiza la app.',
    },
    resetSettings: 'Restablecer ajustes',
  },
  unexpected: {
    title: 'Algo ha salido mal',
    message:
      'No se ha podido mostrar esta pantalla. Tus vídeos y notas están a salvo.',
    backToHome: 'Volver al inicio',
  },
  unsavedRecording: {
    title: 'Tu vídeo aún no está guardado',
    saveFailed:
      'No se ha podido guardar, pero la grabación sigue aquí. Vuelve a intentarlo.',
    storageFull:
      'No queda espacio en tu móvil. Sin cerrar Palascope, libera un poco y vuelve a intentarlo.',
    discard: 'Descartar grabación',
  },
  settingsNotSaved: 'No se ha podido guardar tu último cambio.',
  clipTooLarge:
    'Este vídeo ocupa más de {{megabytes}} MB. Recórtalo a un solo golpe y vuelve a importarlo.',
  clipNotOpened:
    'No se ha podido abrir este vídeo. Vuelve a intentarlo o usa otro.',
};
