export const common = {
  appName: 'Palascope',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  retry: 'Erneut versuchen',
  done: 'Fertig',
  reference: 'Referenz',
  best: 'Rekord',
  latest: 'Zuletzt',
  clipsStayPrivate: 'Clips bleiben auf diesem Handy',
  storageFull:
    'Der Speicher deines Handys ist voll. Schaff Platz und versuch es noch einmal.',
};
