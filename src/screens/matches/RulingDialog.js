import { MatchActionDialog } from '../../components/matches/MatchActionDialog';

function describeRuling(match, action) {
  const isConfirmed = match.state === 'confirmed';
  if (action === 'reopen') {
    return {
      icon: 'undo',
      title: 'Reopen this match?',
      message: `The ${match.by_default ? 'default' : 'deciding rack'} is removed and play continues.${isConfirmed ? ' The result leaves the leaderboard.' : ''}`,
      confirmLabel: 'Reopen match',
    };
  }
  return {
    icon: 'void',
    title: 'Void this match?',
    message: match.tournament_fixture_id
      ? 'It won’t count, and the players will have to play this fixture again.'
      : 'It won’t count towards any stats. This can’t be undone.',
    confirmLabel: 'Void match',
    isDestructive: true,
  };
}

/** An admin's ruling. `action` is 'reopen' or 'void'. */
export function RulingDialog({ match, action, onClose }) {
  return (
    <MatchActionDialog
      match={match}
      action={action}
      onClose={onClose}
      {...describeRuling(match, action)}
    />
  );
}
