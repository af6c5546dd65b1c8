import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { FakeSocket } from '../../../test/FakeSocket';
import { buildGroup, buildMatch, buildRack, PRIYA, SAM } from '../../../test/fixtures';
import {
  advanceTime,
  emitFrame,
  getButton,
  pressButton,
  renderApp,
  server,
} from '../../../test/renderApp';
import { DOUBLE_TAP_WINDOW_MS } from '../../config/timing';
import { useNetworkStore } from '../../stores/networkStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const SOCKET_PATH = '/ws/matches/match';
const ONE_RACK_MATCH = buildMatch({ racks: [buildRack(1, PRIYA)] });
const FINISHED_MATCH = buildMatch({ racks: [1, 2, 3].map((seq) => buildRack(seq, SAM)) });

function renderMatch(match = buildMatch(), options) {
  server.onGet('/matches/match').reply(200, match);
  return renderApp({ path: 'matches/match', ...options });
}

const emitMatch = (match) => emitFrame(SOCKET_PATH, 'match', match);
const goOffline = () => act(() => useNetworkStore.setState({ isConnected: false }));

describe('the scoreboard', () => {
  test('keeps the screen awake', async () => {
    await renderMatch();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test.each([
    ['Won rack', 'normal'],
    ['Golden Break', 'golden_break'],
    ['Rack Whitewash', 'whitewash'],
    ['Opponent Black Ball Loss', 'black_ball_loss'],
  ])('%s sends a %s rack for the tapped half', async (label, kind) => {
    server.onPost('/matches/match/racks').reply(200, ONE_RACK_MATCH);
    await renderMatch();

    await pressButton('Priya Shah, 0 racks');
    await pressButton(label);

    expect(JSON.parse(server.history.post.at(-1).data)).toMatchObject({
      winner_id: PRIYA.id,
      kind,
      seq: 1,
    });
  });

  test('announces a new score to screen readers', async () => {
    await renderMatch();

    await emitMatch(ONE_RACK_MATCH);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sam 0, Priya 1');
  });

  test('vibrates for a new score', async () => {
    await renderMatch();

    await emitMatch(ONE_RACK_MATCH);

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('flashes a special event from the other phone', async () => {
    await renderMatch();

    await emitMatch(buildMatch({ racks: [buildRack(1, PRIYA, { kind: 'golden_break' })] }));

    expect(screen.getByText('Golden Break', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('says who undid which rack', async () => {
    await renderMatch(ONE_RACK_MATCH);
    const last_undone_rack = buildRack(1, PRIYA, { undone_by: PRIYA.id });

    await emitMatch(buildMatch({ last_undone_rack, revision: 3 }));

    expect(screen.getByText('Priya undid rack 1')).toBeOnTheScreen();
  });

  test('is read-only for a spectator', async () => {
    server.onGet('/groups').reply(200, [buildGroup({ role: 'member' })]);

    await renderMatch(buildMatch(), { profileId: 'mia' });

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
    ]);
  });

  test('disables Loss by Default while offline', async () => {
    await renderMatch();

    goOffline();

    expect(getButton('Loss by Default')).toBeDisabled();
  });
});

describe('Undo last rack', () => {
  test('names the last rack', async () => {
    await renderMatch(ONE_RACK_MATCH);
    await advanceTime(DOUBLE_TAP_WINDOW_MS);

    await pressButton('Undo last rack');

    expect(server.history.delete[0].params).toEqual({ client_id: 'client-1' });
  });

  test('ignores the second tap of a double tap on Won rack', async () => {
    server.onPost('/matches/match/racks').reply(200, ONE_RACK_MATCH);
    await renderMatch();
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
    await pressButton('Priya Shah, 0 racks');
    await pressButton('Won rack');

    await pressButton('Undo last rack');

    expect(getButton('Priya Shah, 1 rack')).toBeOnTheScreen();
    expect(server.history.delete).toEqual([]);
  });
});

describe('a match that has not started', () => {
  const PENDING = { state: 'pending_start', started_at: null, expires_at: '2026-01-02T19:00:00Z' };

  test('disables Loss by Default while offline', async () => {
    await renderMatch(buildMatch({ ...PENDING, tournament_fixture_id: 'fixture' }));

    goOffline();

    expect(getButton('Loss by Default')).toBeDisabled();
  });

  test('disables Decline while Accept is pending', async () => {
    server.onPost('/matches/match/accept').reply(() => new Promise(() => {}));
    await renderMatch(buildMatch({ ...PENDING, player_a: PRIYA, player_b: SAM }));

    await pressButton('Accept');

    expect(getButton('Decline')).toBeDisabled();
  });
});

test('a withdrawn request to abandon does not leave its dialog open for the next one', async () => {
  const abandonRequest = { ...ONE_RACK_MATCH, abandon_requested_by_id: PRIYA.id };
  await renderMatch(abandonRequest);
  await pressButton('Agree to abandon');

  await emitMatch({ ...ONE_RACK_MATCH, revision: 3 });
  await emitMatch({ ...abandonRequest, revision: 4 });

  expect(screen.queryByText('Abandon this match?')).toBeNull();
});

describe('the rack sheet', () => {
  test('closes and says so when the other phone records the rack', async () => {
    await renderMatch();
    await pressButton('Sam Carter, 0 racks');

    await emitMatch(ONE_RACK_MATCH);

    expect(screen.queryByText('Won rack')).toBeNull();
    expect(screen.getByText('Priya just recorded rack 1 for Priya')).toBeOnTheScreen();
  });

  test('asks first just after a rack from the other phone', async () => {
    await renderMatch();
    await emitMatch(ONE_RACK_MATCH);

    await pressButton('Sam Carter, 0 racks');

    expect(screen.getByText('Is this a different rack?')).toBeOnTheScreen();
  });

  test('stops asking after 20 seconds', async () => {
    await renderMatch();
    await emitMatch(ONE_RACK_MATCH);
    await advanceTime(20_000);

    await pressButton('Sam Carter, 0 racks');

    expect(getButton('Won rack')).toBeOnTheScreen();
  });
});

describe('synchronisation', () => {
  test('polls while the socket is down', async () => {
    await renderMatch();
    server.onGet('/matches/match').reply(200, ONE_RACK_MATCH);

    await advanceTime(2000);

    expect(getButton('Priya Shah, 1 rack')).toBeOnTheScreen();
  });

  test('does not poll while the socket is open', async () => {
    await renderMatch();
    act(() => FakeSocket.findByPath(SOCKET_PATH).emitOpen());
    server.resetHistory();

    await advanceTime(5000);

    expect(server.history.get).toEqual([]);
  });

  test('keeps the error of a match that never loaded during the next poll', async () => {
    server.onGet('/matches/match').networkError();
    await renderApp({ path: 'matches/match' });
    server.onGet('/matches/match').reply(() => new Promise(() => {}));

    await advanceTime(2500);

    expect(getButton('Retry')).toBeOnTheScreen();
  });

  test('refetches when a heartbeat reports a later revision', async () => {
    await renderMatch();
    server.onGet('/matches/match').reply(200, ONE_RACK_MATCH);

    await emitFrame(SOCKET_PATH, 'pong', { revision: ONE_RACK_MATCH.revision });

    expect(getButton('Priya Shah, 1 rack')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('Confirm carries the score revision on screen', async () => {
    server.onPost('/matches/match/confirm').reply(200, FINISHED_MATCH);
    await renderMatch(FINISHED_MATCH);

    await pressButton('Confirm');

    expect(JSON.parse(server.history.post.at(-1).data)).toEqual({ score_revision: 3 });
  });

  test.each(['Confirm', 'Dispute'])('%s is disabled while offline', async (label) => {
    await renderMatch(FINISHED_MATCH);

    goOffline();

    expect(getButton(label)).toBeDisabled();
  });

  test('Confirm is disabled while the deciding rack is queued', async () => {
    server.onPost('/matches/match/racks').reply(503);
    await renderMatch(buildMatch({ racks: FINISHED_MATCH.racks.slice(0, 2) }));

    await pressButton('Sam Carter, 2 racks');
    await pressButton('Won rack');

    expect(getButton('Confirm')).toBeDisabled();
  });

  test('a double tap on Confirm does not confirm for both players', async () => {
    const fixtureMatch = { ...FINISHED_MATCH, tournament_fixture_id: 'fixture' };
    server
      .onPost('/matches/match/confirm')
      .reply(200, { ...fixtureMatch, confirmed_a: true, revision: 5 });
    await renderMatch(fixtureMatch);

    await pressButton('Confirm');

    expect(getButton('Confirm for both players')).toBeDisabled();
  });

  test.each([
    ['a player', SAM.id, 1],
    ['a spectator', 'mia', 0],
  ])('the summary offers %s a rematch only if they played', async (_, profileId, expectedCount) => {
    await renderMatch({ ...FINISHED_MATCH, state: 'confirmed' }, { profileId });

    expect(screen.queryAllByRole('button', { name: 'Rematch' })).toHaveLength(expectedCount);
  });

  test('an admin who played leaves a dispute to an uninvolved admin', async () => {
    server.onGet('/groups').reply(200, [buildGroup({ admin_ids: [SAM.id, 'mia'] })]);

    await renderMatch({ ...FINISHED_MATCH, state: 'disputed', disputed_by_id: PRIYA.id });

    expect(screen.getByText('Another admin will reopen or void it.')).toBeOnTheScreen();
  });
});
