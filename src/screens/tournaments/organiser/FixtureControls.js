import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  ConfirmResultDialog,
  CorrectResultDialog,
  DeclareDefaultDialog,
  ReplayDialog,
} from './FixtureDialogs';
import { FixtureRow } from '../../../components/tournaments/FixtureRow';
import { StartMatchButton } from '../../../components/tournaments/StartMatchButton';
import { AppText } from '../../../components/ui/AppText';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Hint } from '../../../components/ui/Hint';
import { useFixtureMatch } from '../../../hooks/useFixtureMatch';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../styles/tokens';
import { describePairing } from '../../../utils/fixtures';
import { joinDetails } from '../../../utils/text';

function describeAwaitedPlayer(fixture, match) {
  if (match.state !== 'awaiting_confirm' || match.confirmed_a === match.confirmed_b) return null;
  return `Waiting for ${(match.confirmed_a ? fixture.slot_b : fixture.slot_a).label}`;
}

/** A fixture with what an admin can do to its match. `onOpenDialog` takes `{Component, props}`. */
export function FixtureControls({ fixture, onOpenDialog }) {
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
        {state === 'pending_start' &&
          renderDialogButton('No-show', DeclareDefaultDialog, 'secondary')}
        {state === 'pending_start' && (
          <StartMatchButton
            key={match.id}
            matchId={match.id}
            isDisabled={syncProps.isDisabled}
            {...getButtonProps('Start')}
          />
        )}
        {state === 'live' && renderDialogButton('Default', DeclareDefaultDialog, 'secondary')}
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

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
