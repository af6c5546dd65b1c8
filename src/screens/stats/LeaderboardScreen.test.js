import { fireEvent, screen } from '@testing-library/react-native';

import { PRIYA, SAM } from '../../../test/fixtures';
import { advanceTime, emitFrame, pressControl, renderApp, server } from '../../../test/renderApp';
import { buildLeaderboardRow, buildPlayerStats } from '../../../test/statsFixtures';
import { saveLeaderboardSelection } from '../../hooks/useLeaderboardSelection';
import { usePreferencesStore } from '../../stores/preferencesStore';

const DEFAULT_SELECTION_URL = '/groups/thursday/leaderboard/default-selection';

const getLeaderboardRoute = (format) =>
  server.onGet('/groups/thursday/leaderboard', { params: { format } });
const setLeaderboard = (format, divisions) =>
  getLeaderboardRoute(format).reply(200, { pro: [], amateur: [], ...divisions });
const renderLeaderboard = () => renderApp({ path: 'groups/thursday/leaderboard' });

beforeEach(() => {
  server.onGet(DEFAULT_SELECTION_URL).reply(200, { format: 'r5', division: 'pro' });
  setLeaderboard('r5', {
    pro: [buildLeaderboardRow(PRIYA, { current_streak: 5 })],
    amateur: [buildLeaderboardRow(SAM, { golden_breaks: 1, black_ball_losses: 2 })],
  });
  setLeaderboard('r3', { amateur: [buildLeaderboardRow(SAM)] });
  setLeaderboard('r9', {});
});

test('opens on the table that the server suggests, with its leader', async () => {
  await renderLeaderboard();

  expect(
    screen.getByRole('button', { name: 'Top of the table: Priya Shah, 75%, 5 wins in a row' }),
  ).toBeOnTheScreen();
});

test('a row gives the rank, record and events, and marks the viewer', async () => {
  await renderLeaderboard();

  await pressControl('tab', 'Amateur · 1');

  const name =
    '1st, Sam Carter (you), played 4, won 3, 75%, 1 Golden Break, 0 Rack Whitewashes, ' +
    '2 Black Ball Losses, 0 Losses by Default';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('saves the chosen format and division for the group', async () => {
  await renderLeaderboard();

  await pressControl('tab', 'Amateur · 1');
  await pressControl('tab', 'Race 3');

  expect(usePreferencesStore.getState().leaderboardSelectionByGroupId).toEqual({
    thursday: { format: 'r3', division: 'amateur' },
  });
});

test('opens on the saved table', async () => {
  saveLeaderboardSelection('thursday', { format: 'r3', division: 'amateur' });

  await renderLeaderboard();

  expect(screen.getByRole('tab', { name: 'Race 3' })).toBeSelected();
});

test('changing the format moves to the division that has players', async () => {
  await renderLeaderboard();

  await pressControl('tab', 'Race 3');

  expect(screen.getByRole('tab', { name: 'Amateur · 1' })).toBeSelected();
});

test('an empty Pro division says what it takes to get in', async () => {
  await renderLeaderboard();
  await pressControl('tab', 'Race 3');

  await pressControl('tab', 'Pro · 0');

  expect(screen.getByText(/10 matches in this format and a win rate of 60%/)).toBeOnTheScreen();
});

test('a format without matches shows the empty text', async () => {
  await renderLeaderboard();

  await pressControl('tab', 'Race 9');

  expect(screen.getByText('No confirmed matches in this format yet')).toBeOnTheScreen();
});

test('players who share first place are joint top', async () => {
  setLeaderboard('r5', { pro: [buildLeaderboardRow(PRIYA), buildLeaderboardRow(SAM)] });

  await renderLeaderboard();

  expect(screen.getByText('Level with Sam Carter')).toBeOnTheScreen();
});

test('a stats_changed frame updates the table', async () => {
  await renderLeaderboard();
  setLeaderboard('r5', { pro: [buildLeaderboardRow(PRIYA, { current_streak: 6 })] });

  await emitFrame('/ws/profile', 'stats_changed', { group_id: 'thursday', format: 'r5' });

  expect(await screen.findByText('6 wins in a row')).toBeOnTheScreen();
});

test('a failed refresh keeps the table', async () => {
  await renderLeaderboard();
  getLeaderboardRoute('r5').networkError();

  await emitFrame('/ws/profile', 'stats_changed', { group_id: 'thursday', format: 'r5' });
  await advanceTime(1);

  expect(screen.getByText('5 wins in a row')).toBeOnTheScreen();
});

test('Retry loads the table after a failure', async () => {
  getLeaderboardRoute('r5').networkError();
  await renderLeaderboard();
  setLeaderboard('r5', { pro: [buildLeaderboardRow(PRIYA)] });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('3 wins from 4 matches')).toBeOnTheScreen();
});

test('the table heading opens the ranking rules', async () => {
  await renderLeaderboard();

  fireEvent.press(screen.getByRole('button', { name: 'How ranking works' }));

  expect(screen.getByText('Win percentage comes first')).toBeOnTheScreen();
});

test('a row opens the player’s stats', async () => {
  server.onGet('/groups/thursday/members/priya/stats').reply(200, buildPlayerStats(PRIYA));
  await renderLeaderboard();

  fireEvent.press(screen.getByRole('button', { name: /^1st, Priya Shah/ }));

  expect(await screen.findByText('Level at 1–1 head to head')).toBeOnTheScreen();
});
