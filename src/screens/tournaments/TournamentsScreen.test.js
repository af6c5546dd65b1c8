import { screen } from '@testing-library/react-native';

import { buildGroup } from '../../../test/fixtures';
import { pressButton, renderApp, server } from '../../../test/renderApp';
import {
  buildFinishedTournament,
  buildLobby,
  buildNextStep,
  buildTournament,
} from '../../../test/tournamentFixtures';

test('a group’s Matches tab shows only that group’s invitations', async () => {
  const invitation = buildLobby({ next_step: buildNextStep('invited') });
  const otherInvitation = { ...invitation, id: 'other-cup', group_id: 'other-group' };
  server.onGet('/profile/tournament-prompts').reply(200, [invitation, otherInvitation]);

  await renderApp({ path: 'groups/thursday' });

  expect(screen.getAllByRole('button', { name: /^You’re invited/ })).toHaveLength(1);
});

describe('the list', () => {
  function renderList(tournaments) {
    server.onGet('/groups/thursday/tournaments').reply(({ params }) => {
      const results = tournaments.filter((item) => !item.ended_at === params.is_active);
      return [200, { results, next: null }];
    });
    return renderApp({ path: 'groups/thursday/tournaments' });
  }

  test('shows a running tournament’s progress', async () => {
    await renderList([buildTournament()]);

    expect(screen.getByText('0 of 3 played · You’re in')).toBeOnTheScreen();
  });

  test('names a finished tournament’s champion', async () => {
    await renderList([buildFinishedTournament()]);

    expect(screen.getByRole('button', { name: /Won by Mia Wong/ })).toBeOnTheScreen();
  });

  test('loads both its sections with one Retry', async () => {
    server.onGet('/groups/thursday/tournaments').reply(400);
    await renderApp({ path: 'groups/thursday/tournaments' });
    server.onGet('/groups/thursday/tournaments').reply(200, { results: [], next: null });

    await pressButton('Retry');

    expect(await screen.findByText('No tournaments yet')).toBeOnTheScreen();
  });

  test('offers Create to admins only', async () => {
    server.onGet('/groups').reply(200, [buildGroup({ role: 'member' })]);

    await renderList([]);

    expect(screen.getByText('No tournaments yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Create/ })).toBeNull();
  });
});

test('Home shows the next fixture', async () => {
  server.onGet('/profile/tournament-prompts').reply(200, [buildTournament()]);

  await renderApp();

  expect(screen.getByText('You’re up against Priya Shah')).toBeOnTheScreen();
});
