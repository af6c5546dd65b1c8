import { commitMatchState, useMatchStore, withQueue, withSnapshot } from './matchStore';
import { subscribeToReconnection, useNetworkStore } from './networkStore';
import { ApiError } from '../api/client';
import { getMatch, recordRack, undoRack } from '../api/matches';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

function getNextOperation(matchId) {
  const queue = useMatchStore.getState().queues[matchId];
  return queue && !queue.refusalMessage ? queue.operations[0] : undefined;
}

function markNextOperationSent(matchId) {
  return commitMatchState((state) =>
    withQueue(state, matchId, ({ operations }) => ({
      operations: operations.map((operation, index) =>
        index === 0 ? { ...operation, isSent: true } : operation,
      ),
    })),
  );
}

function sendOperation(matchId, { type, clientId, winnerId, kind, seq }) {
  if (type === 'undo') return undoRack(matchId, clientId);
  return recordRack(matchId, { client_id: clientId, winner_id: winnerId, kind, seq });
}

function withResponse(state, operation, match) {
  const existingRack =
    operation.type === 'rack' &&
    match.racks.find((rack) => rack.merged_client_ids.includes(operation.clientId));
  return withQueue(withSnapshot(state, match), match.id, ({ operations, mergedRacks }) => ({
    operations: operations.slice(1),
    mergedRacks: existingRack
      ? [...mergedRacks, { ...operation, enteredBy: existingRack.entered_by }]
      : mergedRacks,
  }));
}

// A 401 ends the session, which stops the sender; the queue continues after the next sign-in.
const isRefusal = (error) =>
  error instanceof ApiError && !error.isRetryable && error.status !== 401;

/** Sends `operation`, and returns the function that applies its outcome to the store's state. */
async function deliverOperation(matchId, operation) {
  try {
    const match = await sendOperation(matchId, operation);
    return (state) => withResponse(state, operation, match);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const match = await getMatchAfterRefusal(matchId);
    return (state) =>
      withQueue(match ? withSnapshot(state, match) : state, matchId, () => ({
        refusalMessage: error.message,
      }));
  }
}

/** Returns the server's racks for the conflict screen, or null if the match is out of reach. */
async function getMatchAfterRefusal(matchId) {
  try {
    return await getMatch(matchId);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return null;
  }
}

/**
 * Sends each match's queued operations in order, independently of the other matches.
 * Returns a function that stops the sender.
 */
export function startRackSender() {
  const activeMatchIds = new Set();
  const retryTimers = new Map();
  let isStopped = false;

  async function advanceQueue(matchId) {
    const operation = getNextOperation(matchId);
    // The next pass reads the queue again, because an undo can remove the rack before this write.
    if (!operation.isSent) return markNextOperationSent(matchId);

    const applyOutcome = await deliverOperation(matchId, operation);
    return isStopped ? undefined : commitMatchState(applyOutcome);
  }

  async function processQueue(matchId, retryDelayMs = FIRST_RETRY_DELAY_MS) {
    if (activeMatchIds.has(matchId) || retryTimers.has(matchId)) return;
    activeMatchIds.add(matchId);
    try {
      // No `await` separates the last check from `finally`, or a change between them would be missed.
      while (!isStopped && useNetworkStore.getState().isConnected && getNextOperation(matchId)) {
        await advanceQueue(matchId);
      }
    } catch {
      if (!isStopped) scheduleRetry(matchId, retryDelayMs);
    } finally {
      activeMatchIds.delete(matchId);
    }
  }

  function scheduleRetry(matchId, retryDelayMs) {
    const retryTimer = setTimeout(() => {
      retryTimers.delete(matchId);
      processQueue(matchId, Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS));
    }, retryDelayMs);
    retryTimers.set(matchId, retryTimer);
  }

  function cancelRetries() {
    retryTimers.forEach((retryTimer) => clearTimeout(retryTimer));
    retryTimers.clear();
  }

  function processQueues() {
    Object.keys(useMatchStore.getState().queues)
      .filter(getNextOperation)
      .forEach((matchId) => processQueue(matchId));
  }

  const unsubscribeFromStore = useMatchStore.subscribe(processQueues);
  const unsubscribeFromNetwork = subscribeToReconnection(() => {
    cancelRetries();
    processQueues();
  });
  processQueues();

  return () => {
    isStopped = true;
    cancelRetries();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
