/** The player's actions on a match's queue. `rackSender` delivers what they store. */
import { randomUUID } from 'expo-crypto';

import { commitMatchState, getDisplayedRacks, withQueue } from './matchStore';
import { listUncountedRacks } from '../utils/rackReplay';

function updateQueue(matchId, getChanges) {
  return commitMatchState((state) =>
    withQueue(state, matchId, (queue) => getChanges(queue, state)),
  );
}

function createRackOperation({ winnerId, kind, seq = null }) {
  return { type: 'rack', clientId: randomUUID(), winnerId, kind, seq, isSent: false };
}

const withoutClientId = (items, clientId) => items.filter((item) => item.clientId !== clientId);

/** `rack` is `{winnerId, kind, seq}`, with the rack number that the screen showed. */
export function enqueueRack(matchId, rack) {
  const operation = createRackOperation(rack);
  return updateQueue(matchId, ({ operations }) => ({ operations: [...operations, operation] }));
}

/** A second call for the same rack changes nothing. */
export function enqueueUndo(matchId, clientId) {
  return updateQueue(matchId, ({ operations }, state) => {
    if (!getDisplayedRacks(state, matchId).some((rack) => rack.client_id === clientId)) return {};

    const isNeverSent = operations.some(
      (operation) =>
        operation.type === 'rack' && operation.clientId === clientId && !operation.isSent,
    );
    if (isNeverSent) return { operations: withoutClientId(operations, clientId) };
    return { operations: [...operations, { type: 'undo', clientId, isSent: false }] };
  });
}

/**
 * Restarts a refused queue with the racks in `clientIds`, without `seq`, and discards the rest.
 * A second call changes nothing.
 */
export function resolveConflict(matchId, clientIds) {
  return updateQueue(matchId, ({ operations, refusalMessage }) => {
    if (!refusalMessage) return {};
    return {
      refusalMessage: null,
      operations: listUncountedRacks(operations)
        .filter(({ clientId }) => clientIds.includes(clientId))
        .map((operation) => ({ ...operation, seq: null, isSent: false })),
    };
  });
}

export function dismissMergedRack(matchId, mergedRack) {
  return updateQueue(matchId, ({ mergedRacks }) => ({
    mergedRacks: withoutClientId(mergedRacks, mergedRack.clientId),
  }));
}

/** Queues the merged rack again as a new rack. A second call for the same rack changes nothing. */
export function addMergedRack(matchId, mergedRack) {
  const operation = createRackOperation({ winnerId: mergedRack.winnerId, kind: mergedRack.kind });
  return updateQueue(matchId, ({ operations, mergedRacks }) => {
    const otherMergedRacks = withoutClientId(mergedRacks, mergedRack.clientId);
    if (otherMergedRacks.length === mergedRacks.length) return {};
    return { operations: [...operations, operation], mergedRacks: otherMergedRacks };
  });
}
