import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { IconRows } from '../../components/ui/IconRows';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SPECIAL_EVENTS } from '../../config/specialEvents';
import {
  DIVISION_WINDOW_SIZE,
  MIN_PRO_MATCH_COUNT,
  PROMOTION_PERCENT,
  RELEGATION_PERCENT,
} from '../../config/stats';

const EXPLANATION_BY_EVENT = {
  golden_break: 'The black goes down on the break and wins the rack. Credited to the winner.',
  whitewash: 'A rack won before the opponent pots a ball. Credited to the winner.',
  black_ball_loss:
    'A foul on the black gives the rack to the opponent. Counted against whoever fouled.',
  default: 'A player concedes or doesn’t turn up, and loses the match. Counted against them.',
};

const EVENT_ROWS = Object.entries(SPECIAL_EVENTS).map(([event, { label, icon, color }]) => ({
  icon,
  tone: color,
  title: label,
  subtitle: EXPLANATION_BY_EVENT[event],
}));

const FORMAT_ROWS = [
  {
    icon: 'match',
    title: 'Race to 3, 5, 7 or 9',
    subtitle: 'The first player to win that many racks takes the match.',
  },
  { icon: 'play', title: 'Single Rack', subtitle: 'One rack decides it.' },
  {
    icon: 'leaderboard',
    tone: 'success',
    title: 'Pro and Amateur',
    subtitle: `Each format has its own table. You turn Pro with ${MIN_PRO_MATCH_COUNT} matches played and ${PROMOTION_PERCENT}% of your last ${DIVISION_WINDOW_SIZE} won, and drop back below ${RELEGATION_PERCENT}%.`,
  },
];

export function GuideScreen() {
  return (
    <Screen title="How scoring works">
      <ScreenContent>
        <HeroCard>
          <HeroText
            label="At the table"
            title="Tap the winner’s half"
            subtitle="Either player records each rack. A result counts once you both confirm it, or after 48 hours without a dispute."
          />
        </HeroCard>
        <SectionTitle>Special events</SectionTitle>
        <IconRows rows={EVENT_ROWS} />
        <SectionTitle>Formats</SectionTitle>
        <IconRows rows={FORMAT_ROWS} />
      </ScreenContent>
    </Screen>
  );
}
