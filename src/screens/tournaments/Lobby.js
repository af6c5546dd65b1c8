import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { StartWithoutAnswersDialog, WithdrawEntrantDialog } from './TournamentDialogs';
import { TournamentHero } from './TournamentHero';
import { EntrantRow } from '../../components/tournaments/EntrantRow';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Hint } from '../../components/ui/Hint';
import { Icon } from '../../components/ui/Icon';
import { Fill, Row } from '../../components/ui/Layout';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StatTile } from '../../components/ui/StatTile';
import { FORMATS } from '../../config/formats';
import { useTournamentAction } from '../../hooks/queries/tournaments';

const CHIP_BY_INVITATION_STATE = {
  accepted: { label: 'Accepted', tone: 'success' },
  pending: { label: 'Invited', tone: 'highlight' },
  declined: { label: 'Declined' },
};
const INVITATION_STATE_ORDER = Object.keys(CHIP_BY_INVITATION_STATE);

const getSortIndex = (entrant) => INVITATION_STATE_ORDER.indexOf(entrant.invitation_state);

/** A tournament before Start: who has answered and, for admins, a way to invite and remove. */
export function Lobby({ tournament, isAdmin, onRefresh }) {
  const navigation = useNavigation();
  const [entrantToRemove, setEntrantToRemove] = useState(null);
  const isInviting = tournament.state === 'inviting';
  const canEdit = isAdmin && isInviting;
  const entrants = tournament.entrants
    .filter((entrant) => isInviting && entrant.is_member && !entrant.is_closed)
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
  const declinedCount = entrants.filter((item) => item.invitation_state === 'declined').length;

  const header = (
    <>
      <TournamentHero tournament={tournament} isAdmin={isAdmin}>
        {isInviting && (
          <Row gap="sm">
            <StatTile label="Playing" value={tournament.entrant_count} color="success" />
            <StatTile label="Waiting" value={tournament.pending_count} />
            <StatTile label="Declined" value={declinedCount} />
          </Row>
        )}
      </TournamentHero>
      {isInviting && (
        <Row>
          <Fill>
            <SectionTitle>Players</SectionTitle>
          </Fill>
          {canEdit && (
            <Button
              label="Invite more"
              icon="addMember"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('InvitePlayers', { tournamentId: tournament.id })}
            />
          )}
        </Row>
      )}
    </>
  );

  function renderEntrant({ item: entrant, index }) {
    const chip = CHIP_BY_INVITATION_STATE[entrant.invitation_state];
    const warning =
      !entrant.is_eligible && `Can’t play ${FORMATS[tournament.format].label}, so will be left out`;
    const removalProps = canEdit &&
      entrant.invitation_state !== 'declined' && {
        label: [entrant.display_name, chip.label, warning].filter(Boolean).join(', '),
        accessibilityHint: 'Removes this player',
        onPress: () => setEntrantToRemove(entrant),
      };
    return (
      <EntrantRow
        entrant={entrant}
        subtitle={warning}
        index={index}
        count={entrants.length}
        {...removalProps}
      >
        <Row gap="xs">
          <Chip {...chip} />
          {removalProps && <Icon name="close" size={18} color="secondaryText" />}
        </Row>
      </EntrantRow>
    );
  }

  return (
    <>
      <ScreenList
        data={entrants}
        keyExtractor={(entrant) => entrant.profile_id}
        renderItem={renderEntrant}
        header={header}
        onRefresh={onRefresh}
      />
      {entrantToRemove && (
        <WithdrawEntrantDialog
          tournament={tournament}
          entrant={entrantToRemove}
          onClose={() => setEntrantToRemove(null)}
        />
      )}
    </>
  );
}

export function StartTournamentFooter({ tournament }) {
  const [isAsking, setIsAsking] = useState(false);
  const startMutation = useTournamentAction(tournament.id, 'start');
  const blocker = tournament.start_blocker;
  return (
    <>
      <Hint>{blocker?.message ?? `Makes the draw for ${tournament.entrant_count} players.`}</Hint>
      <Button
        label="Start"
        icon="play"
        isDisabled={Boolean(blocker)}
        isPending={startMutation.isPending}
        onPress={tournament.pending_count > 0 ? () => setIsAsking(true) : startMutation.mutate}
      />
      {isAsking && (
        <StartWithoutAnswersDialog tournament={tournament} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
