import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ConfirmResultDialog,
  CorrectResultDialog,
  NoShowDialog,
  ReplayDialog,
} from './FixtureDialogs';
import { FixtureRow } from '../../../components/tournaments/FixtureRow';
import { StartMatchButton } from '../../../components/tournaments/StartMatchButton';
import { AppText } from '../../../components/ui/AppText';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Hint } from '../../../components/ui/Hint';
import { ScreenList } from '../../../components/ui/ScreenList';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useFixtureMatch, useFixtureMatchStates } from '../../../hooks/useFixtureMatch';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../styles/tokens';
import { describePairing } from '../../../utils/fixtures';
import { matchesSearch } from '../../../utils/text';
import { joinDetails } from '../../../utils/tournamentLabels';

// Each tab's section headings by match state, the most pressing first.
const HEADINGS_BY_TAB = {
  open: {
    disputed: 'Needs your ruling',
    awaiting_confirm: 'Waiting for confirmation',
    live: 'Live',
    pending_start: 'Ready to start',
  },
  results: { confirmed: 'Confirmed' },
};

function describeEmptyList({ tab, searchText, tournament }) {
  if (searchText.trim()) return { icon: 'search', title: 'No matches for that name' };
  if (tab === 'results') {
    return { icon: 'match', title: 'No results yet', message: 'Confirmed matches appear here.' };
  }
  const message = tournament.champion_name && `${tournament.champion_name} is the champion.`;
  return { icon: 'trophy', tone: 'highlight', title: 'Nothing left to play', message };
}

function describeAwaitedPlayer(fixture, match) {
  if (match.state !== 'awaiting_confirm' || match.confirmed_a === match.confirmed_b) return null;
  return `Waiting for ${(match.confirmed_a ? fixture.slot_b : fixture.slot_a).label}`;
}

export function FixtureList({ tournament, tab, searchText, ...listProps }) {
  // A dialog belongs to the list, because its fixture's card moves as the match changes state.
  const [dialog, setDialog] = useState(null);
  const matchStates = useFixtureMatchStates(tournament.fixtures);

  const items = Object.entries(HEADINGS_BY_TAB[tab]).flatMap(([state, heading]) => {
    const fixtures = tournament.fixtures.filter(
      (fixture, index) =>
        matchStates[index] === state && matchesSearch(describePairing(fixture), searchText),
    );
    if (fixtures.length === 0) return [];
    // The latest rounds hold the results that can still be corrected.
    if (tab === 'results') fixtures.reverse();
    return [{ id: state, heading: joinDetails(heading, fixtures.length) }, ...fixtures];
  });

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => (item.heading ? 'heading' : 'fixture')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.heading ? (
              <SectionTitle>{item.heading}</SectionTitle>
            ) : (
              <FixtureControls fixture={item} onOpenDialog={setDialog} />
            )}
          </View>
        )}
        empty={<EmptyState {...describeEmptyList({ tab, searchText, tournament })} />}
        {...listProps}
      />
      {dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
    </>
  );
}

function FixtureControls({ fixture, onOpenDialog }) {
  const navigation = useNavigation();
  const match = useFixtureMatch(fixture);
  const { buttonProps: syncProps, isSyncSlow, disabledReason } = useSyncStatus(match.id);
  const getButtonProps = (label) => ({
    label,
    accessibilityLabel: `${label}: ${describePairing(fixture)}`,
    isCompact: true,
  });
  const renderLinkButton = (label, variant) => (
    <Button
      {...getButtonProps(label)}
      variant={variant}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
    />
  );
  const renderDialogButton = (label, Component, variant) => (
    <Button
      {...getButtonProps(label)}
      {...syncProps}
      variant={variant}
      onPress={() => onOpenDialog({ Component, props: { fixture, match } })}
    />
  );
  const { state } = match;

  return (
    <Card style={styles.card}>
      <AppText variant="label" color="secondaryText" align="center">
        {joinDetails(
          fixture.label,
          describeAwaitedPlayer(fixture, match),
          match.by_default && 'By default',
        )}
      </AppText>
      <FixtureRow fixture={fixture} isProminent />
      <ButtonRow>
        {state === 'pending_start' && renderDialogButton('No-show', NoShowDialog, 'secondary')}
        {state === 'pending_start' && (
          <StartMatchButton
            key={match.id}
            matchId={match.id}
            isDisabled={syncProps.isDisabled}
            {...getButtonProps('Start')}
          />
        )}
        {state === 'live' && renderDialogButton('Default', NoShowDialog, 'secondary')}
        {state === 'live' && renderLinkButton('Score')}
        {state === 'awaiting_confirm' && renderLinkButton('Review', 'secondary')}
        {state === 'awaiting_confirm' && renderDialogButton('Confirm', ConfirmResultDialog)}
        {state === 'disputed' && renderLinkButton('Review dispute')}
        {state === 'confirmed' && renderDialogButton('Replay', ReplayDialog, 'danger')}
        {state === 'confirmed' && renderDialogButton('Correct', CorrectResultDialog, 'secondary')}
      </ButtonRow>
      {isSyncSlow && <Hint>This match {disabledReason}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  card: { gap: spacing.xs },
});
