export const picker = {
  title: 'Pick a stroke',
  switchArm: 'Switch',
  switchArmLabel: 'Switch racket arm',
  analyseReference: 'Analyse reference',
  alwaysFree: 'Always free',
  filmStroke: 'Film my stroke',
};
