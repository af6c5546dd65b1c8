/** Keyed by rack kind, plus `default`. `icon` is an `Icon` name and `color` a theme colour. */
export const SPECIAL_EVENTS = {
  golden_break: { label: 'Golden Break', icon: 'goldenBreak', color: 'highlight' },
  whitewash: { label: 'Rack Whitewash', icon: 'whitewash', color: 'text' },
  black_ball_loss: { label: 'Black Ball Loss', icon: 'blackBall', color: 'danger' },
  default: { label: 'Loss by Default', icon: 'lossByDefault', color: 'secondaryText' },
};
