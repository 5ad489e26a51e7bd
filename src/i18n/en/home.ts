export const home = {
  newAnalysis: 'New analysis',
  firstStroke: {
    title: 'Film your first\u00A0stroke',
    caption: 'Get a score and one thing to\u00A0change.',
  },
  notAnalysed: 'Not analysed yet',
  improved: 'Improved',
  focusNext: 'Focus next',
  scoreChange: '{{previousScore}} to {{score}}',
  bestLabel: '{{strokeName}}, best {{score}}',
  bestWithDeltaLabel: '{{strokeName}}, best {{score}}, latest change {{delta}}',
  unreadableAnalyses_one: '{{count}} saved analysis couldn’t be read',
  unreadableAnalyses_other: '{{count}} saved analyses couldn’t be read',
};
