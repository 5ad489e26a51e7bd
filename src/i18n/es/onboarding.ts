export const onboarding = {
  title: 'Un golpe. Una\u00A0nota.\nUn consejo.',
  armQuestion: '¿Con qué brazo juegas?',
  privacyTitle: 'Tus vídeos se quedan en tu móvil',
  privacyCaption: 'Sin cuenta, sin subir nada, sin conexión.',
  start: 'Empezar',
};
