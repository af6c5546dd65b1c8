import { describeNextStep, describeWinningResult } from './tournamentLabels';
import { SAM } from '../../test/fixtures';
import {
  buildFinal,
  buildFinishedTournament,
  buildFixture,
  buildFixtureMatch,
  buildNextStep,
  LEO,
  MIA,
} from '../../test/tournamentFixtures';

const fixture = buildFinal([SAM, MIA]);

function describeStep(kind, overrides) {
  const nextStep = buildNextStep(kind, { fixture, opponent: fixture.slot_b, ...overrides });
  return describeNextStep(buildFinishedTournament({ next_step: nextStep }));
}

test.each([
  ['invited', 'You’re invited'],
  ['wait_for_start', 'You’re in'],
  ['play', 'You’re up against Mia Wong'],
  ['live', 'You’re playing Mia Wong'],
  ['confirm', 'Confirm your result with Mia Wong'],
  ['wait_for_confirmation', 'Waiting for Mia Wong to confirm'],
  ['disputed', 'Your result is with the admins'],
  ['wait_for_groups', 'Your group matches are done'],
  ['withdrawn', 'You’ve withdrawn'],
  ['champion', 'You’re the champion'],
])('the step %s reads "%s"', (kind, title) => {
  expect(describeStep(kind).title).toBe(title);
});

test('a waiting entrant is told which match they wait for', () => {
  const step = describeStep('wait_for_match', { awaited_fixture: buildFixture([MIA, LEO]) });

  expect(step.title).toBe('Waiting for Mia Wong v Leo Park');
});

test('a Double-Life entrant is told their lives', () => {
  expect(describeStep('play', { lives_left: 1 }).subtitle).toBe('Final · 1 life left');
});

test('a shared rank is joint', () => {
  expect(describeStep('eliminated', { final_rank: 3 }).title).toBe('You finished joint 3rd');
});

test.each([
  ['Beat Sam Carter 3–2 in the final', 'played', { score_a: 2, score_b: 3 }],
  ['Beat Sam Carter by default in the final', 'played', { by_default: true }],
  ['Won the final by walkover', 'walkover', null],
])('a winning result reads "%s"', (text, decision, score) => {
  const match = score && buildFixtureMatch({ state: 'confirmed', ...score });
  const fixtures = [{ ...fixture, decision, match, winner_id: MIA.id }];

  expect(describeWinningResult({ fixtures })).toBe(text);
});
