import { FAILURE_MODES, expect, test } from './support';
import {
  addRackWithRetries,
  createRaceTo9,
  listRacks,
  startMatchOnTwoPhones,
} from './support/matches';
import { scoreRack } from '../support/scoreboard';

// More than the connection pool holds.
const CONCURRENT_REQUEST_COUNT = 30;

for (const mode of FAILURE_MODES) {
  test(`phones converge after PostgreSQL is cut off (${mode})`, async ({ openPhone, servers }) => {
    const { sam, priya, samPhone, expectRackWinners } = await startMatchOnTwoPhones(openPhone);

    await servers.postgresql[mode]();
    const responsePromise = samPhone.waitForResponse(
      (response) => response.url().endsWith('/racks') && response.status() === 503,
      { timeout: 60_000 },
    );
    await scoreRack(samPhone, priya);
    await scoreRack(samPhone, sam);
    await responsePromise;
    await servers.postgresql.forward();

    await expectRackWinners([sam, priya, sam]);
  });

  test(`every request gets a 503 while PostgreSQL is cut off (${mode})`, async ({
    api,
    servers,
  }) => {
    const { sam, match } = await createRaceTo9();

    await servers.postgresql[mode]();

    await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
        expect(api.addRack(sam, match)).rejects.toThrow('returned 503'),
      ),
    );
  });
}

for (const [description, statement] of [
  ['while the match row is locked', 'INSERT INTO "matches_rackevent"'],
  ['before it acknowledges the commit', 'COMMIT'],
]) {
  test(`a rack is stored once when PostgreSQL hangs ${description}`, async ({ servers }) => {
    const { sam, match } = await createRaceTo9();
    const hangPromise = servers.postgresql.hangAfter(statement);

    const clientIdPromise = addRackWithRetries(sam, match);
    await hangPromise;
    await servers.postgresql.forward();
    const clientId = await clientIdPromise;

    expect(await listRacks(sam, match, 'client_id')).toEqual([clientId]);
  });
}
