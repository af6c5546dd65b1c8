import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { isParticipant } from '../utils/matchSides';
import { replayOperations } from '../utils/rackReplay';

const STORAGE_VERSION = 1;
// A match that ends while the app is closed stays open in its snapshot, so the count is bounded.
const MAX_STORED_OPEN_MATCH_COUNT = 20;
const CLOSED_STATES = ['confirmed', 'void', 'declined'];

/**
 * `refusalMessage` is set while the server's refusal of the first operation stops the queue.
 * `mergedRacks` lists the racks that another phone had already recorded, until they are dismissed.
 */
export const EMPTY_QUEUE = { operations: [], refusalMessage: null, mergedRacks: [] };

const EMPTY_STATE = { profileId: null, snapshots: {}, queues: {} };

/**
 * The server's latest snapshot and this phone's queue for each match, both keyed by match id.
 * They share one storage record, so that a dequeue and its response are one write.
 */
export const useMatchStore = create(() => EMPTY_STATE);

let lastStorageTask = Promise.resolve();

function enqueueStorageTask(task) {
  const result = lastStorageTask.then(task);
  // The caller receives the failure; later tasks still run.
  lastStorageTask = result.catch(() => {});
  return result;
}

const getStorageKey = (profileId) => `chalkup.matches.${profileId}`;

const isOwnOpenMatch = (match, profileId) =>
  isParticipant(match, profileId) && !CLOSED_STATES.includes(match.state);

const getStartTime = (match) => Date.parse(match.started_at ?? match.created_at);

function writeState({ profileId, snapshots, queues }) {
  const recentOpenMatches = Object.values(snapshots)
    .filter((match) => isOwnOpenMatch(match, profileId))
    .sort((first, second) => getStartTime(second) - getStartTime(first))
    .slice(0, MAX_STORED_OPEN_MATCH_COUNT);
  const storedSnapshots = Object.entries(snapshots).filter(
    ([matchId, match]) => matchId in queues || recentOpenMatches.includes(match),
  );
  const record = {
    version: STORAGE_VERSION,
    snapshots: Object.fromEntries(storedSnapshots),
    queues,
  };
  return AsyncStorage.setItem(getStorageKey(profileId), JSON.stringify(record));
}

const isSnapshot = (match) => match?.player_a && match.player_b && Array.isArray(match.racks);
const isQueue = (queue) => Array.isArray(queue?.operations) && Array.isArray(queue.mergedRacks);

async function readState(profileId) {
  const text = await AsyncStorage.getItem(getStorageKey(profileId));
  if (text === null) return { ...EMPTY_STATE, profileId };

  const { version, snapshots, queues } = JSON.parse(text);
  const isValid =
    version === STORAGE_VERSION &&
    Object.values(snapshots).every(isSnapshot) &&
    Object.entries(queues).every(([matchId, queue]) => isQueue(queue) && matchId in snapshots);
  if (!isValid) throw new Error(`The stored match record with version ${version} is invalid.`);
  return { profileId, snapshots, queues };
}

/** Loads the profile's stored snapshots and queues. If that fails, it opens empty and rejects. */
export function openMatchStore(profileId) {
  return enqueueStorageTask(async () => {
    try {
      useMatchStore.setState(await readState(profileId));
    } catch (error) {
      useMatchStore.setState({ ...EMPTY_STATE, profileId });
      throw error;
    }
  });
}

/** Empties the store and keeps the stored record for the profile's next sign-in. */
export function closeMatchStore() {
  return enqueueStorageTask(() => useMatchStore.setState(EMPTY_STATE));
}

/** Empties the store and deletes the stored record, unsent racks included. */
export function deleteMatchStore(profileId) {
  return enqueueStorageTask(async () => {
    await AsyncStorage.removeItem(getStorageKey(profileId));
    useMatchStore.setState(EMPTY_STATE);
  });
}

/** Persists the result of the pure function `updateState`, and only then shows it. */
export function commitMatchState(updateState) {
  return enqueueStorageTask(async () => {
    const state = useMatchStore.getState();
    if (state.profileId === null) return;
    await writeState(updateState(state));
    // Applied again, because a snapshot can arrive during the write.
    useMatchStore.setState(updateState);
  });
}

/** Returns `match`, or the store's snapshot of it if that has a later revision. */
export function selectLatestMatch({ snapshots }, match) {
  return snapshots[match.id]?.revision > match.revision ? snapshots[match.id] : match;
}

/** Returns the racks on screen: the snapshot's, with the queue replayed over them. */
export function getDisplayedRacks({ profileId, snapshots, queues }, matchId) {
  const { operations } = queues[matchId] ?? EMPTY_QUEUE;
  return replayOperations(snapshots[matchId], operations, profileId).racks;
}

export function withSnapshot(state, match) {
  if (state.snapshots[match.id]?.revision >= match.revision) return state;
  return { ...state, snapshots: { ...state.snapshots, [match.id]: match } };
}

export function withQueue(state, matchId, getChanges) {
  const { [matchId]: previousQueue = EMPTY_QUEUE, ...otherQueues } = state.queues;
  const queue = { ...previousQueue, ...getChanges(previousQueue) };
  const isEmpty = queue.operations.length === 0 && queue.mergedRacks.length === 0;
  return { ...state, queues: isEmpty ? otherQueues : { ...otherQueues, [matchId]: queue } };
}

/** Shows `match` unless the store already has the same or a later revision. */
export function applyMatchSnapshot(match) {
  const state = useMatchStore.getState();
  const nextState = withSnapshot(state, match);
  if (nextState === state) return;

  useMatchStore.setState(nextState);
  if (isParticipant(match, state.profileId)) {
    // The stored snapshot is only a cache for an offline start, so a failed write loses nothing.
    commitMatchState((currentState) => currentState).catch(() => {});
  }
}
