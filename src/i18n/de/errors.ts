export const errors = {
  storage: {
    title: 'Deine Daten lassen sich nicht öffnen',
    message: {
      read_failed:
        'Es wurde nichts gelöscht. Versuch es noch einmal oder starte dein Handy neu.',
      timeout:
        'Der Speicher deines Handys antwortet zu langsam. Es wurde nichts gelöscht.',
      corrupt:
        'Deine Einstellungen sind beschädigt. Du kannst sie zurücksetzen und behältst alle Analysen.',
      newer_version:
        'Sie stammen aus einer neueren Version von Palascope. Aktualisiere die App.',
    },
    resetSettings: 'Einstellungen zurücksetzen',
  },
  unexpected: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht ließ sich nicht anzeigen. Deine Clips und Scores sind sicher.',
    backToHome: 'Zur Startseite',
  },
  unsavedRecording: {
    title: 'Dein Clip ist noch nicht gespeichert',
    saveFailed:
      'Das Speichern hat nicht geklappt, aber die Aufnahme ist noch da. Versuch es noch einmal.',
    storageFull:
      'Der Speicher deines Handys ist voll. Lass Palascope geöffnet, schaff Platz und versuch es noch einmal.',
    discard: 'Aufnahme verwerfen',
  },
  settingsNotSaved: 'Deine letzte Änderung wurde nicht gespeichert.',
  clipTooLarge:
    'Dieses Video ist größer als {{megabytes}} MB. Kürze es auf einen Schlag und importiere es erneut.',
  clipNotOpened:
    'Dieses Video ließ sich nicht öffnen. Versuch es noch einmal oder nimm ein anderes.',
};
