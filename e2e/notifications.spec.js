import { expect, test } from './support';
import { getButton } from './support/locators';
import { createMatchInGroup } from './support/matches';
import { createClub, inviteToTournament } from './support/tournaments';

const createRequest = () => createMatchInGroup(() => ({ state: 'pending_start' }));

test('Home counts a new notification on the bell and on its group', async ({ api, openPhone }) => {
  const { group, players } = await api.createGroupWithPlayers();
  const phone = await openPhone(players[1]);
  await expect(phone.getByText('Your groups')).toBeVisible();

  await api.createMatch({
    group,
    playerA: players[0],
    playerB: players[1],
    state: 'pending_start',
  });

  await expect(getButton(phone, 'Notifications, 1 unread')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Thursday Pool.*1 unread/ })).toBeVisible();
});

test('accepting a request in its row opens the scoreboard', async ({ openPhone }) => {
  const { priya } = await createRequest();
  const phone = await openPhone(priya, { path: '/notifications' });

  await getButton(phone, 'Accept').tap();

  await expect(getButton(phone, 'Undo last rack')).toBeVisible();
});

test('an invitation that is answered in its row shows the outcome', async ({ openPhone }) => {
  const club = await createClub(4);
  await inviteToTournament(club);
  const phone = await openPhone(club.players[1], { path: '/notifications' });

  await getButton(phone, 'Accept').tap();

  await expect(
    phone.getByRole('button', { name: /^Sam Carter invited you to Winter Cup, Accepted/ }),
  ).toBeVisible();
});

test('Mark all read clears the count on the profile’s other phone', async ({ openPhone }) => {
  const { priya } = await createRequest();
  const firstPhone = await openPhone(priya, { path: '/notifications' });
  const secondPhone = await openPhone(priya);
  await expect(getButton(secondPhone, 'Notifications, 1 unread')).toBeVisible();

  await getButton(firstPhone, 'Mark all read').tap();

  await expect(getButton(secondPhone, 'Notifications')).toBeVisible();
});

test('an admin’s banner opens the disputed match, which reads it', async ({ api, openPhone }) => {
  const { mia, priya, match } = await createMatchInGroup(() => ({ state: 'awaiting_confirm' }));
  // A tap can miss a banner that is sliding in.
  const phone = await openPhone(mia, { path: 'about:blank', reducedMotion: 'reduce' });
  const subscription = phone
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await phone.goto('/settings');
  await subscription;

  await api.postMatchAction(priya, match, 'dispute');
  await phone.getByText('Priya disputed the result with Sam').tap();

  await expect(phone).toHaveURL(`/matches/${match.id}`);
  await expect.poll(async () => (await api.findGroup(mia, 'Thursday Pool')).unread_count).toBe(0);
});

test('the fake push emits each type on demand', async ({ api, openPhone }) => {
  const titleByType = {
    invite: 'Tom Reid invited you to Winter Cup',
    match_request: 'Tom wants a Race to 5',
    confirm: 'You lost to Tom 3–5',
    dispute: 'Tom disputed your result',
  };
  const phone = await openPhone(await api.createPlayer(), { path: '/settings' });
  await expect(phone.getByText('Display name')).toBeVisible();

  for (const [type, title] of Object.entries(titleByType)) {
    await phone.evaluate((notificationType) => globalThis.emitPush(notificationType), type);
    await expect(phone.getByText(title)).toBeVisible();
  }
});
