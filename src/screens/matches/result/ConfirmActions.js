import { useState } from 'react';

import { Banner } from '../../../components/ui/Banner';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Hint } from '../../../components/ui/Hint';
import { useMatchAction, useRemoveDefault } from '../../../hooks/queries/matches';
import { useIsSettled } from '../../../hooks/useIsSettled';
import { useMatchRole } from '../../../hooks/useMatchRole';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { formatDeadline } from '../../../utils/dates';
import { getSidesFrom } from '../../../utils/matchSides';
import { UndoRackButton } from '../UndoRackButton';
import { DisputeDialog } from './DisputeDialog';

export function ConfirmActions({ match }) {
  const { profileId, isPlayer, isOrganiser, canScore } = useMatchRole(match);
  const { disabledReason, buttonProps } = useSyncStatus(match.id);
  const [isDisputeOpen, setIsDisputeOpen] = useState(false);
  const [own, opponent] = getSidesFrom(match, profileId);
  const needsOwnConfirmation = isPlayer && !own.hasConfirmed;

  return (
    <>
      {disabledReason && canScore ? (
        <Hint>Confirming or disputing {disabledReason}</Hint>
      ) : (
        match.auto_confirm_at && (
          <Hint>Confirms automatically on {formatDeadline(match.auto_confirm_at)}</Hint>
        )
      )}
      {needsOwnConfirmation && <ConfirmButton match={match} action="confirm" label="Confirm" />}
      {isOrganiser && !needsOwnConfirmation && <ConfirmForBothButton match={match} />}
      {isPlayer && own.hasConfirmed && !isOrganiser && (
        <Banner tone="primary" icon="clock" title={`Waiting for ${opponent.shortName}`} />
      )}
      {canScore && (
        <ButtonRow>
          {own.isMember && opponent.isMember && <UndoButton match={match} />}
          {isPlayer && (
            <Button
              label="Dispute"
              variant="danger"
              {...buttonProps}
              onPress={() => setIsDisputeOpen(true)}
            />
          )}
        </ButtonRow>
      )}
      {isDisputeOpen && <DisputeDialog match={match} onClose={() => setIsDisputeOpen(false)} />}
    </>
  );
}

// It replaces Confirm for an admin who plays, and a double tap must not speak for the opponent.
function ConfirmForBothButton({ match }) {
  const isSettled = useIsSettled(match.score_revision);
  return (
    <ConfirmButton
      match={match}
      action="admin-confirm"
      label="Confirm for both players"
      isPending={!isSettled}
    />
  );
}

function ConfirmButton({ match, action, label, isPending = false }) {
  const { buttonProps } = useSyncStatus(match.id);
  const mutation = useMatchAction(match.id, action);
  return (
    <Button
      label={label}
      icon="check"
      isDisabled={buttonProps.isDisabled}
      isPending={isPending || buttonProps.isPending || mutation.isPending}
      onPress={() => mutation.mutate({ score_revision: match.score_revision })}
    />
  );
}

function UndoButton({ match }) {
  const { buttonProps } = useSyncStatus(match.id);
  const removeDefaultMutation = useRemoveDefault(match.id);
  if (!match.by_default) return <UndoRackButton match={match} />;
  return (
    <Button
      label="Undo default"
      variant="secondary"
      isDisabled={buttonProps.isDisabled}
      isPending={removeDefaultMutation.isPending}
      onPress={removeDefaultMutation.mutate}
    />
  );
}
