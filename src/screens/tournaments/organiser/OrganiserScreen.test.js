import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMatch } from '../../../../test/fixtures';
import {
  buildError,
  getButton,
  pressLastButton,
  renderApp,
  server,
} from '../../../../test/renderApp';
import {
  buildFinishedTournament,
  buildTournament,
  LEO,
  MIA,
} from '../../../../test/tournamentFixtures';
import { setServerReachable } from '../../../stores/networkStore';

async function renderOrganiser(tournament) {
  server.onGet('/tournaments/cup').reply(200, tournament);
  await renderApp({ path: 'tournaments/cup/organiser' });
}

describe('the organiser tools', () => {
  test('list fixtures by what they wait for', async () => {
    await renderOrganiser(buildTournament());

    const headings = screen.getAllByRole('heading', { name: / · 1$/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['Live · 1', 'Ready to start · 1']);
  });

  test('show why a result can no longer be corrected', async () => {
    const message = 'The final has already started.';
    server
      .onPost('/matches/match/reopen')
      .reply(409, buildError('dependent_match_started', message));
    await renderOrganiser(buildFinishedTournament());

    await pressLastButton('Correct: Sam Carter v Priya Shah');
    await pressLastButton('Reopen match');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('fetch the bracket after an action without waiting for a frame', async () => {
    const match = buildMatch({ tournament_id: 'cup', player_a: MIA, player_b: LEO, state: 'void' });
    server.onPost('/matches/match/void').reply(200, match);
    await renderOrganiser(buildFinishedTournament());

    await pressLastButton('Replay: Mia Wong v Leo Park');
    await pressLastButton('Void and replay');

    expect(server.history.get.filter(({ url }) => url === '/tournaments/cup')).toHaveLength(2);
  });

  test('list every fixture again when the search is cleared', async () => {
    await renderOrganiser(buildTournament());
    fireEvent.changeText(screen.getByLabelText('Find a player'), 'Mia');

    await pressLastButton('Clear search');

    expect(getButton('Start: Sam Carter v Priya Shah')).toBeOnTheScreen();
  });

  test('disable a default while offline', async () => {
    await renderOrganiser(buildTournament());

    act(() => setServerReachable(false));

    expect(getButton('No-show: Sam Carter v Priya Shah')).toBeDisabled();
  });

  test('withdraw an entrant after asking', async () => {
    server.onPost('/tournaments/cup/withdrawals').reply(200, buildTournament());
    await renderOrganiser(buildTournament());
    fireEvent.press(screen.getByRole('tab', { name: 'Players' }));

    await pressLastButton('Withdraw Leo Park');
    await pressLastButton('Withdraw');

    expect(JSON.parse(server.history.post[0].data)).toEqual({ profile_id: LEO.id });
  });
});
