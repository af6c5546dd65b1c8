import { act, screen } from '@testing-library/react-native';

import { buildMatch } from '../../test/fixtures';
import { advanceTime, emitFrame, pressButton, renderApp, server } from '../../test/renderApp';
import { showToast } from '../services/toast';

const TOAST_ANIMATION_MS = 500;
const REQUEST = buildMatch({ state: 'pending_start', started_at: null, revision: 0 });

async function acceptRequestAt(path) {
  server.onGet('/matches/match').reply(200, buildMatch());
  server.onGet('/profile/open-matches').reply(200, [REQUEST]);
  await renderApp({ path });
  server.onGet('/profile/open-matches').reply(200, [buildMatch()]);
  await emitFrame('/ws/profile', 'match', buildMatch());
}

async function openScoreboardThroughHome() {
  await pressButton('Back');
  await pressButton('Back to the table');
  await advanceTime(TOAST_ANIMATION_MS);
}

test('an acceptance opens the scoreboard from Home', async () => {
  await acceptRequestAt('');

  expect(screen.getByRole('button', { name: 'Sam Carter, 0 racks' })).toBeOnTheScreen();
});

test('an acceptance offers the scoreboard instead of interrupting a form', async () => {
  await acceptRequestAt('create-group');

  expect(screen.getByText('Priya accepted')).toBeOnTheScreen();
});

test('the offer disappears once the scoreboard is open', async () => {
  await acceptRequestAt('create-group');

  await openScoreboardThroughHome();

  expect(screen.queryByText('Priya accepted')).not.toBeOnTheScreen();
});

test('opening the scoreboard keeps a toast that replaced the offer', async () => {
  await acceptRequestAt('create-group');
  act(() => showToast({ title: 'Join code copied' }));

  await openScoreboardThroughHome();

  expect(screen.getByText('Join code copied')).toBeOnTheScreen();
});
