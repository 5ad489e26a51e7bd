export const onboarding = {
  title: 'One stroke.\nOne score. One\u00A0fix.',
  armQuestion: 'Which is your racket arm?',
  privacyTitle: 'Your clips stay on this phone',
  privacyCaption: 'No account. No upload. Works offline.',
  start: 'Get started',
};
