import { describeNotification } from './notifications';
import { buildMatch, buildNotification, buildRack, PRIYA, SAM } from '../../test/fixtures';
import { MIA } from '../../test/tournamentFixtures';

const FORMER_MEMBER = { ...PRIYA, display_name: 'Former member', is_member: false };
const LOST_MATCH = buildMatch({ racks: [1, 2, 3].map((seq) => buildRack(seq, PRIYA)) });

const getTitle = (overrides, profileId = SAM.id) =>
  describeNotification(buildNotification(overrides), profileId).title;

test.each([
  ['Priya asked for a Race to 3', { outcome: 'declined' }],
  [
    'Former member asked for a Race to 3',
    { outcome: 'cancelled', actor: FORMER_MEMBER, match: buildMatch({ player_b: FORMER_MEMBER }) },
  ],
  [
    'Final: you v Priya',
    { message_key: 'fixture_ready', actor: null, match: buildMatch({ fixture_label: 'Final' }) },
  ],
  ['You lost to Priya 0–3', { message_key: 'confirmation_requested', match: LOST_MATCH }],
  ['Your result with Priya', { message_key: 'confirmation_requested', outcome: 'reopened' }],
  ['Priya disputed your result', { message_key: 'match_disputed' }],
  ['Priya voided your match', { message_key: 'admin_voided' }],
  ['Mia Wong reopened your match with Priya', { message_key: 'admin_reopened', actor: MIA }],
])('a player reads "%s"', (expectedTitle, overrides) => {
  expect(getTitle(overrides)).toBe(expectedTitle);
});

test('an admin reads both players of a dispute', () => {
  expect(getTitle({ message_key: 'match_disputed' }, MIA.id)).toBe(
    'Priya disputed the result with Sam',
  );
});
