import { describePairing, getFixtureResult } from './fixtures';
import { formatCount, formatOrdinal, joinDetails } from './text';
import { FORMATS } from '../config/formats';
import { TOURNAMENT_TYPES } from '../config/tournaments';

/** Returns, for example, "Double-Life · Race to 5". */
export function describeSetup({ type, format }) {
  return joinDetails(TOURNAMENT_TYPES[type].shortLabel, FORMATS[format].label);
}

export function describeProgress({ progress }) {
  return `${progress.played} of ${progress.total} played`;
}

export function describeAnswers({ entrant_count: acceptedCount, pending_count: pendingCount }) {
  return joinDetails(`${acceptedCount} accepted`, pendingCount > 0 && `${pendingCount} to answer`);
}

/** Returns, for example, "joint 3rd". */
export function describeRank(rank, entrants) {
  const isShared = entrants.filter((entrant) => entrant.final_rank === rank).length > 1;
  return `${isShared ? 'joint ' : ''}${formatOrdinal(rank)}`;
}

/** Returns how a finished tournament was won, such as "Beat Sam Carter 5–4 in the final". */
export function describeWinningResult({ fixtures }) {
  const fixture = fixtures.at(-1);
  const round = fixture.label.toLowerCase();
  if (fixture.decision !== 'played') return `Won the ${round} by walkover`;

  const { loserName, score } = getFixtureResult(fixture, fixture.match);
  return `Beat ${loserName} ${score} in the ${round}`;
}

/**
 * Returns the `title` and `subtitle` for the server's `next_step`, and the `linkLabel` and
 * `linkedFixture` of a button if the step is best followed by opening a match.
 */
export function describeNextStep(tournament) {
  const {
    kind,
    fixture,
    opponent,
    awaited_fixture: awaitedFixture,
    ...step
  } = tournament.next_step;
  const lives = step.lives_left && `${formatCount(step.lives_left, 'life', 'lives')} left`;
  const describeMatchStep = (title, linkLabel) => ({
    title,
    subtitle: joinDetails(fixture.label, lives),
    linkLabel,
    linkedFixture: fixture,
  });

  switch (kind) {
    case 'invited':
      return { title: 'You’re invited', subtitle: 'Accept to be in the draw' };
    case 'wait_for_start':
      return { title: 'You’re in', subtitle: 'The draw is made when an admin presses Start' };
    case 'play':
      return describeMatchStep(`You’re up against ${opponent.label}`);
    case 'live':
      return describeMatchStep(`You’re playing ${opponent.label}`, 'Back to the table');
    case 'confirm':
      return describeMatchStep(`Confirm your result with ${opponent.label}`, 'Check result');
    case 'wait_for_confirmation':
      return describeMatchStep(`Waiting for ${opponent.label} to confirm`, 'View result');
    case 'disputed':
      return describeMatchStep('Your result is with the admins', 'View dispute');
    case 'wait_for_match':
      return {
        title: `Waiting for ${awaitedFixture ? describePairing(awaitedFixture) : 'an opponent'}`,
        subtitle: joinDetails(`Your next match: ${fixture.label}`, lives),
        linkLabel: awaitedFixture && 'Follow that match',
        linkedFixture: awaitedFixture,
      };
    case 'wait_for_groups':
      return {
        title: 'Your group matches are done',
        subtitle: 'The knockout is drawn when every group has finished',
      };
    case 'withdrawn':
      return { title: 'You’ve withdrawn', subtitle: 'Your remaining matches are walkovers' };
    case 'eliminated':
      return {
        title: `You finished ${describeRank(step.final_rank, tournament.entrants)}`,
        subtitle: `Out of ${formatCount(tournament.entrant_count, 'player')}`,
      };
    default:
      return { title: 'You’re the champion' };
  }
}
