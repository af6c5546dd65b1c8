import { screen } from '@testing-library/react-native';

import { buildMatch } from '../../test/fixtures';
import { emitFrame, renderApp, server } from '../../test/renderApp';

const REQUEST = buildMatch({ state: 'pending_start', started_at: null, revision: 0 });

async function acceptRequestAt(path) {
  server.onGet('/matches/match').reply(200, buildMatch());
  server.onGet('/profile/open-matches').reply(200, [REQUEST]);
  await renderApp({ path });
  await emitFrame('/ws/profile', 'match', buildMatch());
}

test('an acceptance opens the scoreboard from Home', async () => {
  await acceptRequestAt('');

  expect(screen.getByRole('button', { name: 'Sam Carter, 0 racks' })).toBeOnTheScreen();
});

test('an acceptance offers the scoreboard instead of interrupting a form', async () => {
  await acceptRequestAt('create-group');

  expect(screen.getByText('Priya accepted')).toBeOnTheScreen();
});
