import { FAILURE_MODES, expect, test } from './support';
import { createRaceTo9, startMatchOnTwoPhones } from './support/matches';
import { API_PORT } from '../support/environment';
import { getButton } from '../support/locators';
import { createMatchInGroup } from '../support/matches';
import { expectRackCount, scoreRack } from '../support/scoreboard';
import { openSocket } from '../support/socket';

const MATCH_COUNT = 20;
const RACK_COUNT = 8;

// If each of these requests waited for Redis, the last would time out waiting for a connection.
test('a Redis that hangs does not exhaust the database pool', async ({ api, servers }) => {
  const setups = await Promise.all(Array.from({ length: MATCH_COUNT }, createRaceTo9));
  await servers.redis.hang();

  const responses = await Promise.allSettled(
    setups.flatMap(({ sam, match }) =>
      Array.from({ length: RACK_COUNT }, () => api.addRack(sam, match)),
    ),
  );

  expect(responses.filter(({ status }) => status === 'rejected')).toEqual([]);
});

for (const mode of FAILURE_MODES) {
  test(`scoring goes on while Redis is cut off (${mode})`, async ({ openPhone, servers }) => {
    const { sam, priya, samPhone, priyaPhone, expectRackWinners } =
      await startMatchOnTwoPhones(openPhone);

    await servers.redis[mode]();
    await scoreRack(samPhone, sam);
    await expectRackCount(priyaPhone, sam, 2);
    await scoreRack(priyaPhone, priya);

    await expectRackWinners([sam, sam, priya]);
  });

  test(`a result is confirmed while Redis is cut off (${mode})`, async ({ openPhone, servers }) => {
    const { sam, priya, path } = await createMatchInGroup(() => ({ format: 'single' }));

    await servers.redis[mode]();
    const phones = [await openPhone(sam, { path }), await openPhone(priya, { path })];
    await scoreRack(phones[0], sam);
    for (const phone of phones) await getButton(phone, 'Confirm').tap();

    for (const phone of phones) {
      await expect(phone.getByRole('heading', { name: 'Match summary' })).toBeVisible();
    }
  });

  test(`sockets carry racks again after Redis returns (${mode})`, async ({ api, servers }) => {
    const { sam, priya, match, path } = await createRaceTo9();
    const frames = [];
    const onFrame = (frame) => frames.push(frame);
    const connect = () =>
      openSocket({ port: API_PORT, path: `/ws${path}`, player: priya, onFrame });
    const firstSocket = await connect();
    const closePromise = new Promise((resolve) => firstSocket.on('close', resolve));
    await servers.redis[mode]();
    await api.addRack(sam, match);
    expect(await closePromise).toBe(4503);

    await servers.redis.forward();
    await expect(connect).toPass({ timeout: 60_000 });
    const updatedMatch = await api.addRack(sam, match);

    await expect.poll(() => frames).toEqual([{ type: 'match', data: updatedMatch }]);
  });
}
