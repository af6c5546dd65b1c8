import { MutationDialog } from '../../components/ui/MutationDialog';
import { INLINE_ERRORS } from '../../hooks/queries/queryClient';
import { useTournamentAction } from '../../hooks/queries/tournaments';
import { useProfileId } from '../../stores/authStore';
import { formatCount } from '../../utils/text';

function TournamentActionDialog({ tournament, action, ...props }) {
  const mutation = useTournamentAction(tournament.id, action, { meta: INLINE_ERRORS });
  return <MutationDialog mutation={mutation} {...props} />;
}

export function StartWithoutAnswersDialog({ tournament, onClose }) {
  const unanswered = formatCount(tournament.pending_count, 'player hasn’t', 'players haven’t');
  return (
    <TournamentActionDialog
      tournament={tournament}
      action="start"
      icon="clock"
      title={`Start with ${tournament.entrant_count} players?`}
      message={`${unanswered} answered yet and will be left out. Nobody can join after the draw.`}
      confirmLabel="Start now"
      cancelLabel="Wait"
      onClose={onClose}
    />
  );
}

export function CancelTournamentDialog({ tournament, onClose }) {
  const consequence = tournament.started_at
    ? 'Unfinished matches are voided and there will be no champion. Confirmed matches still count.'
    : 'Every invitation is closed.';
  return (
    <TournamentActionDialog
      tournament={tournament}
      action="cancel"
      icon="void"
      title={`Cancel ${tournament.name}?`}
      message={`${consequence} This can’t be undone.`}
      confirmLabel="Cancel tournament"
      cancelLabel="Keep it"
      isDestructive
      onClose={onClose}
    />
  );
}

function describeWithdrawal({ isRunning, isViewer, name }) {
  if (isRunning) {
    return {
      title: isViewer ? 'Withdraw from this tournament?' : `Withdraw ${name}?`,
      message: `${isViewer ? 'You' : 'They'} lose every remaining match by walkover, and any unfinished one is voided. This can’t be undone.`,
      confirmLabel: 'Withdraw',
    };
  }
  return isViewer
    ? {
        title: 'Drop out of this tournament?',
        message: 'You can change your mind until it starts.',
        confirmLabel: 'Drop out',
      }
    : {
        title: `Remove ${name}?`,
        message: 'You can invite them again until the tournament starts.',
        confirmLabel: 'Remove',
      };
}

export function WithdrawEntrantDialog({ tournament, entrant, onClose }) {
  const isViewer = entrant.profile_id === useProfileId();
  const isRunning = tournament.state === 'running';
  return (
    <TournamentActionDialog
      tournament={tournament}
      action="withdrawals"
      variables={{ profile_id: entrant.profile_id }}
      icon="removeMember"
      isDestructive
      onClose={onClose}
      {...describeWithdrawal({ isRunning, isViewer, name: entrant.display_name })}
    />
  );
}
