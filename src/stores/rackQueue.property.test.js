import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
} from 'fast-check';

import { applyMatchSnapshot } from './matchStore';
import { resolveConflict } from './rackQueue';
import { PRIYA, SAM } from '../../test/fixtures';
import { createQueueHarness, MATCH_ID } from '../../test/queueHarness';

const TARGET = 5;
const RUN_OPTIONS = { seed: 8, numRuns: 150 };

const createStep = (type, fields) => record({ type: constant(type), ...fields });
const winner = constantFrom(SAM, PRIYA);
const ownSteps = [
  createStep('tap', { winner }),
  createStep('tap', { winner }),
  createStep('undo'),
  createStep('fault', {
    fault: constantFrom('lost_request', 'lost_response', 'slow_response', 429, 503),
  }),
  createStep('connection', { isConnected: boolean() }),
  createStep('restart'),
  createStep('snapshot', { index: nat() }),
  createStep('wait', { durationMs: constantFrom(0, 600, 4000) }),
];
const remoteRackStep = createStep('remote_rack', { winner });
const createSteps = (steps) => array(oneof(...steps), { maxLength: 40, size: 'max' });

const getWinnerIds = (racks) => racks.map((rack) => rack.winner_id);
const isDecided = (winnerIds) =>
  [SAM, PRIYA].some(({ id }) => winnerIds.filter((winnerId) => winnerId === id).length >= TARGET);

/** Runs the steps, and returns the winners as the player counted them and the ids that they kept. */
async function runSteps(phone, steps) {
  const expectedWinnerIds = [];
  const keptClientIds = new Set();
  for (const step of steps) {
    const canScore = !phone.getQueue().refusalMessage;
    if (step.type === 'tap' && canScore && !isDecided(getWinnerIds(phone.getRacks()))) {
      await phone.tapRack(step.winner);
      expectedWinnerIds.push(step.winner.id);
      keptClientIds.add(phone.getQueue().operations.at(-1).clientId);
    }
    if (step.type === 'undo' && canScore && phone.getRacks().length > 0) {
      keptClientIds.delete(phone.getRacks().at(-1).client_id);
      await phone.tapUndo();
      expectedWinnerIds.pop();
    }
    if (step.type === 'remote_rack') {
      const client_id = `remote-${phone.server.entries.length}`;
      phone.server.recordRack({ client_id, winner_id: step.winner.id, kind: 'normal' }, PRIYA.id);
    }
    if (step.type === 'snapshot') {
      applyMatchSnapshot(phone.server.history[step.index % phone.server.history.length]);
    }
    if (step.type === 'fault') phone.faults.push(step.fault);
    if (step.type === 'connection') phone.setConnected(step.isConnected);
    if (step.type === 'restart') await phone.restart();
    if (step.type === 'wait') await jest.advanceTimersByTimeAsync(step.durationMs);
  }
  phone.setConnected(true);
  await phone.waitForRetries();
  return { expectedWinnerIds, keptClientIds };
}

function assertProperty(steps, checkOutcome) {
  const property = asyncProperty(createSteps(steps), async (generatedSteps) => {
    const phone = await createQueueHarness({ target: TARGET });
    try {
      await checkOutcome(phone, await runSteps(phone, generatedSteps));
    } finally {
      await phone.stop();
      jest.clearAllTimers();
    }
  });
  return assert(property, RUN_OPTIONS);
}

beforeEach(() => jest.useFakeTimers());

test('the server ends with exactly the racks that the player tapped and did not undo', () =>
  assertProperty(ownSteps, (phone, { expectedWinnerIds }) => {
    expect(getWinnerIds(phone.server.match.racks)).toEqual(expectedWinnerIds);
  }));

test('the phone ends equal to the server, with an empty queue', () =>
  assertProperty(ownSteps, (phone) => {
    expect(phone.getQueue().operations).toEqual([]);
    expect(phone.getRacks()).toEqual(phone.server.match.racks);
  }));

test('beside a second phone, every kept rack is stored or listed as not counted', () =>
  assertProperty([...ownSteps, remoteRackStep], (phone, { keptClientIds }) => {
    const accountedIds = [
      ...phone.server.entries.map((entry) => entry.client_id),
      ...phone.getQueue().operations.map((operation) => operation.clientId),
    ];
    expect(accountedIds).toEqual(expect.arrayContaining([...keptClientIds]));
  }));

test('beside a second phone, the phone equals the server once its conflict is resolved', () =>
  assertProperty([...ownSteps, remoteRackStep], async (phone) => {
    if (phone.getQueue().refusalMessage) await resolveConflict(MATCH_ID, []);
    applyMatchSnapshot(phone.server.match);

    expect(phone.getRacks()).toEqual(phone.server.match.racks);
  }));
