import { screen } from '@testing-library/react-native';

import { buildMatch, buildMember, PRIYA, SAM } from '../../../test/fixtures';
import { advanceTime, pressButton, renderApp, server } from '../../../test/renderApp';

const PATH = 'groups/thursday/new-match';

beforeEach(() => {
  server.onGet('/groups/thursday/members').reply(200, [buildMember(SAM), buildMember(PRIYA)]);
});

test('Back returns from the formats to the opponents', async () => {
  await renderApp({ path: PATH });
  await pressButton('Priya Shah');

  await pressButton('Back');

  expect(screen.getByText('Who are you playing?')).toBeOnTheScreen();
});

test('Back leaves a screen that opened with its opponent', async () => {
  await renderApp({ path: `${PATH}?opponentId=${PRIYA.id}` });

  await pressButton('Back');

  expect(screen.getByText('Your groups')).toBeOnTheScreen();
});

test('a sent request opens the waiting screen', async () => {
  const request = buildMatch({
    state: 'pending_start',
    started_at: null,
    expires_at: '2026-01-02T19:00:00Z',
  });
  server.onPost('/matches').reply(201, request);
  server.onGet('/matches/match').reply(200, request);
  await renderApp({ path: PATH });
  await pressButton('Priya Shah');

  await pressButton('Send request');
  await advanceTime(1);

  expect(screen.getByText('Waiting for Priya')).toBeOnTheScreen();
});
