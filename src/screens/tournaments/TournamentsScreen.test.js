import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMember, PRIYA } from '../../../test/fixtures';
import { advanceTime, buildError, renderApp, server } from '../../../test/renderApp';
import {
  buildFinishedTournament,
  buildLobby,
  buildNextStep,
  buildTournament,
  MEMBERS,
} from '../../../test/tournamentFixtures';

const KNOCKOUT_OPTION = {
  type: 'knockout',
  name: 'Knockout Cup',
  min_entrant_count: 4,
  max_entrant_count: 16,
  club_max_entrant_count: 64,
};

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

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

    await press('Retry');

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

describe('creation', () => {
  function renderCreation({ members = MEMBERS, ...options } = {}) {
    server.onGet('/groups/thursday/members').reply(200, members);
    server.onGet('/groups/thursday/tournament-options').reply(200, {
      create_blocker: null,
      types: [KNOCKOUT_OPTION],
      group_sizes: [3, 4, 5, 6],
      default_group_size: 4,
      ...options,
    });
    server
      .onGet('/tournaments/preview')
      .reply(200, { match_count: 4, bracket_size: 8, bye_count: 3, group_sizes: [] });
    return renderApp({ path: 'groups/thursday/create-tournament' });
  }

  const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Tournament name'), name);

  async function goToEntrants(options) {
    await renderCreation(options);
    typeName('Winter Cup');
    await press('Continue');
    await press('Continue');
  }

  async function goToReview() {
    await goToEntrants();
    await press('Select all');
    await press('Continue');
    await press('Continue');
  }

  test('refuses a name that is too short', async () => {
    await renderCreation();
    typeName(' A ');

    await press('Continue');

    expect(screen.getByText('Use 3 to 40 characters.')).toBeOnTheScreen();
  });

  test('keeps the name after Back', async () => {
    await goToEntrants();

    await press('Back');
    await press('Back');

    expect(screen.getByLabelText('Tournament name')).toHaveDisplayValue('Winter Cup');
  });

  test('asks before discarding what was typed', async () => {
    await renderCreation();
    typeName('Winter Cup');

    await press('Back');

    expect(screen.getByText('Discard this tournament?')).toBeOnTheScreen();
  });

  test('Discard leaves the screen', async () => {
    await renderCreation();
    typeName('Winter Cup');
    await press('Back');

    await press('Discard');

    expect(screen.queryByLabelText('Tournament name')).toBeNull();
  });

  test('Select all skips a member who may not play the format', async () => {
    const members = MEMBERS.with(1, buildMember(PRIYA, { allowed_formats: ['single'] }));
    await goToEntrants({ members });

    await press('Select all');

    expect(screen.getByText('Not allowed to play Race to 3')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  test.each([
    [{ min_entrant_count: 6 }, 'A Knockout Cup needs at least 6 players. Choose 2 more.'],
    [
      { max_entrant_count: 3 },
      'More than 3 players needs the group’s owner to have Club. Remove 1.',
    ],
  ])('names the limit %j', async (limit, message) => {
    await goToEntrants({ types: [{ ...KNOCKOUT_OPTION, ...limit }] });

    await press('Select all');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('offers the plans to an owner who needs Club for their entrants', async () => {
    await goToEntrants({ types: [{ ...KNOCKOUT_OPTION, max_entrant_count: 3 }] });
    await press('Select all');

    await press('See plans');

    expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
  });

  test('the review states the byes', async () => {
    await goToReview();

    expect(await screen.findByText(/^3 players get a bye/)).toBeOnTheScreen();
  });

  test('sends the entrants in the order that the admin set', async () => {
    server.onPost('/tournaments').reply(201, buildLobby());
    await goToEntrants();
    await press('Select all');
    await press('Continue');
    await press('My order', 'radio');
    await press('Move Mia Wong up');
    await press('Continue');

    await press('Send invitations');

    expect(JSON.parse(server.history.post[0].data)).toMatchObject({
      name: 'Winter Cup',
      seeding: 'manual',
      entrant_ids: ['mia', 'leo', 'priya', 'sam'],
    });
  });

  test('a refusal is shown and keeps the review', async () => {
    const message = 'Every player has to be a member of this group.';
    server.onPost('/tournaments').reply(400, buildError('invalid_input', message));
    await goToReview();

    await press('Send invitations');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Ready to invite?')).toBeOnTheScreen();
  });

  test('a free admin is offered the plans', async () => {
    const blocker = { code: 'subscription_required', message: 'This needs the Player plan.' };

    await renderCreation({ create_blocker: blocker });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });
});
