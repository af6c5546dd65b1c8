/** Groups `fixtures`, which are in bracket order, into one `{name, fixtures}` for each round. */
export function groupByRound(fixtures) {
  const roundByKey = new Map();
  for (const fixture of fixtures) {
    const key = `${fixture.bracket}:${fixture.round}`;
    if (!roundByKey.has(key)) roundByKey.set(key, { name: fixture.round_name, fixtures: [] });
    roundByKey.get(key).fixtures.push(fixture);
  }
  return [...roundByKey.values()];
}

function listStageTabs({ type, fixtures }) {
  const getColumns = (...brackets) =>
    groupByRound(fixtures.filter((fixture) => brackets.includes(fixture.bracket)));

  if (type === 'double_life') {
    const [upperColumns, lowerColumns] = [getColumns('upper'), getColumns('lower')];
    const bracketFinals = {
      name: 'Bracket finals',
      fixtures: [...upperColumns.at(-1).fixtures, ...lowerColumns.at(-1).fixtures],
    };
    return [
      { value: 'upper', label: 'Upper', columns: upperColumns },
      { value: 'lower', label: 'Lower', columns: lowerColumns },
      { value: 'final', label: 'Final', columns: [bracketFinals, ...getColumns('final')] },
    ];
  }

  const columns = getColumns('upper', 'final');
  if (type === 'knockout') return [{ value: 'knockout', label: 'Bracket', columns }];
  return [
    { value: 'group', label: 'Groups' },
    { value: 'knockout', label: 'Knockout', columns },
  ];
}

/** Returns a started tournament's tabs as `{value, label}`. A tab with a tree has `columns`. */
export function listTournamentTabs(tournament) {
  const placingsTabs =
    tournament.state === 'finished' ? [{ value: 'placings', label: 'Placings' }] : [];
  return [...listStageTabs(tournament), ...placingsTabs];
}

/** Returns -1 if no column has the fixture. */
export function findColumnIndex(columns, fixtureId) {
  return columns.findIndex((column) => column.fixtures.some(({ id }) => id === fixtureId));
}

/**
 * Returns the fixture at which a view of `fixtures` opens: the viewer's next one, or else the first
 * undecided one, or else the last.
 */
export function findOpeningFixture(fixtures, nextFixtureId) {
  return (
    fixtures.find((fixture) => fixture.id === nextFixtureId) ??
    fixtures.find((fixture) => fixture.decision === null) ??
    fixtures.at(-1)
  );
}

export function findOpeningTab(tabs, { fixtures, next_step: nextStep }) {
  const { id } = findOpeningFixture(fixtures, nextStep?.fixture?.id);
  return tabs.find(({ columns }) => columns && findColumnIndex(columns, id) >= 0) ?? tabs[0];
}
