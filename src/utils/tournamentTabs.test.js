import { findOpeningTab, listTournamentTabs } from './tournamentTabs';
import { SAM } from '../../test/fixtures';
import {
  buildColumns,
  buildFinal,
  buildFinishedTournament,
  buildFixture,
  buildNextStep,
  buildTournament,
  MIA,
} from '../../test/tournamentFixtures';

const listFixtures = (...parameters) =>
  buildColumns(...parameters).flatMap((column) => column.fixtures);

const buildDoubleLife = (overrides) =>
  buildTournament({
    type: 'double_life',
    fixtures: [...listFixtures([2, 1]), ...listFixtures([1, 1], 'lower'), buildFinal(['A', 'B'])],
    ...overrides,
  });

const getOpeningLabel = (tournament) =>
  findOpeningTab(listTournamentTabs(tournament), tournament).label;

test('the final tree starts from the upper and lower finals', () => {
  const { columns } = listTournamentTabs(buildDoubleLife()).at(-1);

  expect(columns.map(({ fixtures }) => fixtures.map(({ id }) => id))).toEqual([
    ['upper-2-0', 'lower-2-0'],
    ['final'],
  ]);
});

test('a finished tournament gains Placings', () => {
  const tabs = listTournamentTabs(buildFinishedTournament());

  expect(tabs.map(({ label }) => label)).toEqual(['Bracket', 'Placings']);
});

test('opens at the tab of the viewer’s next fixture', () => {
  const nextStep = buildNextStep('play', { fixture: { id: 'lower-1-0' } });

  expect(getOpeningLabel(buildDoubleLife({ next_step: nextStep }))).toBe('Lower');
});

test.each([
  ['Groups', null],
  ['Knockout', 'played'],
])('a spectator opens at %s when the group fixture’s decision is %s', (label, decision) => {
  const fixtures = [
    buildFixture([SAM, MIA], { bracket: 'group', decision }),
    buildFinal(['Group winner', 'Group runner-up']),
  ];
  const tournament = buildTournament({ type: 'group_champ', next_step: null, fixtures });

  expect(getOpeningLabel(tournament)).toBe(label);
});
