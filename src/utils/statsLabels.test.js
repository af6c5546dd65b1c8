import {
  describeDivisionOutlook,
  describeEventRacks,
  describeHeadToHead,
  describeStandingChange,
  formatStreak,
  formatWinRate,
} from './statsLabels';
import { buildMatch, buildRack, PRIYA, SAM } from '../../test/fixtures';

test.each([
  [{ played: 3, won: 2 }, '67%'],
  [{ played: 0, won: 0 }, '–'],
])('the win rate of %j is %s', (record, expectedText) => {
  expect(formatWinRate(record)).toBe(expectedText);
});

test.each([
  [3, '3 wins'],
  [-1, '1 loss'],
  [-2, '2 losses'],
])('a streak of %i reads "%s"', (streak, expectedText) => {
  expect(formatStreak(streak)).toBe(expectedText);
});

test.each([
  [{ played: 12, won: 7 }, 'You lead 7–5 head to head'],
  [{ played: 3, won: 1 }, 'You trail 1–2 head to head'],
  [{ played: 2, won: 1 }, 'Level at 1–1 head to head'],
  [{ played: 0, won: 0 }, 'You haven’t played each other yet'],
])('the head-to-head %j reads "%s"', (record, expectedText) => {
  expect(describeHeadToHead(record)).toBe(expectedText);
});

test.each([
  [{ promotion_target: { match_count: 1, win_count: 1 } }, '1 more win to turn Pro'],
  [{ promotion_target: { match_count: 2, win_count: 2 } }, '2 wins in a row to turn Pro'],
  [{ promotion_target: { match_count: 7, win_count: 4 } }, '4 wins in the next 7 to turn Pro'],
  [{ promotion_target: { match_count: 4, win_count: 0 } }, '4 more matches to turn Pro'],
  [{ losses_to_relegation: 1 }, 'Must win the next match to stay Pro'],
  [{ losses_to_relegation: 3 }, '3 losses in a row would mean Amateur'],
])('the outlook for %j reads "%s"', (formatStats, expectedText) => {
  expect(describeDivisionOutlook(formatStats)).toBe(expectedText);
});

test.each([
  [{ division: 'pro', rank: 5 }, 'Promoted to Pro'],
  [{ previous_division: 'pro', rank: 1 }, 'Relegated to Amateur'],
  [{ previous_rank: null }, 'On the leaderboard'],
  [{ rank: 1 }, 'Up 2 places'],
  [{ rank: 4 }, 'Down 1 place'],
  [{ previous_rank: 1, rank: 1 }, 'Still top'],
  [{}, 'No change in rank'],
])('the standing change %j reads "%s"', (overrides, expectedTitle) => {
  const change = { previous_division: 'amateur', division: 'amateur', previous_rank: 3, rank: 3 };

  expect(describeStandingChange({ ...change, ...overrides }).title).toBe(expectedTitle);
});

test('a Black Ball Loss names the racks that the player lost', () => {
  const racks = [SAM, PRIYA, SAM].map((winner, index) =>
    buildRack(index + 1, winner, { kind: 'black_ball_loss' }),
  );

  const text = describeEventRacks(buildMatch({ racks }), 'black_ball_losses', PRIYA.id);

  expect(text).toBe('Racks\u00a01,\u00a03');
});
