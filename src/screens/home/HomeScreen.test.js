import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, buildRack, PRIYA, SAM } from '../../../test/fixtures';
import { buildError, emitFrame, renderApp, server } from '../../../test/renderApp';

test('lists a group with the role and the join code', async () => {
  await renderApp();

  expect(screen.getByText('2 members · Admin · K7M4QX')).toBeOnTheScreen();
});

test('offers to create or join a group when there is none', async () => {
  server.onGet('/groups').reply(200, []);

  await renderApp();

  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});

test('Retry loads the groups after a failure', async () => {
  server.onGet('/groups').networkError();
  await renderApp();
  server.onGet('/groups').reply(200, []);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('the hero follows the live score', async () => {
  server.onGet('/profile/open-matches').reply(200, [buildMatch()]);
  await renderApp();

  await emitFrame('/ws/profile', 'match', buildMatch({ racks: [buildRack(1, SAM)] }));

  expect(screen.getByText('You lead Priya 1–0')).toBeOnTheScreen();
});

test('a request appears when its frame arrives', async () => {
  const request = buildMatch({ state: 'pending_start', player_a: PRIYA, player_b: SAM });
  await renderApp();
  server.onGet('/profile/open-matches').reply(200, [request]);

  await emitFrame('/ws/profile', 'match', request);

  expect(await screen.findByText('Priya wants a Race to 3')).toBeOnTheScreen();
});

describe('with five requests', () => {
  const getRequestCards = () => screen.getAllByText('Priya wants a Race to 3');

  beforeEach(async () => {
    const requests = ['a', 'b', 'c', 'd', 'e'].map((id) =>
      buildMatch({ id, state: 'pending_start', player_a: PRIYA, player_b: SAM }),
    );
    server.onGet('/profile/open-matches').reply(200, requests);
    await renderApp();
  });

  test('only two come before the groups', () => {
    expect(getRequestCards()).toHaveLength(2);
  });

  test('Show more lists the rest', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Show 3 more: Needs you' }));

    expect(getRequestCards()).toHaveLength(5);
  });
});

test('a 401 returns to Sign in', async () => {
  server.onGet('/groups').reply(401, buildError('not_authenticated', 'Sign in to continue.'));

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
