/**
 * A queued operation is `{type: 'rack', clientId, winnerId, kind, seq, isSent}`, where `seq` is
 * null for a rack that is appended wherever the match stands, or `{type: 'undo', clientId, isSent}`.
 */

function isEditable(match) {
  return (match.state === 'live' || match.state === 'awaiting_confirm') && !match.by_default;
}

const countRacks = (racks, playerId) => racks.filter((rack) => rack.winner_id === playerId).length;

function findWinnerId(match, racks) {
  const playerIds = [match.player_a.id, match.player_b.id];
  return playerIds.find((playerId) => countRacks(racks, playerId) === match.target) ?? null;
}

function applyOperation(match, racks, operation, profileId) {
  const { type, clientId, seq } = operation;
  if (type === 'undo') return racks.at(-1)?.client_id === clientId ? racks.slice(0, -1) : racks;

  const isRecorded = racks.some((rack) => rack.client_id === clientId || rack.seq === seq);
  if (isRecorded || findWinnerId(match, racks)) return racks;
  const rack = {
    client_id: clientId,
    seq: racks.length + 1,
    winner_id: operation.winnerId,
    kind: operation.kind,
    entered_by: profileId,
  };
  return [...racks, rack];
}

/** Returns the match as it will be once the server has accepted `operations`. */
export function replayOperations(match, operations, profileId) {
  if (!isEditable(match)) return match;

  const racks = operations.reduce(
    (currentRacks, operation) => applyOperation(match, currentRacks, operation, profileId),
    match.racks,
  );
  if (racks === match.racks) return match;

  const winnerId = findWinnerId(match, racks);
  return {
    ...match,
    racks,
    score_a: countRacks(racks, match.player_a.id),
    score_b: countRacks(racks, match.player_b.id),
    state: winnerId ? 'awaiting_confirm' : 'live',
    winner_id: winnerId,
    confirmed_a: false,
    confirmed_b: false,
  };
}

/** Returns the queued racks that no queued undo cancels. */
export function listUncountedRacks(operations) {
  const undoneIds = operations
    .filter(({ type }) => type === 'undo')
    .map(({ clientId }) => clientId);
  return operations.filter(
    ({ type, clientId }) => type === 'rack' && !undoneIds.includes(clientId),
  );
}

/** Returns the server's racks that still count although `operations` asks to undo them. */
export function listRacksNotUndone(match, operations) {
  return match.racks.filter((rack) =>
    operations.some(({ type, clientId }) => type === 'undo' && clientId === rack.client_id),
  );
}
