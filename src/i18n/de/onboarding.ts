export const onboarding = {
  title: 'Ein Schlag.\nEin Score. Ein\u00A0Tipp.',
  armQuestion: 'Welcher ist dein Schlagarm?',
  privacyTitle: 'Deine Clips bleiben bei dir',
  privacyCaption: 'Kein Konto. Kein Upload. Läuft offline.',
  start: 'Los geht’s',
};
