import { FAILURE_MODES, expect, test } from './support';
import { api } from '../support';
import { makeConfirmationOverdue } from './support/matches';
import { createMatchInGroup } from '../support/matches';

const createFinishedMatch = () => createMatchInGroup(() => ({ state: 'awaiting_confirm' }));

function expectConfirmed({ sam, match }) {
  const getState = () => api.getMatch(sam, match).then(({ state }) => state, String);
  return expect.poll(getState, { timeout: 120_000 }).toBe('confirmed');
}

/** Starts the scheduler and a worker, and waits until they have confirmed a match. */
async function startCelery(servers) {
  const [worker, beat] = [servers.startWorker(), servers.startBeat()];
  const setup = await createFinishedMatch();
  await makeConfirmationOverdue(setup.match);
  await expectConfirmed(setup);
  return { worker, beat };
}

test('an overdue confirmation reaches the phone after the worker restarts', async ({
  openPhone,
  servers,
}) => {
  const { worker } = await startCelery(servers);
  await worker.kill();
  const { sam, match, path } = await createFinishedMatch();
  await makeConfirmationOverdue(match);
  const phone = await openPhone(sam, { path });
  await expect(phone.getByRole('button', { name: 'Dispute' })).toBeVisible();

  servers.startWorker();

  await expect(phone.getByRole('heading', { name: 'Match summary' })).toBeVisible();
});

for (const proxyName of ['postgresql', 'redis']) {
  for (const mode of FAILURE_MODES) {
    test(`overdue confirmations catch up after ${proxyName} is cut off (${mode})`, async ({
      servers,
    }) => {
      const { worker, beat } = await startCelery(servers);
      const setup = await createFinishedMatch();
      const getOutput = () => worker.output + beat.output;

      await servers[proxyName][mode]();
      await makeConfirmationOverdue(setup.match);
      await expect.poll(getOutput).toContain(' ERROR ');
      await servers[proxyName].forward();

      await expectConfirmed(setup);
    });
  }
}
