export const camera = {
  framingHint: 'Keep feet and racket inside the frame',
  interrupted: 'The recording was interrupted. Try again.',
  status: {
    idle: 'One stroke, {{minSeconds}} to {{maxSeconds}} seconds',
    torchCountdown: 'The flash blinks until recording starts',
    countdown: 'Get into position',
    preparing: 'Preparing your clip…',
  },
  recordButton: {
    idle: 'Start recording',
    countdown: 'Cancel self-timer',
    recording: 'Stop recording',
  },
  selfTimer: 'Self-timer',
  selfTimerOff: 'Off',
  seconds: '{{seconds}} s',
  restart: 'Restart',
  importClip: 'Import a clip',
  blocker: {
    undetermined: {
      title: 'Palascope needs the camera',
      message:
        'It films your stroke without sound. You can also import a clip you already have.',
      action: 'Continue',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Allow the camera in Settings to film, or\u00A0import a clip you already have.',
      action: 'Open Settings',
    },
    unavailable: {
      title: 'The camera won’t start',
      message:
        'Close other apps that use the camera, or\u00A0import a clip you already have.',
      action: 'Try again',
    },
    storage_full: {
      title: 'Your storage is full',
      message:
        'There’s no room for a new clip. Free up space on your phone or delete old analyses.',
      action: 'Try again',
    },
  },
};
