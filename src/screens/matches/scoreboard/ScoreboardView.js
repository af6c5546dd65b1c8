import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/Button';
import { LiveChip } from '../../../components/ui/Chip';
import { Figure } from '../../../components/ui/Figure';
import { Hint } from '../../../components/ui/Hint';
import { Screen, ScreenContent } from '../../../components/ui/Screen';
import { FORMATS } from '../../../config/formats';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useMatchRole } from '../../../hooks/useMatchRole';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useTheme } from '../../../hooks/useTheme';
import { getSides } from '../../../utils/matchSides';
import { AdminActionNote } from '../AdminActionNote';
import { LossByDefaultButton } from '../LossByDefaultButton';
import { MatchMenu } from '../MatchMenu';
import { SyncBanners } from '../SyncBanners';
import { UndoRackButton } from '../UndoRackButton';
import { AbandonBanner } from './AbandonBanner';
import { RackSheet } from './RackSheet';
import { ScoreHalf } from './ScoreHalf';
import { useRecentRemoteRack } from './useRecentRemoteRack';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../styles/tokens';

export function ScoreboardView({ match }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { profileId, isPlayer, canScore } = useMatchRole(match);
  const recentRemoteRack = useRecentRemoteRack(match);
  const [rackWinnerId, setRackWinnerId] = useState(null);

  // With large text the controls scroll, because a footer and a banner would hide both halves.
  const isLargeText = useIsLargeText();
  const controls = canScore ? <ScoringControls match={match} /> : <SpectatorHint match={match} />;
  const actions = (
    <>
      <ConnectionIndicator matchId={match.id} />
      <MatchMenu match={match} />
    </>
  );

  return (
    <Screen
      title={<ScoreboardTitle match={match} />}
      actions={actions}
      footer={!isLargeText && controls}
      hasOfflineBanner={false}
      hasFooterDivider={false}
    >
      <ScreenContent style={[styles.content, isLargeText && styles.contentWithControls]}>
        <SyncBanners match={match} />
        <AdminActionNote match={match} />
        {isPlayer && match.abandon_requested_by_id && <AbandonBanner match={match} />}
        {getSides(match).map((side) => (
          <ScoreHalf
            key={side.id}
            match={match}
            side={side}
            isViewer={side.id === profileId}
            onPress={canScore ? () => setRackWinnerId(side.id) : undefined}
          />
        ))}
        {isLargeText && controls}
      </ScreenContent>
      {rackWinnerId && (
        <RackSheet
          match={match}
          winnerId={rackWinnerId}
          recentRemoteRack={recentRemoteRack}
          onClose={() => setRackWinnerId(null)}
        />
      )}
    </Screen>
  );
}

function ScoreboardTitle({ match }) {
  return (
    <>
      <Figure role="heading" size={28} numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {FORMATS[match.format].label}
      </Figure>
      {match.tournament_id && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {match.fixture_label} · {match.tournament_name}
        </AppText>
      )}
    </>
  );
}

function ConnectionIndicator({ matchId }) {
  const { colors } = useTheme();
  const { isOffline, isSyncSlow } = useSyncStatus(matchId);
  if (isOffline) return null;
  return isSyncSlow ? (
    <ActivityIndicator aria-label="Syncing" color={colors.primary} />
  ) : (
    <LiveChip />
  );
}

function SpectatorHint({ match }) {
  return <Hint>Rack {match.racks.length + 1} · You’re watching</Hint>;
}

function ScoringControls({ match }) {
  const { disabledReason } = useSyncStatus(match.id);
  const hasIcons = !useIsNarrow();
  return (
    <>
      <Hint>
        Rack {match.racks.length + 1} · Tap the winner’s half
        {disabledReason && `\nLoss by Default ${disabledReason}`}
      </Hint>
      <ButtonRow>
        <UndoRackButton match={match} icon={hasIcons && 'undo'} />
        <LossByDefaultButton match={match} hasIcon={hasIcons} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingBottom: 0 },
  contentWithControls: { paddingBottom: spacing.md },
  title: { letterSpacing: 1, textTransform: 'uppercase' },
});
