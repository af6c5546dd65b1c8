import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { MatchActionDialog } from '../../../components/matches/MatchActionDialog';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Dialog } from '../../../components/ui/Dialog';
import { Monogram } from '../../../components/ui/Monogram';
import { useMatchAction } from '../../../hooks/queries/matches';
import { INLINE_ERRORS } from '../../../hooks/queries/queryClient';
import { getFixtureResult } from '../../../utils/fixtures';

const RESET_NOTICE = 'Later matches that depend on it are redrawn.';

function describeResult(fixture, match) {
  const { winnerName, loserName, score } = getFixtureResult(fixture, match);
  return `${winnerName} beat ${loserName} ${score}.`;
}

/** Confirms `match` for both players, at the revision that the admin saw. */
export function ConfirmResultDialog({ fixture, match, onClose }) {
  return (
    <MatchActionDialog
      match={match}
      action="admin-confirm"
      body={{ score_revision: match.score_revision }}
      icon="success"
      title="Confirm for both players?"
      message={`${describeResult(fixture, match)} The result counts straight away.`}
      confirmLabel="Confirm result"
      onClose={onClose}
    />
  );
}

/** Declares a Loss by Default and confirms it, so that the bracket moves on in one step. */
export function DeclareDefaultDialog({ fixture, match, onClose }) {
  const [loserId, setLoserId] = useState(null);
  const defaultMutation = useMatchAction(match.id, 'default', { meta: INLINE_ERRORS });
  const confirmMutation = useMatchAction(match.id, 'admin-confirm');

  // If only the confirmation fails, the match is listed with its own Confirm button.
  const confirmDefault = ({ score_revision }) =>
    confirmMutation.mutate({ score_revision }, { onSettled: onClose });

  return (
    <Dialog
      icon="lossByDefault"
      title="Who loses by default?"
      message="Their opponent wins the match straight away, and the default goes on their record."
      confirmLabel="Loss by Default"
      isDestructive
      isConfirmDisabled={loserId === null}
      isPending={defaultMutation.isPending || confirmMutation.isPending}
      error={defaultMutation.error}
      onConfirm={() => defaultMutation.mutate({ loser_id: loserId }, { onSuccess: confirmDefault })}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label="Loser">
        {[fixture.slot_a, fixture.slot_b].map(({ profile_id: profileId, label }, index) => (
          <ChoiceRow
            key={profileId}
            index={index}
            count={2}
            leading={<Monogram id={profileId} name={label} />}
            label={label}
            isChecked={profileId === loserId}
            onPress={() => setLoserId(profileId)}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** Reopens a confirmed match and shows its scoreboard. */
export function CorrectResultDialog({ fixture, match, onClose }) {
  const navigation = useNavigation();

  return (
    <MatchActionDialog
      match={match}
      action="reopen"
      icon="edit"
      title="Correct this result?"
      message={`${describeResult(fixture, match)} The ${match.by_default ? 'default' : 'deciding rack'} is taken back, so you can score the right ending. ${RESET_NOTICE}`}
      confirmLabel="Reopen match"
      onSuccess={() => navigation.navigate('Match', { matchId: match.id })}
      onClose={onClose}
    />
  );
}

export function ReplayDialog({ fixture, match, onClose }) {
  return (
    <MatchActionDialog
      match={match}
      action="void"
      icon="refresh"
      title="Replay this match?"
      message={`${describeResult(fixture, match)} That result is voided and the players start again from 0–0. ${RESET_NOTICE}`}
      confirmLabel="Void and replay"
      isDestructive
      onClose={onClose}
    />
  );
}
