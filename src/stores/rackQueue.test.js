import AsyncStorage from '@react-native-async-storage/async-storage';

import { applyMatchSnapshot, openMatchStore, useMatchStore } from './matchStore';
import { addMergedRack, enqueueRack, resolveConflict } from './rackQueue';
import { buildMatch, buildRack, PRIYA, SAM } from '../../test/fixtures';
import { createQueueHarness, httpMock, MATCH_ID } from '../../test/queueHarness';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createQueueHarness();
});

afterEach(() => phone.stop());

const getServerWinnerIds = () => phone.server.match.racks.map((rack) => rack.winner_id);

function recordRemoteRack(winner) {
  phone.server.recordRack({ client_id: 'remote', winner_id: winner.id, kind: 'normal' }, PRIYA.id);
}

test('resolving a conflict that is already resolved keeps the queue', async () => {
  phone.setConnected(false);
  await phone.tapRack(SAM);

  await resolveConflict(MATCH_ID, []);

  expect(phone.getQueue().operations).toHaveLength(1);
});

test('a rack shows before its request returns', async () => {
  phone.faults.push('slow_response');

  await phone.tapRack(SAM);

  expect(phone.getRacks()).toHaveLength(1);
  expect(useMatchStore.getState().snapshots[MATCH_ID].racks).toHaveLength(0);
});

test('a rack that cannot be stored is not shown', async () => {
  await phone.waitForRetries();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(phone.tapRack(SAM)).rejects.toThrow('The disk is full.');

  expect(phone.getRacks()).toEqual([]);
});

test('undoing a rack that was never sent sends nothing', async () => {
  phone.setConnected(false);
  await phone.tapRack(SAM);

  await phone.tapUndo();
  phone.setConnected(true);
  await phone.waitForRetries();

  expect(httpMock.history).toHaveLength(0);
});

test('two simultaneous undo taps remove one rack', async () => {
  phone.setConnected(false);
  await phone.tapRack(SAM);
  await phone.tapRack(PRIYA);

  await Promise.all([phone.tapUndo(), phone.tapUndo()]);

  expect(phone.getQueue().operations).toMatchObject([{ type: 'rack', winnerId: SAM.id }]);
});

test('a 401 keeps the rack for the next sign-in', async () => {
  phone.faults.push(401);
  await phone.tapRack(SAM);
  await jest.advanceTimersByTimeAsync(0);

  await phone.restart();
  await phone.waitForRetries();

  expect(getServerWinnerIds()).toEqual([SAM.id]);
});

test('another profile on the same phone does not get the queue', async () => {
  phone.setConnected(false);
  await phone.tapRack(SAM);

  await phone.restart(PRIYA.id);

  expect(phone.getQueue().operations).toEqual([]);
});

test('a failing match does not block another', async () => {
  httpMock.onPost('/matches/other/racks').reply(503);
  await enqueueRack('other', { winnerId: SAM.id, kind: 'normal', seq: 1 });

  await phone.tapRack(SAM);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerWinnerIds()).toEqual([SAM.id]);
});

test('a refusal stops the queue and keeps every operation', async () => {
  recordRemoteRack(PRIYA);

  await Promise.all([phone.tapRack(SAM), enqueueRack(MATCH_ID, { winnerId: SAM.id, seq: 2 })]);
  await phone.waitForRetries();

  expect(phone.getQueue().operations).toHaveLength(2);
  expect(httpMock.history.post).toHaveLength(1);
});

test('a checked rack is resent without its number', async () => {
  recordRemoteRack(PRIYA);
  await phone.tapRack(SAM);
  await phone.waitForRetries();

  await resolveConflict(MATCH_ID, [phone.getQueue().operations[0].clientId]);
  await phone.waitForRetries();

  expect(getServerWinnerIds()).toEqual([PRIYA.id, SAM.id]);
});

test('a merged rack is added once as another rack', async () => {
  recordRemoteRack(SAM);
  await phone.tapRack(SAM);
  await phone.waitForRetries();
  const [mergedRack] = phone.getQueue().mergedRacks;

  await Promise.all([addMergedRack(MATCH_ID, mergedRack), addMergedRack(MATCH_ID, mergedRack)]);
  await phone.waitForRetries();

  expect(getServerWinnerIds()).toEqual([SAM.id, SAM.id]);
});

test('an older snapshot is ignored', () => {
  applyMatchSnapshot(buildMatch({ racks: [buildRack(1, SAM)], revision: 5 }));

  applyMatchSnapshot(buildMatch({ revision: 4 }));

  expect(phone.getRacks()).toHaveLength(1);
});

test('a version 1 record opens with its queued rack', async () => {
  await phone.stop();
  const operation = { type: 'rack', clientId: 'a', winnerId: 'sam', kind: 'normal', seq: 1 };
  const queue = {
    operations: [{ ...operation, isSent: true }],
    refusalMessage: null,
    mergedRacks: [],
  };
  const record = { version: 1, snapshots: { match: buildMatch() }, queues: { match: queue } };
  await AsyncStorage.setItem('chalkup.matches.sam', JSON.stringify(record));

  await openMatchStore(SAM.id);

  expect(phone.getRacks()).toMatchObject([{ client_id: 'a', winner_id: SAM.id }]);
});
