export const analysing = {
  title: 'Analysing',
  stage: {
    preparing: 'Getting ready',
    scanning: 'Finding the swing',
    tracking: 'Tracing the swing',
  },
  percent: '{{percent}}%',
  ofFrames: 'of {{total}} frames',
  onDevice: 'On this phone',
  ownClip: 'Your clip',
  quotaUnused: 'No free analysis used',
  filmAgain: 'Film again',
  continueWithPro: 'Continue with Pro',
  retryWithArm: {left: 'Retry as left-handed', right: 'Retry as right-handed'},
  failure: {
    no_person: {
      title: 'We couldn’t find you',
      message:
        'Keep your whole body in view for the whole clip, 4–6 m from the phone.',
    },
    no_racket: {
      title: 'We couldn’t see the racket',
      message:
        'Film in better light with the racket in view, and check your racket arm.',
    },
    too_dark: {
      title: 'This clip is too dark',
      message: 'We couldn’t see you or the racket — film in better light.',
    },
    too_short: {
      title: 'This clip is too short',
      message:
        'Film the whole stroke, from ready position to finish. 3 to 10 seconds is ideal.',
    },
    too_long: {
      title: 'This clip is too long',
      message: 'Trim it to one stroke, 15 seconds at most, or film a new one.',
    },
    bad_angle: {
      title: 'We need another angle',
      message:
        'We can’t rate a stroke from the side or from behind. Film diagonally from the front.',
    },
    no_swing: {
      title: 'We couldn’t find a swing',
      message:
        'Film one complete stroke at normal speed, with a moment before and after it, and check your racket arm.',
    },
    wrong_stroke: {
      title: 'Was it another stroke?',
      message:
        'The swing doesn’t match. Pick the stroke you played, or check your racket arm.',
    },
    unreadable: {
      title: 'We couldn’t open this clip',
      message:
        'The file is damaged or in a format this phone can’t read. Try another video.',
    },
    interrupted: {
      title: 'The analysis was interrupted',
      message:
        'Nothing is lost. Try again and keep Palascope open until it finishes.',
    },
    quota_exhausted: {
      title: 'No free analyses left',
      message:
        'With Pro you can analyse this clip and as many more as you like.',
    },
    storage_full: {
      title: 'Your phone is full',
      message:
        'There’s no room to save the result. Free up some space, then try again.',
    },
    save_failed: {
      title: 'We couldn’t save the result',
      message: 'The clip is still here, so you can simply try again.',
    },
    unexpected_error: {
      title: 'Something went wrong',
      message:
        'The analysis stopped unexpectedly. Try again, and restart Palascope if it keeps happening.',
    },
  },
};
