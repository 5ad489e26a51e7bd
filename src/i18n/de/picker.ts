export const picker = {
  title: 'Schlag wählen',
  switchArm: 'Wechseln',
  switchArmLabel: 'Schlagarm wechseln',
  analyseReference: 'Referenz analysieren',
  alwaysFree: 'Gratis',
  filmStroke: 'Meinen Schlag filmen',
};
