import { capture, expect, test } from '../support';
import { API_URL } from '../support/environment';
import { getButton } from '../support/locators';
import { createClub, inviteToTournament } from '../support/tournaments';

test('Notifications of every type', async ({ api, openPhone }) => {
  const club = await createClub(5);
  const [sam, mia, priya, jo, tom] = club.players;
  const createMatch = (playerA, playerB, state) =>
    api.createMatch({ group: club.group, playerA, playerB, state });
  await createMatch(jo, mia, 'declined');
  await api.postMatchAction(sam, await createMatch(mia, tom, 'live'), 'void');
  await api.request(mia, 'POST', '/notifications/read-all');
  await createMatch(mia, priya, 'disputed');
  await createMatch(jo, mia, 'awaiting_confirm');
  await inviteToTournament(club, { format: 'r5' });
  await createMatch(tom, mia, 'pending_start');

  const phone = await openPhone(mia, { path: '/notifications' });
  await expect(getButton(phone, 'Mark all read')).toBeVisible();
  await expect(phone.getByText('invited you to')).toBeVisible();
  await capture(phone, 'notifications');
});

test('Notifications when empty, loading and after a failure', async ({ api, openPhone }) => {
  const phone = await openPhone(await api.createPlayer(), { path: '/notifications' });
  await expect(phone.getByText('Nothing yet')).toBeVisible();
  await capture(phone, 'notifications-empty');

  await phone.route(`${API_URL}/notifications`, () => {});
  await phone.reload();
  await expect(phone.getByRole('progressbar').last()).toBeVisible();
  await capture(phone, 'notifications-loading');

  await phone.route(`${API_URL}/notifications`, (route) => route.abort());
  await phone.reload();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await capture(phone, 'notifications-error');
});

test('a push banner', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[0], { path: `/groups/${group.id}/members` });
  await expect(phone.getByText('Priya Shah')).toBeVisible();
  await phone.evaluate(() => globalThis.emitPush('invite'));
  await expect(phone.getByText('invited you to')).toBeInViewport();
  await capture(phone, 'notifications-banner');
});
