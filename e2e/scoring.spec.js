import { expect, goOffline, goOnline, test } from './support';
import { getButton } from './support/locators';
import { createMatchInGroup } from './support/matches';
import { expectRackCount, scoreRack } from './support/scoreboard';

const listWinnerIds = (match) => match.racks.map((rack) => rack.winner_id);

test('a request goes from New match to a confirmed result on two phones', async ({
  api,
  openPhone,
}) => {
  const { group, players } = await api.createGroupWithPlayers();
  const [sam, priya] = players;
  const samPhone = await openPhone(sam, { path: `/groups/${group.id}` });
  const priyaPhone = await openPhone(priya);

  await getButton(samPhone, 'New match').tap();
  await getButton(samPhone, 'Priya Shah').tap();
  await getButton(samPhone, 'Send request').tap();
  await getButton(priyaPhone, 'Accept').tap();
  await scoreRack(samPhone, sam);
  await expectRackCount(priyaPhone, sam, 1);
  await scoreRack(priyaPhone, priya, 'Rack Whitewash');
  await expectRackCount(samPhone, priya, 1);
  await scoreRack(samPhone, sam);
  await scoreRack(samPhone, sam);
  await getButton(samPhone, 'Confirm').tap();
  await getButton(priyaPhone, 'Confirm').tap();

  for (const phone of [samPhone, priyaPhone]) {
    await expect(phone.getByRole('heading', { name: 'Match summary' })).toBeVisible();
    await expect(phone.getByText('Sam wins')).toBeVisible();
  }
});

test('acceptance check 3: a won rack shows on the other phone within 2 seconds', async ({
  openPhone,
}) => {
  const { sam, priya, path } = await createMatchInGroup();
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });
  await expectRackCount(priyaPhone, sam, 0);

  await scoreRack(samPhone, sam);

  await expectRackCount(priyaPhone, sam, 1, { timeout: 2000 });
  await expectRackCount(priyaPhone, priya, 0);
});

test('acceptance check 5: undo returns a finished match to live and clears the confirmations', async ({
  api,
  openPhone,
}) => {
  const { sam, priya, match, path } = await createMatchInGroup(({ priya }) => ({
    state: 'awaiting_confirm',
    racks: [priya],
  }));
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });
  await getButton(samPhone, 'Confirm').tap();
  await expect(priyaPhone.getByText('Confirmed', { exact: true })).toBeVisible();

  await getButton(priyaPhone, 'Undo last rack').tap();

  await expectRackCount(samPhone, sam, 2);
  await expectRackCount(samPhone, priya, 1);
  expect(await api.getMatch(sam, match)).toMatchObject({
    state: 'live',
    confirmed_a: false,
    confirmed_b: false,
  });
});

test('acceptance check 12: racks tapped offline sync in order, with no duplicates', async ({
  api,
  openPhone,
}) => {
  const { sam, priya, match, path } = await createMatchInGroup();
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });
  await expectRackCount(samPhone, sam, 0);
  await goOffline(samPhone);

  await scoreRack(samPhone, priya);
  await scoreRack(samPhone, sam);
  await expect(samPhone.getByRole('alert').getByText('Offline – scoring paused')).toBeVisible();
  await expect(samPhone.getByText('2 racks saved on this phone')).toBeVisible();
  await goOnline(samPhone);

  await expectRackCount(priyaPhone, sam, 1);
  await expect(getButton(samPhone, 'Loss by Default')).toBeEnabled();
  expect(listWinnerIds(await api.getMatch(sam, match))).toEqual([priya.id, sam.id]);
});

test('a cold start without a connection opens the live match with its queued rack', async ({
  openPhone,
}) => {
  const { sam } = await createMatchInGroup();
  const phone = await openPhone(sam);
  await getButton(phone, 'Back to the table').tap();
  await expect
    .poll(() => phone.evaluate(() => localStorage.getItem('chalkup.queries')))
    .toContain('player_a');
  await goOffline(phone);
  await scoreRack(phone, sam);

  await phone.goto('/');

  await expect(phone.getByText('You lead Priya 1–0')).toBeVisible();
});

test('a rack that conflicts after reconnecting can be added as the next one', async ({
  api,
  openPhone,
}) => {
  const { sam, priya, match, path } = await createMatchInGroup();
  const phone = await openPhone(sam, { path });
  await expectRackCount(phone, sam, 0);
  await goOffline(phone);
  await scoreRack(phone, sam);
  await api.addRack(priya, match);
  await goOnline(phone);

  await phone.getByRole('checkbox', { name: 'Rack 1 to Sam' }).tap();
  await getButton(phone, 'Add 1 rack').tap();

  await expect
    .poll(async () => listWinnerIds(await api.getMatch(sam, match)))
    .toEqual([priya.id, sam.id]);
});

test('the scoreboard follows the match by polling while its socket is down', async ({
  api,
  openPhone,
}) => {
  const { sam, priya, match, path } = await createMatchInGroup();
  const phone = await openPhone(sam);
  await phone.routeWebSocket(/\/ws\//, (socket) => socket.close());
  await phone.goto(path);
  await expectRackCount(phone, priya, 0);

  await api.addRack(priya, match);

  await expectRackCount(phone, priya, 1);
});

test('an admin reopens a disputed match, and the players return to the scoreboard', async ({
  openPhone,
}) => {
  const { mia, sam, path } = await createMatchInGroup(() => ({ state: 'disputed' }));
  const samPhone = await openPhone(sam, { path });
  const miaPhone = await openPhone(mia);

  await getButton(miaPhone, 'Review dispute').tap();
  await getButton(miaPhone, 'Reopen').tap();
  await getButton(miaPhone, 'Reopen match').tap();

  await expectRackCount(samPhone, sam, 2);
  await expect(samPhone.getByText('Mia Wong reopened this match')).toBeVisible();
});

test('a rematch takes one tap on each phone', async ({ openPhone }) => {
  const { sam, priya, path } = await createMatchInGroup(() => ({ state: 'confirmed' }));
  const samPhone = await openPhone(sam, { path });
  const priyaPhone = await openPhone(priya, { path });

  await getButton(priyaPhone, 'Rematch').tap();
  await getButton(samPhone, 'Accept').tap();

  await expectRackCount(samPhone, sam, 0);
  await expectRackCount(priyaPhone, sam, 0);
});
