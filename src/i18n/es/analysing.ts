export const analysing = {
  title: 'Analizando',
  stage: {
    preparing: 'Preparando',
    scanning: 'Buscando el golpe',
    tracking: 'Siguiendo el golpe',
  },
  percent: '{{percent}}\u00A0%',
  ofFrames: 'de {{total}} fotogramas',
  onDevice: 'En este móvil',
  ownClip: 'Tu vídeo',
  quotaUnused: 'No gasta ningún análisis gratis',
  filmAgain: 'Grabar de nuevo',
  continueWithPro: 'Continuar con Pro',
  retryWithArm: {
    left: 'Probar con el brazo izquierdo',
    right: 'Probar con el brazo derecho',
  },
  failure: {
    no_person: {
      title: 'No te hemos encontrado',
      message:
        'Tienes que salir de cuerpo entero en todo el vídeo, a 4–6 m del móvil.',
    },
    no_racket: {
      title: 'No hemos visto la pala',
      message:
        'Graba con mejor luz y con la pala a la vista, y revisa qué brazo tienes elegido.',
    },
    too_dark: {
      title: 'El vídeo es muy oscuro',
      message: 'No se te ve a ti ni a la pala. Graba con mejor luz.',
    },
    too_short: {
      title: 'El vídeo es muy corto',
      message:
        'Graba el golpe entero, de la posición de espera a la terminación. Lo ideal son de 3 a 10 segundos.',
    },
    too_long: {
      title: 'El vídeo es muy largo',
      message:
        'Recórtalo a un solo golpe, de 15 segundos como máximo, o graba otro.',
    },
    bad_angle: {
      title: 'Necesitamos otro ángulo',
      message:
        'No podemos valorar un golpe de perfil ni de espaldas. Graba en diagonal, desde delante.',
    },
    no_swing: {
      title: 'No hemos visto ningún golpe',
      message:
        'Graba un golpe completo a velocidad normal, con un momento antes y otro después, y revisa qué brazo tienes elegido.',
    },
    wrong_stroke: {
      title: 'Parece otro golpe',
      message:
        'Elige el que has hecho y valoramos el mismo vídeo, o revisa qué brazo tienes elegido.',
    },
    unreadable: {
      title: 'No podemos abrir este vídeo',
      message:
        'El archivo está dañado o este móvil no admite su formato. Prueba con otro vídeo.',
    },
    interrupted: {
      title: 'El análisis se ha interrumpido',
      message:
        'No se ha perdido nada. Vuelve a intentarlo y deja Palascope abierta hasta que termine.',
    },
    quota_exhausted: {
      title: 'No te quedan análisis gratis',
      message: 'Con Pro puedes analizar este vídeo y todos los que quieras.',
    },
    storage_full: {
      title: 'Tu móvil está lleno',
      message:
        'No hay sitio para guardar el resultado. Libera espacio y vuelve a intentarlo.',
    },
    save_failed: {
      title: 'No se ha guardado el resultado',
      message: 'El vídeo sigue aquí, así que puedes volver a intentarlo.',
    },
    unexpected_error: {
      title: 'Algo ha salido mal',
      message:
        'El análisis se ha parado de repente. Vuelve a intentarlo y, si se repite, reinicia Palascope.',
    },
  },
};
