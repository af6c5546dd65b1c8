const getFirstName = (player) => player.display_name.split(' ')[0];

function describeSide(match, key, otherKey) {
  const player = match[`player_${key}`];
  const isFirstNameUnique = getFirstName(player) !== getFirstName(match[`player_${otherKey}`]);
  return {
    id: player.id,
    name: player.display_name,
    shortName: player.is_member && isFirstNameUnique ? getFirstName(player) : player.display_name,
    isMember: player.is_member,
    score: match[`score_${key}`],
    hasConfirmed: match[`confirmed_${key}`],
    color: key === 'a' ? 'playerA' : 'playerB',
  };
}

/** Returns player A's and player B's name, score, confirmation and theme colour. */
export function getSides(match) {
  return [describeSide(match, 'a', 'b'), describeSide(match, 'b', 'a')];
}

/** Returns both sides with `playerId`'s first, or player A's if `playerId` does not play. */
export function getSidesFrom(match, playerId) {
  const sides = getSides(match);
  return match.player_b.id === playerId ? sides.reverse() : sides;
}

export function isParticipant(match, profileId) {
  return match.player_a.id === profileId || match.player_b.id === profileId;
}

/** Returns the name for whoever acted on the match: a player, or else the scoring admin. */
export function getActorName(match, actorId) {
  if (isParticipant(match, actorId)) return getSidesFrom(match, actorId)[0].shortName;
  return match.admin?.id === actorId ? match.admin.display_name : 'An admin';
}
