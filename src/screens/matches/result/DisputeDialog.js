import { useForm, useWatch } from 'react-hook-form';

import { MatchActionDialog } from '../../../components/matches/MatchActionDialog';
import { TextField } from '../../../components/ui/TextField';

const REASON_MAX_LENGTH = 200;

export function DisputeDialog({ match, onClose }) {
  const { control } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <MatchActionDialog
      match={match}
      action="dispute"
      body={{ reason }}
      icon="dispute"
      title="Dispute this result?"
      message="It goes to the group’s admins, and won’t count unless they reopen it."
      confirmLabel="Send dispute"
      isDestructive
      onClose={onClose}
    >
      <TextField
        control={control}
        name="reason"
        label="What happened? (optional)"
        hint={`${reason.length} of ${REASON_MAX_LENGTH} characters`}
        maxLength={REASON_MAX_LENGTH}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
    </MatchActionDialog>
  );
}
