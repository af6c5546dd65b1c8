import { SPECIAL_EVENTS } from './specialEvents';

export const DIVISIONS = {
  pro: { label: 'Pro', tone: 'highlight' },
  amateur: { label: 'Amateur', tone: 'secondaryText' },
};

// For display only: the server assigns divisions.
export const MIN_PRO_MATCH_COUNT = 10;
export const DIVISION_WINDOW_SIZE = 20;
export const PROMOTION_PERCENT = 60;
export const RELEGATION_PERCENT = 50;

/** The special events, keyed by the name of their count in the API. */
export const EVENT_STATS = {
  golden_breaks: {
    ...SPECIAL_EVENTS.golden_break,
    kind: 'golden_break',
    pluralLabel: 'Golden Breaks',
    description: 'The black potted on the break',
  },
  whitewashes: {
    ...SPECIAL_EVENTS.whitewash,
    kind: 'whitewash',
    pluralLabel: 'Rack Whitewashes',
    description: 'The opponent potted nothing',
  },
  black_ball_losses: {
    ...SPECIAL_EVENTS.black_ball_loss,
    kind: 'black_ball_loss',
    pluralLabel: 'Black Ball Losses',
    description: 'A rack lost by a foul on the black',
  },
  defaults: {
    ...SPECIAL_EVENTS.default,
    kind: 'default',
    pluralLabel: 'Losses by Default',
    description: 'A match conceded or missed',
  },
};

export const EVENT_STAT_IDS = Object.keys(EVENT_STATS);
