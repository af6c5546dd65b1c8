import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMatch, buildNotification } from '../../test/fixtures';
import { advanceTime, emitFrame, renderApp, server } from '../../test/renderApp';
import { endSession } from '../stores/authStore';

const TITLE = 'Priya wants a Race to 3';

async function deliverNotification(notification = buildNotification()) {
  server.onGet(`/notifications/${notification.id}`).reply(200, notification);
  await emitFrame('/ws/profile', 'notification', { id: notification.id });
  await advanceTime(1);
}

beforeEach(() => {
  server.onGet('/matches/match').reply(200, buildMatch());
});

test('the bell adds up the unread counts of all groups, live', async () => {
  await renderApp();
  const groups = [buildGroup({ unread_count: 2 }), buildGroup({ id: 'club', unread_count: 1 })];
  server.onGet('/groups').reply(200, groups);

  await deliverNotification();

  expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test('a banner opens its subject', async () => {
  await renderApp({ path: 'settings' });
  await deliverNotification();

  fireEvent.press(screen.getByText(TITLE));

  expect(await screen.findByRole('button', { name: 'Undo last rack' })).toBeOnTheScreen();
});

test.each(['matches/match', 'notifications', 'groups/thursday', ''])(
  'no banner covers "/%s", which shows the subject',
  async (path) => {
    await renderApp({ path });

    await deliverNotification();

    expect(screen.queryByText(TITLE)).toBeNull();
  },
);

test('a banner about another match shows on the scoreboard', async () => {
  await renderApp({ path: 'matches/match' });

  await deliverNotification(buildNotification({ ref_id: 'other-match' }));

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a notification about the open match is marked read on arrival', async () => {
  await renderApp({ path: 'matches/match' });
  server.onGet('/groups').reply(200, [buildGroup({ unread_count: 1 })]);

  await deliverNotification();

  expect(server.history.post).toMatchObject([{ url: '/notifications/read' }]);
});

test('a message that loads after signing out shows no banner', async () => {
  let finishRequest;
  await renderApp({ path: 'settings' });
  server
    .onGet('/notifications/late')
    .reply(() => new Promise((resolve) => (finishRequest = resolve)));
  await emitFrame('/ws/profile', 'notification', { id: 'late' });

  act(endSession);
  finishRequest([200, buildNotification()]);
  await advanceTime(1);

  expect(screen.queryByText(TITLE)).toBeNull();
});
