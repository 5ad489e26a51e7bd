export const camera = {
  framingHint: 'Pies y pala dentro del encuadre',
  interrupted: 'Grabación interrumpida. Vuelve a intentarlo.',
  status: {
    idle: 'Un golpe, de {{minSeconds}} a {{maxSeconds}} segundos',
    torchCountdown: 'El flash parpadea antes de grabar',
    countdown: 'Colócate',
    preparing: 'Preparando tu vídeo…',
  },
  recordButton: {
    idle: 'Empezar a grabar',
    countdown: 'Cancelar la cuenta atrás',
    recording: 'Detener la grabación',
  },
  selfTimer: 'Cuenta atrás',
  selfTimerOff: 'No',
  seconds: '{{seconds}} s',
  restart: 'Repetir',
  importClip: 'Importar un vídeo',
  blocker: {
    undetermined: {
      title: 'Palascope necesita la cámara',
      message:
        'Tu golpe se graba sin sonido. También puedes importar un vídeo que ya tengas.',
      action: 'Continuar',
    },
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'Permite el acceso en Ajustes para grabar o importa un vídeo que ya tengas.',
      action: 'Abrir Ajustes',
    },
    unavailable: {
      title: 'La cámara no se inicia',
      message:
        'Cierra otras apps que usen la cámara o importa un vídeo que ya tengas.',
      action: 'Reintentar',
    },
    storage_full: {
      title: 'No queda espacio',
      message:
        'No cabe un vídeo nuevo. Libera espacio en el móvil o elimina análisis antiguos.',
      action: 'Reintentar',
    },
  },
};
