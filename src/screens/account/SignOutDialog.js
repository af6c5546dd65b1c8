import { Dialog } from '../../components/ui/Dialog';
import { useSignOut } from '../../hooks/queries/auth';
import { useMatchStore } from '../../stores/matchStore';
import { formatCount } from '../../utils/text';

function describeUnsentOperations(operations) {
  const rackCount = operations.filter(({ type }) => type === 'rack').length;
  const undoCount = operations.length - rackCount;
  return [
    rackCount > 0 && formatCount(rackCount, 'rack'),
    undoCount > 0 && formatCount(undoCount, 'undo'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function SignOutDialog({ onClose }) {
  const signOutMutation = useSignOut();
  const queues = useMatchStore((state) => state.queues);
  const operations = Object.values(queues).flatMap((queue) => queue.operations);
  const wording =
    operations.length > 0
      ? {
          title: `${describeUnsentOperations(operations)} not sent yet`,
          message:
            'Signing out now loses that scoring for good. Get back online and open the match to keep it.',
          confirmLabel: 'Sign out anyway',
          isDestructive: true,
        }
      : {
          title: 'Sign out?',
          message: 'This phone forgets your groups and matches until you sign in again.',
          confirmLabel: 'Sign out',
        };

  return (
    <Dialog
      {...wording}
      icon="signOut"
      isPending={signOutMutation.isPending}
      onConfirm={signOutMutation.mutate}
      onCancel={onClose}
    />
  );
}
