import { useShallow } from 'zustand/react/shallow';

import { selectLatestMatch, useMatchStore } from '../stores/matchStore';

function selectFixtureMatch(state, fixture) {
  return fixture?.match ? selectLatestMatch(state, fixture.match) : null;
}

/** Returns the latest known revision of the fixture's match, or null if it has none. */
export function useFixtureMatch(fixture) {
  return useMatchStore((state) => selectFixtureMatch(state, fixture));
}

/** Returns the latest known state of each fixture's match. A score change causes no render. */
export function useFixtureMatchStates(fixtures) {
  return useMatchStore(
    useShallow((state) => fixtures.map((fixture) => selectFixtureMatch(state, fixture)?.state)),
  );
}
