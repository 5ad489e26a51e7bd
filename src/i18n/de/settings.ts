export const settings = {
  title: 'Einstellungen',
  language: 'Sprache',
  deviceLanguage: 'Gerätesprache',
  restorePurchases: 'Käufe wiederherstellen',
  deleteAll: {
    title: 'Alle Daten löschen',
    caption: 'Entfernt Clips und Scores. Käufe bleiben.',
    question: 'Alle Daten löschen?',
    warning:
      'Alle Clips und Scores in Palascope werden endgültig entfernt. Deine Käufe und deine Galerie bleiben erhalten.',
    confirm: 'Alles löschen',
    deleted: 'Alle Clips und Scores wurden gelöscht.',
    failed: 'Es konnte nicht alles gelöscht werden. Versuch es noch einmal.',
  },
};
