import { expect, test } from './support';
import {
  addRackWithRetries,
  createRaceTo9,
  listRacks,
  startMatchOnTwoPhones,
} from './support/matches';
import { scoreRack } from '../support/scoreboard';

const MATCH_COUNT = 6;
const RACK_COUNT = 8;

test('phones converge after Daphne is killed mid-match', async ({ openPhone, servers }) => {
  const { sam, priya, samPhone, expectRackWinners } = await startMatchOnTwoPhones(openPhone);

  await servers.daphne.kill();
  await scoreRack(samPhone, priya);
  await scoreRack(samPhone, sam);
  await expect(samPhone.getByRole('alert').getByText('Offline – scoring paused')).toBeVisible();
  await servers.startDaphne();

  await expectRackWinners([sam, priya, sam]);
});

test('no rack is lost or doubled when Daphne is killed with requests in flight', async ({
  servers,
}) => {
  const setups = await Promise.all(Array.from({ length: MATCH_COUNT }, createRaceTo9));
  let acknowledgedCount = 0;

  const clientIdsByMatch = await Promise.all(
    setups.map(async ({ sam, match }) => {
      const clientIds = [];
      while (clientIds.length < RACK_COUNT) {
        clientIds.push(await addRackWithRetries(sam, match));
        acknowledgedCount += 1;
        if (acknowledgedCount === (MATCH_COUNT * RACK_COUNT) / 2) {
          await servers.daphne.kill();
          await servers.startDaphne();
        }
      }
      return clientIds;
    }),
  );

  const storedClientIds = setups.map(({ sam, match }) => listRacks(sam, match, 'client_id'));
  expect(await Promise.all(storedClientIds)).toEqual(clientIdsByMatch);
});

test('a rack is not doubled when Daphne is killed between its commit and its response', async ({
  openPhone,
  servers,
}) => {
  const { sam, priya, samPhone, expectRackWinners } = await startMatchOnTwoPhones(openPhone);
  const commitPromise = servers.postgresql.hangAfter('COMMIT');

  await scoreRack(samPhone, priya);
  await commitPromise;
  await servers.daphne.kill();
  await servers.postgresql.forward();
  await servers.startDaphne();
  // The phone sends in order, so this rack arrives only after the retry of the last one.
  await scoreRack(samPhone, sam);

  await expectRackWinners([sam, priya, sam]);
});
