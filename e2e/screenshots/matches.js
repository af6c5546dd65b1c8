import { capture, captureText, expect, goOffline, goOnline, test } from '../support';
import { getButton } from '../support/locators';
import { createMatchInGroup } from '../support/matches';
import { expectRackCount, getScoreHalf, scoreRack } from '../support/scoreboard';
import { tapWhenSettled } from '../support/sheets';

const getRaceToFive = ({ sam, priya }) => ({
  format: 'r5',
  racks: [
    sam,
    priya,
    { winner: sam, kind: 'golden_break' },
    { winner: priya, kind: 'whitewash' },
    sam,
  ],
});

test('New match and the request', async ({ api, openPhone }) => {
  const names = ['Sam Carter', 'Priya Shah', 'Mia Wong', 'Tom Reid', 'Jo Evans'];
  const { group, players } = await api.createGroupWithPlayers(names);
  const [sam, priya] = players;
  await api.request(sam, 'PATCH', `/groups/${group.id}/members/${priya.id}`, {
    allowed_formats: ['r3', 'r5', 'r7', 'single'],
  });
  const phone = await openPhone(sam, { path: `/groups/${group.id}/new-match` });
  await captureText(phone, 'Priya Shah', 'new-match-opponent');
  await getButton(phone, 'Priya Shah').tap();
  await captureText(phone, 'Send request', 'new-match-format');
  await getButton(phone, 'Send request').tap();
  await captureText(phone, 'Waiting for Priya', 'request-waiting');

  const priyaPhone = await openPhone(priya, { path: new URL(phone.url()).pathname });
  await captureText(priyaPhone, 'Sam wants a match', 'request-incoming');
  await getButton(priyaPhone, 'Decline').tap();
  await captureText(phone, 'Request declined', 'request-declined');
});

test('the scoreboard', async ({ openPhone }) => {
  const { sam, mia, path } = await createMatchInGroup(getRaceToFive);
  await captureText(await openPhone(mia, { path }), 'You’re watching', 'scoreboard-spectator');

  const phone = await openPhone(sam, { path });
  await captureText(phone, 'Rack 6', 'scoreboard');
  await getScoreHalf(phone, sam).tap();
  await captureText(phone, 'Is this a different rack?', 'rack-sheet-recent-rack');
  await tapWhenSettled(getButton(phone, 'Yes, add another rack'));
  await captureText(phone, 'Won rack', 'rack-sheet');
  await goOffline(phone);
  await tapWhenSettled(getButton(phone, 'Won rack'));
  await expect(getButton(phone, 'Won rack')).toBeHidden();
  await captureText(phone, '1 rack saved', 'scoreboard-offline');
  await goOnline(phone);

  await getButton(phone, 'Loss by Default').tap();
  await phone.getByRole('radio', { name: 'Priya loses' }).tap();
  await capture(phone, 'default-dialog');
  await getButton(phone, 'End match').tap();
  await expect(phone.getByText('Match to Sam')).toBeVisible();
  await expect(phone.getByText('Match to Sam')).toBeHidden();
  await capture(phone, 'confirm-result-default');
});

test('the scoreboard with long names in a Race to 9', async ({ api, openPhone }) => {
  const names = ['Maximiliana Featherstone', 'Wolfeschlegelsteinhausen'];
  const { group, players } = await api.createGroupWithPlayers(names);
  const [playerA, playerB] = players;
  const racks = [...Array(8).fill(playerA), { winner: playerB, kind: 'black_ball_loss' }];
  const match = await api.createMatch({ group, playerA, playerB, format: 'r9', racks });
  const phone = await openPhone(playerB, { path: `/matches/${match.id}` });
  await captureText(phone, 'Rack 10', 'scoreboard-long-names');
  await api.addRack(playerA, match);
  await captureText(phone, 'Confirm result', 'confirm-result-long-names');
});

for (const kind of ['golden_break', 'whitewash', 'black_ball_loss']) {
  test(`the ${kind} flash`, async ({ api, openPhone }) => {
    const { sam, priya, match, path } = await createMatchInGroup();
    const phone = await openPhone(sam, { path, reducedMotion: 'reduce' });
    await expectRackCount(phone, sam, 0);
    // Holds the flash on screen by dropping the timer that ends it.
    await phone.evaluate(() => {
      const { setTimeout } = window;
      window.setTimeout = (handler, delay) => (delay === 1500 ? 0 : setTimeout(handler, delay));
    });
    await api.addRack(priya, match, kind);
    await captureText(phone, 'Rack to Priya', `flash-${kind.replaceAll('_', '-')}`);
  });
}

test('merged and conflicting racks', async ({ api, openPhone }) => {
  const { sam, priya, match, path } = await createMatchInGroup(({ sam }) => ({
    format: 'r5',
    racks: [sam],
  }));
  const phone = await openPhone(sam, { path });
  await expectRackCount(phone, sam, 1);
  await goOffline(phone);
  for (const winner of [priya, sam, sam]) await scoreRack(phone, winner);
  await api.addRack(priya, match);
  await api.addRack(priya, match, 'whitewash');
  await goOnline(phone);

  await phone.getByRole('checkbox', { name: 'Rack 4 to Sam' }).tap();
  await capture(phone, 'rack-conflict');
  await getButton(phone, 'Add 1 rack').tap();
  await captureText(phone, 'Add as another rack', 'scoreboard-merged-rack');
});

test('abandoning', async ({ api, openPhone }) => {
  const { sam, priya, match, path } = await createMatchInGroup(getRaceToFive);
  const phone = await openPhone(sam, { path });
  await api.postMatchAction(priya, match, 'abandon');
  await captureText(phone, 'Priya wants to abandon', 'scoreboard-abandon-request');
  await getButton(phone, 'Match options').tap();
  await captureText(phone, 'End it with no winner', 'match-options');
  await tapWhenSettled(getButton(phone, 'Abandon match'));
  await expect(phone.getByText('End it with no winner')).toBeHidden();
  await captureText(phone, 'Abandon this match?', 'abandon-dialog');
  await getButton(phone, 'Abandon match').tap();
  await captureText(phone, 'Match abandoned', 'match-void');
});

test('confirming', async ({ api, openPhone }) => {
  const { sam, priya, match, path } = await createMatchInGroup(getRaceToFive);
  await api.addRack(sam, match);
  await api.addRack(sam, match, 'black_ball_loss');
  await api.postMatchAction(priya, match, 'confirm');
  await captureText(await openPhone(priya, { path }), 'Waiting for Sam', 'confirm-result-waiting');

  const phone = await openPhone(sam, { path });
  await captureText(phone, 'Your turn', 'confirm-result');
  await goOffline(phone);
  await captureText(phone, 'Offline – scoring paused', 'confirm-result-offline');
  await goOnline(phone);
  await getButton(phone, 'Confirm').tap();
  await captureText(phone, 'Rematch', 'match-summary');
});

test('disputing', async ({ openPhone }) => {
  const { mia, priya, path } = await createMatchInGroup(() => ({ state: 'awaiting_confirm' }));
  const phone = await openPhone(priya, { path });
  await getButton(phone, 'Dispute').tap();
  await phone.getByRole('textbox').fill('Rack 2 was mine. Sam potted the white on the black.');
  await capture(phone, 'dispute-dialog');
  await getButton(phone, 'Send dispute').tap();
  await captureText(phone, 'Disputed result', 'disputed');

  const adminPhone = await openPhone(mia, { path });
  await captureText(adminPhone, 'As an admin', 'disputed-admin');
  await getButton(adminPhone, 'Void').tap();
  await captureText(adminPhone, 'Void this match?', 'void-dialog');
});

test('a match that is slow, then unavailable', async ({ api, openPhone }) => {
  const { path } = await createMatchInGroup();
  const phone = await openPhone(await api.createPlayer());
  const { promise: isReleased, release } = createGate();
  await phone.route(
    (url) => url.pathname === path && url.origin !== new URL(phone.url()).origin,
    (route) => isReleased.then(() => route.continue()),
  );
  await phone.goto(path);
  await expect(phone.getByRole('progressbar', { includeHidden: true })).toHaveCount(2);
  await capture(phone, 'match-loading');
  release();
  await captureText(phone, 'Not available', 'match-unavailable');
});

function createGate() {
  let release;
  const promise = new Promise((resolve) => (release = resolve));
  return { promise, release };
}
