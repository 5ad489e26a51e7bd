export const picker = {
  title: 'Elige un golpe',
  switchArm: 'Cambiar',
  switchArmLabel: 'Cambiar de brazo',
  analyseReference: 'Analizar referencia',
  alwaysFree: 'Gratis',
  filmStroke: 'Grabar mi golpe',
};
