import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMatch, buildNotification } from '../../../test/fixtures';
import { advanceTime, emitFrame, renderApp, server } from '../../../test/renderApp';

function replyWithNotifications(results) {
  server.onGet('/notifications').reply(200, { results, next: null });
}

function renderNotifications(results) {
  replyWithNotifications(results);
  return renderApp({ path: 'notifications' });
}

test('says what will appear when there is nothing', async () => {
  await renderNotifications([]);

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  server.onGet('/notifications').networkError();
  await renderApp({ path: 'notifications' });
  replyWithNotifications([buildNotification()]);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Priya wants a Race to 3')).toBeOnTheScreen();
});

test('an outcome replaces the buttons when the match changes', async () => {
  await renderNotifications([buildNotification()]);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  replyWithNotifications([buildNotification({ outcome: 'expired' })]);

  await emitFrame('/ws/profile', 'match', buildMatch({ state: 'declined' }));

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('opening a row marks its subject read', async () => {
  server.onGet('/groups').reply(200, [buildGroup({ unread_count: 1 })]);
  await renderNotifications([buildNotification()]);

  fireEvent.press(screen.getByRole('button', { name: /^Unread, Priya wants/ }));
  await advanceTime(1);

  expect(server.history.post).toMatchObject([
    { url: '/notifications/read', data: '{"ref_id":"match"}' },
  ]);
});

test('Mark all read is not offered when nothing is unread', async () => {
  await renderNotifications([buildNotification({ read: true })]);

  expect(screen.queryByRole('button', { name: 'Mark all read' })).toBeNull();
});
