import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, PRIYA } from '../../../../test/fixtures';
import {
  buildError,
  pressButton,
  pressControl,
  renderApp,
  server,
} from '../../../../test/renderApp';
import { buildLobby, MEMBERS } from '../../../../test/tournamentFixtures';

const KNOCKOUT_OPTION = {
  type: 'knockout',
  name: 'Knockout Cup',
  min_entrant_count: 4,
  max_entrant_count: 16,
  club_max_entrant_count: 64,
};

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
    await pressButton('Continue');
    await pressButton('Continue');
  }

  async function goToReview() {
    await goToEntrants();
    await pressButton('Select all');
    await pressButton('Continue');
    await pressButton('Continue');
  }

  test('refuses a name that is too short', async () => {
    await renderCreation();
    typeName(' A ');

    await pressButton('Continue');

    expect(screen.getByText('Use 3 to 40 characters.')).toBeOnTheScreen();
  });

  test('keeps the name after Back', async () => {
    await goToEntrants();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Tournament name')).toHaveDisplayValue('Winter Cup');
  });

  test('asks before discarding what was typed', async () => {
    await renderCreation();
    typeName('Winter Cup');

    await pressButton('Back');

    expect(screen.getByText('Discard this tournament?')).toBeOnTheScreen();
  });

  test('Discard leaves the screen', async () => {
    await renderCreation();
    typeName('Winter Cup');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByLabelText('Tournament name')).toBeNull();
  });

  test('Select all skips a member who may not play the format', async () => {
    const members = MEMBERS.with(1, buildMember(PRIYA, { allowed_formats: ['single'] }));
    await goToEntrants({ members });

    await pressButton('Select all');

    expect(screen.getByText('Can’t play Race to 3')).toBeOnTheScreen();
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

    await pressButton('Select all');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('offers the plans to an owner who needs Club for their entrants', async () => {
    await goToEntrants({ types: [{ ...KNOCKOUT_OPTION, max_entrant_count: 3 }] });
    await pressButton('Select all');

    await pressButton('See plans');

    expect(screen.getByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
  });

  test('the review states the byes', async () => {
    await goToReview();

    expect(await screen.findByText(/^3 players get a bye/)).toBeOnTheScreen();
  });

  test('sends the entrants in the order that the admin set', async () => {
    server.onPost('/tournaments').reply(201, buildLobby());
    await goToEntrants();
    await pressButton('Select all');
    await pressButton('Continue');
    await pressControl('radio', 'My order');
    await pressButton('Move Mia Wong up');
    await pressButton('Continue');

    await pressButton('Send invitations');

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

    await pressButton('Send invitations');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Ready to invite?')).toBeOnTheScreen();
  });

  test('a free admin is offered the plans', async () => {
    const blocker = { code: 'subscription_required', message: 'This needs the Player plan.' };

    await renderCreation({ create_blocker: blocker });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });
});
