export const camera = {
  framingHint: 'Füße und Schläger im Rahmen',
  interrupted: 'Aufnahme unterbrochen. Versuch es noch einmal.',
  status: {
    idle: 'Ein Schlag, {{minSeconds}} bis {{maxSeconds}} Sekunden',
    torchCountdown: 'Der Blitz blinkt bis zum Aufnahmestart',
    countdown: 'Geh in Position',
    preparing: 'Clip wird vorbereitet …',
  },
  recordButton: {
    idle: 'Aufnahme starten',
    countdown: 'Timer abbrechen',
    recording: 'Aufnahme beenden',
  },
  selfTimer: 'Timer',
  selfTimerOff: 'Aus',
  seconds: '{{seconds}} s',
  restart: 'Neustart',
  importClip: 'Clip importieren',
  blocker: {
    undetermined: {
      title: 'Palascope braucht die Kamera',
      message:
        'Dein Schlag wird ohne Ton gefilmt. Du kannst auch einen Clip importieren.',
      action: 'Weiter',
    },
    denied: {
      title: 'Kamerazugriff ist aus',
      message:
        'Erlaube die Kamera in den Einstellungen oder importiere einen Clip.',
      action: 'Einstellungen öffnen',
    },
    unavailable: {
      title: 'Die Kamera startet nicht',
      message:
        'Schließ andere Apps, die die Kamera nutzen, oder importiere einen Clip.',
      action: 'Erneut versuchen',
    },
    storage_full: {
      title: 'Dein Speicher ist voll',
      message:
        'Für einen neuen Clip ist kein Platz. Gib Speicher frei oder lösch alte Analysen.',
      action: 'Erneut versuchen',
    },
  },
};
