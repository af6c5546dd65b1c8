import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WithdrawEntrantDialog } from './TournamentDialogs';
import { TournamentHero } from './TournamentHero';
import { EntrantRow } from '../../components/tournaments/EntrantRow';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Fill, StackingRow } from '../../components/ui/Layout';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StatTile, StatTileRow } from '../../components/ui/StatTile';
import { Touchable } from '../../components/ui/Touchable';
import { FORMATS } from '../../config/formats';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';

// In list order, so that the players whom the draw waits for come first.
const CHIP_BY_INVITATION_STATE = {
  pending: { label: 'Invited', tone: 'highlight' },
  accepted: { label: 'Accepted', tone: 'success' },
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

  const inviteButton = (
    <Button
      label="Invite more"
      icon="addMember"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('InvitePlayers', { tournamentId: tournament.id })}
    />
  );
  const header = (
    <>
      <TournamentHero tournament={tournament} isAdmin={isAdmin}>
        {isInviting && (
          <StatTileRow>
            <StatTile label="Playing" value={tournament.entrant_count} color="success" />
            <StatTile label="Waiting" value={tournament.pending_count} />
            <StatTile label="Declined" value={declinedCount} />
          </StatTileRow>
        )}
      </TournamentHero>
      {isInviting && (
        <StackingRow trailing={canEdit && inviteButton}>
          <Fill>
            <SectionTitle>Players</SectionTitle>
          </Fill>
        </StackingRow>
      )}
    </>
  );

  function renderEntrant({ item: entrant, index }) {
    const chip = CHIP_BY_INVITATION_STATE[entrant.invitation_state];
    const warning =
      !entrant.is_eligible && `Can’t play ${FORMATS[tournament.format].label}, so will be left out`;
    return (
      <EntrantRow
        groupId={tournament.group_id}
        entrant={entrant}
        status={chip.label}
        subtitle={warning}
        index={index}
        count={entrants.length}
      >
        <View aria-hidden>
          <Chip {...chip} />
        </View>
        {canEdit && entrant.invitation_state !== 'declined' && (
          <Touchable
            label={`Remove ${entrant.display_name}`}
            onPress={() => setEntrantToRemove(entrant)}
            style={styles.removeButton}
          >
            <Icon name="close" size={18} color="secondaryText" />
          </Touchable>
        )}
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

const styles = StyleSheet.create({
  // The touch target extends into the row's padding, which leaves more width for the name.
  removeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
});
