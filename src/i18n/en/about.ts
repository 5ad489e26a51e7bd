export const about = {
  title: 'About',
  purpose: {
    title: 'What Palascope does',
    text: 'Film one padel stroke. Palascope follows your body and racket, rates your technique from 1 to 100 and names one thing to change. It all happens on this phone.',
  },
  scope: {
    title: 'What it doesn’t do',
    text: 'Palascope is not a match tracker, does not count shots and does not replace a coach.',
  },
  score: {
    title: 'Reading your score',
    text: 'Each stroke has its own targets, based on common coaching advice. One camera can only estimate angles, so film from the same spot each time and trust the trend more than a single score.',
  },
  licenses: 'Open-source licences',
};
