export const history = {
  count_one: '1 analysis',
  count_other: '{{count}} analyses',
  partialCount: 'Last {{shown}} of {{total}}',
  trendLabel: 'Trend, oldest first: {{scores}}',
  singleScoreHint: 'Film this stroke again to see your trend.',
  today: 'Today',
  yesterday: 'Yesterday',
  personalBest: 'Personal best',
  rowLabel: 'Score {{score}}, {{day}}, {{time}}',
  deleteLabel: 'Delete score {{score}}, {{day}}, {{time}}',
  empty: {
    title: 'Not analysed yet',
    message:
      'Film this stroke to get your first score. Your trend starts here.',
  },
  deletion: {
    title: 'Delete this analysis?',
    message:
      'Its score and clip will be removed from Palascope. This can’t be undone.',
    failed: 'The analysis couldn’t be deleted. Please try again.',
  },
};
