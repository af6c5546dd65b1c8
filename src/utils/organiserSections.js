// The organiser's lists as `{heading, fixtures}`. `matchStates` has one item for each fixture.

const filterByMatchState = (fixtures, matchStates, state) =>
  fixtures.filter((_, index) => matchStates[index] === state);

const getPlayerIds = (fixture) => [fixture.slot_a.profile_id, fixture.slot_b.profile_id];

/**
 * Returns the unfinished fixtures, the most urgent first. A group stage creates all its matches at
 * once, so only those that can be played at the same time are ready, earlier rounds first.
 */
export function listOpenSections(fixtures, matchStates) {
  const listByState = (state) => filterByMatchState(fixtures, matchStates, state);
  const busyPlayerIds = new Set(listByState('live').flatMap(getPlayerIds));
  const pendingFixtures = listByState('pending_start').sort(
    (first, second) => first.round - second.round,
  );
  const readyFixtures = [];
  const laterFixtures = [];
  for (const fixture of pendingFixtures) {
    const playerIds = getPlayerIds(fixture);
    if (playerIds.some((id) => busyPlayerIds.has(id))) {
      laterFixtures.push(fixture);
    } else {
      readyFixtures.push(fixture);
      playerIds.forEach((id) => busyPlayerIds.add(id));
    }
  }

  return [
    { heading: 'Needs your ruling', fixtures: listByState('disputed') },
    { heading: 'Waiting for confirmation', fixtures: listByState('awaiting_confirm') },
    { heading: 'Live', fixtures: listByState('live') },
    { heading: 'Ready to start', fixtures: readyFixtures },
    { heading: 'Coming up', fixtures: laterFixtures },
  ];
}

/** The last rounds come first, because they hold the results that can still be corrected. */
export function listResultSections(fixtures, matchStates) {
  const confirmedFixtures = filterByMatchState(fixtures, matchStates, 'confirmed');
  return [{ heading: 'Confirmed', fixtures: confirmedFixtures.reverse() }];
}
