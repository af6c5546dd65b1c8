import { listOpenSections } from './organiserSections';
import { PRIYA, SAM } from '../../test/fixtures';
import { buildFixture, LEO, MIA } from '../../test/tournamentFixtures';

const FIXTURES = [
  buildFixture([SAM, MIA], { id: 'sam-mia', round: 2 }),
  buildFixture([SAM, PRIYA], { id: 'sam-priya', round: 1 }),
  buildFixture([MIA, LEO], { id: 'mia-leo', round: 1 }),
];

function listFixtureIds(heading, matchStates) {
  const section = listOpenSections(FIXTURES, matchStates).find((item) => item.heading === heading);
  return section.fixtures.map(({ id }) => id);
}

test('only each player’s earliest fixture is ready', () => {
  const matchStates = ['pending_start', 'pending_start', 'pending_start'];

  expect(listFixtureIds('Ready to start', matchStates)).toEqual(['sam-priya', 'mia-leo']);
});

test('a fixture waits while one of its players has a live match', () => {
  const matchStates = ['live', 'pending_start', 'confirmed'];

  expect(listFixtureIds('Coming up', matchStates)).toEqual(['sam-priya']);
});
