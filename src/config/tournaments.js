export const TOURNAMENT_TYPES = {
  knockout: {
    label: 'Knockout Cup',
    shortLabel: 'Knockout',
    description: 'Lose once and you’re out. The quickest way to a champion.',
  },
  double_life: {
    label: 'Double-Life Championship',
    shortLabel: 'Double-Life',
    description: 'A first loss drops you to the lower bracket. A second puts you out.',
  },
  group_champ: {
    label: 'Group Championship',
    shortLabel: 'Groups',
    description: 'Play everyone in your group. The top two go on to a knockout.',
  },
};

export const SEEDINGS = {
  random: { label: 'Random draw', description: 'Drawn out of the hat when you press Start.' },
  ranked: {
    label: 'By leaderboard',
    description: 'The best players in this format are kept apart, and get any byes.',
  },
  manual: { label: 'My order', description: 'You set the seeds. The top ones get any byes.' },
};
