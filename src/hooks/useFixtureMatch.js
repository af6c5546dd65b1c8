import { useShallow } from 'zustand/react/shallow';

import { useMatchStore } from '../stores/matchStore';

function selectLatestMatch({ snapshots }, fixture) {
  const match = fixture?.match ?? null;
  return match && snapshots[match.id]?.revision > match.revision ? snapshots[match.id] : match;
}

/** Returns the latest known revision of the fixture's match, or null if it has none. */
export function useFixtureMatch(fixture) {
  return useMatchStore((state) => selectLatestMatch(state, fixture));
}

/** Returns the latest known state of each fixture's match. A score change causes no render. */
export function useFixtureMatchStates(fixtures) {
  return useMatchStore(
    useShallow((state) => fixtures.map((fixture) => selectLatestMatch(state, fixture)?.state)),
  );
}
