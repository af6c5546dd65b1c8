import { expect, test } from './support';
import { expectText, getButton } from './support/locators';
import { scoreRack } from './support/scoreboard';
import {
  acceptInvitations,
  createClub,
  getFixture,
  getFixturePlayers,
  inviteToTournament,
  listReadyFixtures,
  playFixture,
  postTournamentAction,
  startTournament,
} from './support/tournaments';

// Every tap waits for the animations before it, and these tests make over a hundred.
test.use({ reducedMotion: 'reduce' });

const getPath = (tournament) => `/tournaments/${tournament.id}`;
const selectTab = (phone, name) => phone.getByRole('tab', { name }).tap();

/** Starts, scores and confirms a Single Rack fixture from the organiser tools on `phone`. */
async function runFixture(phone, fixture, winner) {
  const pairing = `${fixture.slot_a.label} v ${fixture.slot_b.label}`;
  await getButton(phone, `Start: ${pairing}`).tap();
  await scoreRack(phone, winner);
  await getButton(phone, 'Back').tap();
  await getButton(phone, `Confirm: ${pairing}`).tap();
  await getButton(phone, 'Confirm result').tap();
  await expect(getButton(phone, 'Confirm result')).toBeHidden();
}

/** Runs every fixture from one phone. `chooseWinner(players, fixture)` gets the top seed first. */
async function runToChampion(phone, club, tournament, chooseWinner = ([topSeed]) => topSeed) {
  test.slow();
  await getButton(phone, 'Organiser tools').tap();
  let [fixture] = await listReadyFixtures(club, tournament);
  while (fixture) {
    await runFixture(phone, fixture, chooseWinner(getFixturePlayers(club, fixture), fixture));
    [fixture] = await listReadyFixtures(club, tournament);
  }
  await getButton(phone, 'Back').tap();
}

test('acceptance check 9: Start with 5 entrants draws 8 slots and advances 3 byes', async ({
  openPhone,
}) => {
  const club = await createClub(5);
  const tournament = await inviteToTournament(club);
  await acceptInvitations(club.players, tournament);
  const phone = await openPhone(club.owner, { path: getPath(tournament) });

  await getButton(phone, 'Start').tap();

  await expect(getFixture(phone, 'Quarter-final:')).toHaveCount(4);
  await expect(getFixture(phone, 'Quarter-final: .* v Bye, .* advanced')).toHaveCount(3);
  await expect(getFixture(phone, 'Semi-final: You v Winner of QF2')).toBeVisible();
  await expect(getFixture(phone, 'Semi-final: Mia Wong v Priya Shah')).toBeVisible();
});

test('acceptance check 10: a first-round loser drops to the lower bracket', async ({
  openPhone,
}) => {
  const club = await createClub(4);
  const [, mia, priya] = club.players;
  const tournament = await startTournament(club, { type: 'double_life' });
  const miaPhone = await openPhone(mia, { path: getPath(tournament) });
  const priyaPhone = await openPhone(priya, { path: getPath(tournament) });

  await getButton(miaPhone, 'Start match').tap();
  await scoreRack(miaPhone, mia);
  await getButton(miaPhone, 'Confirm').tap();
  await getButton(priyaPhone, 'Check result').tap();
  await getButton(priyaPhone, 'Confirm').tap();
  await getButton(priyaPhone, 'Back to the tournament').tap();

  await expect(priyaPhone.getByRole('tab', { name: 'Lower', selected: true })).toBeVisible();
  await expect(getFixture(priyaPhone, 'Lower round 1: Loser of SF1 v You')).toBeVisible();
  await expectText(priyaPhone, '1 life left');
});

test('a Knockout Cup runs from its creation to its champion', async ({ openPhone }) => {
  const club = await createClub(4);
  const [, mia, ...others] = club.players;
  const phone = await openPhone(club.owner, { path: `/groups/${club.group.id}/tournaments` });
  const miaPhone = await openPhone(mia);

  await getButton(phone, 'Create').tap();
  await phone.getByLabel('Tournament name').fill('Friday Cup');
  await getButton(phone, 'Continue').tap();
  await phone.getByRole('radio', { name: 'Single Rack' }).tap();
  await getButton(phone, 'Continue').tap();
  await getButton(phone, 'Select all').tap();
  await getButton(phone, 'Continue').tap();
  await getButton(phone, 'Continue').tap();
  await getButton(phone, 'Send invitations').tap();
  await expect(getButton(phone, 'Start')).toBeDisabled();

  const tournament = { id: phone.url().split('/').at(-1) };
  await acceptInvitations(others, tournament);
  await getButton(miaPhone, 'Accept').tap();
  await getButton(phone, 'Start').tap();
  await expectText(miaPhone, 'You’re up against');
  await runToChampion(phone, club, tournament);

  await expectText(phone, 'You’re the champion');
  await phone.goto(`/groups/${club.group.id}/players/${club.owner.id}`);
  await expect(phone.getByRole('button', { name: /^Friday Cup, Knockout/ })).toBeVisible();
});

test('a Double-Life Championship runs through its deciding match', async ({ openPhone }) => {
  const club = await createClub(4);
  const tournament = await startTournament(club, { type: 'double_life' });
  const phone = await openPhone(club.owner, { path: getPath(tournament) });

  await runToChampion(phone, club, tournament, (players, { bracket }) =>
    players.at(bracket === 'final' ? 1 : 0),
  );

  await expectText(phone, 'Beat Sam Carter 1–0 in the deciding match');
});

test('a Group Championship runs through its groups and knockout', async ({ openPhone }) => {
  const club = await createClub(6);
  const tournament = await startTournament(club, { type: 'group_champ' });
  const phone = await openPhone(club.owner, { path: getPath(tournament) });

  await runToChampion(phone, club, tournament);

  await selectTab(phone, 'Placings');
  await expect(phone.getByLabel('Sam Carter, 1st, 4 wins')).toBeVisible();
});

test('a no-show loses by default, and the bracket moves on', async ({ openPhone }) => {
  const club = await createClub(4);
  const tournament = await startTournament(club);
  const phone = await openPhone(club.owner, { path: getPath(tournament) });

  await getButton(phone, 'Organiser tools').tap();
  await getButton(phone, 'No-show: Mia Wong v Priya Shah').tap();
  await phone.getByRole('radio', { name: 'Mia Wong' }).tap();
  await getButton(phone, 'Loss by Default').tap();
  await getButton(phone, 'Back').tap();

  await expect(getFixture(phone, 'Final: Winner of SF1 v Priya Shah')).toBeVisible();
});

test('a corrected result sends the other player through', async ({ openPhone }) => {
  const club = await createClub(4);
  const [, , priya] = club.players;
  const tournament = await startTournament(club);
  await playFixture(club, tournament.fixtures[1]);
  const phone = await openPhone(club.owner, { path: getPath(tournament) });

  await getButton(phone, 'Organiser tools').tap();
  await selectTab(phone, 'Results');
  await getButton(phone, 'Correct: Mia Wong v Priya Shah').tap();
  await getButton(phone, 'Reopen match').tap();
  await scoreRack(phone, priya);
  await getButton(phone, 'Confirm for both players').tap();
  await getButton(phone, 'Back to organiser tools').tap();
  await getButton(phone, 'Back').tap();

  await expect(getFixture(phone, 'Final: Winner of SF1 v Priya Shah')).toBeVisible();
});

test('a withdrawal gives the opponent a walkover on their phone', async ({ openPhone }) => {
  const club = await createClub(4);
  const [, mia, priya] = club.players;
  const tournament = await startTournament(club);
  const phone = await openPhone(mia, { path: getPath(tournament) });
  await expectText(phone, 'You’re up against Priya Shah');

  await postTournamentAction(priya, tournament, 'withdrawals', { profile_id: priya.id });

  await expect(getFixture(phone, 'Semi-final: You v Priya Shah, Walkover')).toBeVisible();
});

test.describe('a bracket of 32', () => {
  async function openAtLastFixture(openPhone) {
    const club = await createClub(17);
    const { fixtures, ...tournament } = await startTournament(club);
    const lastFixture = fixtures.findLast((fixture) => fixture.round === 2);
    const [player] = getFixturePlayers(club, lastFixture);
    return openPhone(player, { path: getPath(tournament) });
  }

  test('opens at the viewer’s next fixture', async ({ openPhone }) => {
    const phone = await openAtLastFixture(openPhone);

    await expect(getFixture(phone, 'Round 2: .*You')).toBeInViewport({ ratio: 1 });
  });

  test('keeps the same branch in view when it pages sideways', async ({ openPhone }) => {
    const phone = await openAtLastFixture(openPhone);
    await expect(getFixture(phone, 'Round 2: .*You')).toBeInViewport();

    await phone.getByTestId('bracket').evaluate((element) => element.scrollBy(185, 0));

    await expect(getFixture(phone, 'Quarter-final:').last()).toBeInViewport({ ratio: 1 });
    await expect(getFixture(phone, 'Round 2: .*You')).toBeInViewport({ ratio: 1 });
  });
});
