import { screen } from '@testing-library/react-native';

import { buildMatch, buildRack, PRIYA } from '../../../test/fixtures';
import {
  advanceTime,
  buildError,
  emitFrame,
  pressControl,
  renderApp,
  server,
} from '../../../test/renderApp';
import { buildFormatStats, buildPlayerStats } from '../../../test/statsFixtures';

const PLAYER_URL = '/groups/thursday/members/priya';
const MATCH = buildMatch({
  state: 'confirmed',
  confirmed_at: '2026-01-01T20:00:00Z',
  racks: ['golden_break', 'normal', 'golden_break'].map((kind, index) =>
    buildRack(index + 1, PRIYA, { kind }),
  ),
});
const STANDING_CHANGE = {
  profile_id: 'sam',
  previous_division: 'amateur',
  previous_rank: 1,
  division: 'pro',
  rank: 3,
};

const setStats = (overrides) =>
  server.onGet(`${PLAYER_URL}/stats`).reply(200, buildPlayerStats(PRIYA, overrides));
const renderPlayerStats = () => renderApp({ path: 'groups/thursday/players/priya' });

async function pressAndLoad(role, name) {
  await pressControl(role, name);
  await advanceTime(1);
}

beforeEach(() => {
  setStats();
  server.onGet('/matches/match').reply(200, MATCH);
  server.onGet('/matches/match/standing-changes').reply(200, [STANDING_CHANGE]);
  server.onGet(`${PLAYER_URL}/event-matches`).reply(({ params }) => {
    const isListed = params.event === 'golden_breaks' && params.format !== 'r9';
    return [200, { results: isListed ? [MATCH] : [], next: null }];
  });
});

describe('Player stats', () => {
  test('a format gives its division, record and what it takes to turn Pro', async () => {
    await renderPlayerStats();

    const label = 'Race to 3, Amateur, won 1 of 2, 50%, 2nd · 5 wins in the next 8 to turn Pro';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('a recent result opens its match', async () => {
    await renderPlayerStats();

    await pressAndLoad('button', /^Beat Sam Carter 3–0/);

    expect(screen.getByRole('heading', { name: 'Match summary' })).toBeOnTheScreen();
  });

  test('Show matches names the opponents', async () => {
    await renderPlayerStats();

    await pressAndLoad('button', 'Show matches');

    expect(screen.getByText('Beat Sam Carter')).toBeOnTheScreen();
  });

  test('the trend follows the chosen format', async () => {
    const trend = [{ played: 1, won: 1 }];
    setStats({ formats: [buildFormatStats(), buildFormatStats({ format: 'r7', trend })] });
    await renderPlayerStats();

    await pressAndLoad('tab', 'Race 7');

    const name = 'Win-rate trend over 1 match, from 100% to 100%';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('a player without matches has an empty state', async () => {
    setStats({ played: 0, won: 0, recent_results: [], formats: [] });

    await renderPlayerStats();

    expect(screen.getByText('No confirmed matches yet')).toBeOnTheScreen();
  });

  test('the stats close when the player leaves the group', async () => {
    await renderPlayerStats();
    server.onGet(`${PLAYER_URL}/stats`).reply(404, buildError('not_found', 'Not found.'));

    await emitFrame('/ws/profile', 'group_changed', { group_id: 'thursday' });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('event matches', () => {
  test('a total opens its matches and names the racks', async () => {
    await renderPlayerStats();

    await pressAndLoad('button', '2 Golden Breaks');

    expect(screen.getByRole('button', { name: /Priya Shah beat.*Racks 1, 3/ })).toBeOnTheScreen();
  });

  test('a format limits the matches', async () => {
    await renderPlayerStats();
    await pressAndLoad('button', '2 Golden Breaks');

    await pressAndLoad('tab', 'Race 9');

    expect(screen.getByText('No Golden Breaks in this format')).toBeOnTheScreen();
  });

  test('a count in the group records opens its matches', async () => {
    const leaders = [{ rank: 1, profile_id: 'priya', display_name: 'Priya Shah', count: 2 }];
    server
      .onGet('/groups/thursday/records')
      .reply(200, [{ event: 'golden_breaks', total: 2, leaders }]);
    await renderApp({ path: 'groups/thursday/records' });

    await pressAndLoad('button', 'Priya Shah’s 2 Golden Breaks');

    expect(screen.getByRole('button', { name: /Priya Shah beat/ })).toBeOnTheScreen();
  });
});

describe('a confirmed result', () => {
  test('says what changed for the viewer', async () => {
    await renderApp({ path: 'matches/match' });

    const name = 'What changed for you: Promoted to Pro, 3rd in Pro · Race to 3';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('tells a spectator of no change', async () => {
    await renderApp({ path: 'matches/match', profileId: 'tom' });

    expect(screen.getByText('Priya wins')).toBeOnTheScreen();
    expect(screen.queryByText('What changed for you')).not.toBeOnTheScreen();
  });

  test('opens a player’s stats from their name', async () => {
    await renderApp({ path: 'matches/match' });

    await pressAndLoad('button', 'Priya Shah’s stats');

    expect(screen.getByText('Level at 1–1 head to head')).toBeOnTheScreen();
  });
});
