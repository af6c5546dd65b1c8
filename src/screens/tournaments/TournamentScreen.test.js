import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import * as Reanimated from 'react-native-reanimated';

import { buildGroup, buildMatch, buildRack, PRIYA, SAM } from '../../../test/fixtures';
import { emitFrame, getButton, pressLastButton, renderApp, server } from '../../../test/renderApp';
import {
  buildEntrant,
  buildFinal,
  buildFinishedTournament,
  buildFixture,
  buildFixtureMatch,
  buildLobby,
  buildNextStep,
  buildResult,
  buildTournament,
  LEO,
  MIA,
} from '../../../test/tournamentFixtures';

const MIA_STATS_URL = '/groups/thursday/members/mia/stats';

const listReadUrls = () => server.history.get.map(({ url }) => url);
const countReads = () => listReadUrls().filter((url) => url === '/tournaments/cup').length;

async function renderTournament(tournament) {
  server.onGet('/tournaments/cup').reply(200, tournament);
  await renderApp({ path: 'tournaments/cup' });
}

describe('the bracket', () => {
  const otherMatch = buildMatch({
    id: 'other-match',
    tournament_id: 'cup',
    player_a: MIA,
    player_b: LEO,
    score_a: 2,
    score_b: 1,
    revision: 4,
  });

  test('labels undecided slots by their source', async () => {
    await renderTournament(buildTournament());

    expect(screen.getByLabelText('Final: Winner of SF1 v Winner of SF2')).toBeOnTheScreen();
  });

  test('shows a live score without another request', async () => {
    await renderTournament(buildTournament());

    await emitFrame('/ws/profile', 'match', otherMatch);

    expect(getButton('Semi-final: Mia Wong 2, Leo Park 1, LIVE')).toBeOnTheScreen();
    expect(countReads()).toBe(1);
  });

  test('is fetched again when the viewer’s own match changes state', async () => {
    await renderTournament(buildTournament());

    await emitFrame('/ws/profile', 'match', buildMatch({ tournament_id: 'cup', revision: 2 }));

    expect(countReads()).toBe(2);
  });

  test('highlights the path that the viewer has won', async () => {
    await renderTournament(buildFinishedTournament());

    expect(screen.getAllByTestId('connector-primary', { hidden: true })).toHaveLength(1);
  });

  test('opens a fixture’s match', async () => {
    const racks = [buildRack(1, MIA)];
    server.onGet('/matches/other-match').reply(200, { ...otherMatch, racks });
    await renderTournament(buildTournament());

    await pressLastButton(/^Semi-final: Mia Wong/);

    expect(await screen.findByLabelText('Mia Wong, 2 racks')).toBeOnTheScreen();
  });

  test('explains a deciding match', async () => {
    const fixtures = [
      buildFixture([SAM, MIA], { ...buildResult(SAM) }),
      buildFixture([MIA, LEO], { id: 'lower', bracket: 'lower', ...buildResult(MIA) }),
      buildFinal([MIA, SAM], { ...buildResult(MIA), next_win_fixture: 'decider' }),
      buildFinal([SAM, MIA], { id: 'decider', round: 2, round_name: 'Decider', is_decider: true }),
    ];

    await renderTournament(buildTournament({ type: 'double_life', next_step: null, fixtures }));

    expect(screen.getByText(/^Mia Wong came through the lower bracket/)).toBeOnTheScreen();
  });

  test('Retry loads it after a failure', async () => {
    server.onGet('/tournaments/cup').networkError();
    await renderApp({ path: 'tournaments/cup' });
    server.onGet('/tournaments/cup').reply(200, buildTournament());

    await pressLastButton('Retry');

    expect(await screen.findByText('You’re up against Priya Shah')).toBeOnTheScreen();
  });
});

describe('a group table', () => {
  const row = { played: 2, won: 2, rack_difference: 4, points: 4, is_qualifying: true };
  const rows = [{ profile_id: MIA.id, display_name: MIA.display_name, ...row }];
  const fixtures = [
    buildFixture([MIA, LEO], { bracket: 'group', group_label: 'A', match: buildFixtureMatch() }),
    buildFinal(['Group winner', 'Group runner-up']),
  ];
  const tables = [{ label: 'A', is_final: false, rows }];
  const tournament = buildTournament({
    type: 'group_champ',
    next_step: null,
    fixtures,
    group_tables: tables,
  });

  test('reads out who is in a qualifying place', async () => {
    await renderTournament(tournament);

    expect(screen.getByLabelText(/^1\. Mia Wong, 4 points.*qualifying place$/)).toBeOnTheScreen();
  });

  test('shows nobody as qualifying before the first result', async () => {
    const unplayedTable = { ...tables[0], rows: [{ ...rows[0], played: 0 }] };

    await renderTournament({ ...tournament, group_tables: [unplayedTable] });

    expect(getButton(/^1\. Mia Wong/)).not.toHaveAccessibleName(/qualifying/);
  });

  test('gives way to the knockout when that is drawn', async () => {
    await renderTournament(tournament);
    server.onGet('/tournaments/cup').reply(200, {
      ...tournament,
      fixtures: [{ ...fixtures[0], ...buildResult(MIA) }, buildFinal([MIA, LEO])],
      group_tables: [{ ...tables[0], is_final: true }],
    });

    await emitFrame('/ws/profile', 'tournament_changed', { tournament_id: 'cup' });

    expect(await screen.findByRole('tab', { name: 'Knockout', selected: true })).toBeOnTheScreen();
  });

  test('leaves it to the hero to say when the knockout is drawn', async () => {
    await renderTournament({ ...tournament, next_step: buildNextStep('wait_for_groups') });

    await userEvent.press(screen.getByRole('tab', { name: 'Knockout' }));

    expect(screen.getAllByText(/^The knockout is drawn/)).toHaveLength(1);
  });

  test('opens a player’s stats from their row', async () => {
    await renderTournament(tournament);

    await pressLastButton(/^1\. Mia Wong/);

    expect(listReadUrls()).toContain(MIA_STATS_URL);
  });
});

describe('the champion banner', () => {
  const queryConfetti = () => screen.queryByTestId('confetti', { hidden: true });

  test('appears with confetti when the tournament’s frame arrives', async () => {
    await renderTournament(buildTournament());
    server.onGet('/tournaments/cup').reply(200, buildFinishedTournament());

    await emitFrame('/ws/profile', 'tournament_changed', { tournament_id: 'cup' });

    expect(await screen.findByText('Beat Sam Carter 3–1 in the final')).toBeOnTheScreen();
    expect(queryConfetti()).toBeOnTheScreen();
  });

  test('has no confetti with Reduce Motion', async () => {
    const spy = jest.spyOn(Reanimated, 'useReducedMotion').mockReturnValue(true);

    await renderTournament(buildFinishedTournament());

    expect(screen.getByText('Champion')).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
    spy.mockRestore();
  });
});

describe('with large text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    { label: 'Winner of SF1', lineCount: 1 },
    { label: 'Maximiliana Featherstone', lineCount: 2 },
  ])('the slot "$label" has $lineCount lines', async ({ label, lineCount }) => {
    const fixtures = [buildFixture([SAM, MIA]), buildFinal([label, 'Bye'])];

    await renderTournament(buildTournament({ next_step: null, fixtures }));

    expect(screen.getByText(label)).toHaveProp('numberOfLines', lineCount);
  });

  test('a placing has its rank before the name', async () => {
    await renderTournament(buildFinishedTournament());

    await userEvent.press(screen.getByRole('tab', { name: 'Placings' }));

    expect(screen.getByText('2. Sam Carter (you)')).toBeOnTheScreen();
  });

  test('the lobby keeps an entrant’s Remove button', async () => {
    await renderTournament(buildLobby());

    expect(getButton('Remove Leo Park')).toBeOnTheScreen();
  });
});

describe('the lobby', () => {
  test('says why Start is blocked', async () => {
    const blocker = { code: 'entrant_count_below_minimum', message: '1 more to go.' };

    await renderTournament(buildLobby({ start_blocker: blocker }));

    expect(screen.getByText(blocker.message)).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();
  });

  test('offers the plans to an owner whose plan blocks Start', async () => {
    const blocker = { code: 'subscription_required', message: 'This needs the Club plan.' };
    await renderTournament(buildLobby({ start_blocker: blocker }));

    await pressLastButton('See plans');

    expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
  });

  test('opens an entrant’s stats from their name', async () => {
    await renderTournament(buildLobby());

    await pressLastButton('Mia Wong, Accepted');

    expect(listReadUrls()).toContain(MIA_STATS_URL);
  });

  test('removes an entrant after asking', async () => {
    server.onPost('/tournaments/cup/withdrawals').reply(200, buildLobby());
    await renderTournament(buildLobby());

    await pressLastButton('Remove Leo Park');
    await pressLastButton('Remove');

    expect(JSON.parse(server.history.post[0].data)).toEqual({ profile_id: LEO.id });
  });

  test('asks before Start leaves out those who have not answered', async () => {
    await renderTournament(buildLobby({ pending_count: 2 }));

    await pressLastButton('Start');

    expect(screen.getByText(/^2 players haven’t answered/)).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  });

  test('has no Start for a member', async () => {
    server.onGet('/groups').reply(200, [buildGroup({ role: 'member' })]);

    await renderTournament(buildLobby());

    expect(screen.getByText('You’re in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  test('warns of an entrant who may no longer play the format', async () => {
    await renderTournament(buildLobby({ entrants: [buildEntrant(PRIYA, { is_eligible: false })] }));

    expect(screen.getByText('Can’t play Race to 3, so will be left out')).toBeOnTheScreen();
  });

  test('Decline answers the invitation', async () => {
    server.onPost('/tournaments/cup/decline').reply(200, buildLobby());
    await renderTournament(buildLobby({ next_step: buildNextStep('invited') }));

    await pressLastButton('Decline');

    expect(server.history.post.map(({ url }) => url)).toEqual(['/tournaments/cup/decline']);
  });
});
