import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { Fill, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { EVENT_STAT_IDS, EVENT_STATS } from '../../config/stats';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { getTint } from '../../styles/themes';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatEventCount, formatWinRate } from '../../utils/statsLabels';
import { formatOrdinal } from '../../utils/text';

export function LeaderboardHeaderRow({ count, onPress }) {
  const styles = useStyles();
  const labelProps = { variant: 'label', color: 'secondaryText', maxFontSizeMultiplier: 1.3 };
  return (
    <CardRow
      index={0}
      count={count}
      label="How ranking works"
      onPress={onPress}
      style={styles.headerRow}
    >
      <Row gap="xs" style={styles.playerHeading}>
        <AppText {...labelProps}>Player</AppText>
        <Icon name="help" size={16} color="primary" />
      </Row>
      <AppText {...labelProps} style={styles.count}>
        P
      </AppText>
      <AppText {...labelProps} style={styles.count}>
        W
      </AppText>
      <AppText {...labelProps} style={styles.winRate}>
        Win
      </AppText>
    </CardRow>
  );
}

export function LeaderboardRow({ groupId, row, index, count }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isOwnRow = useProfileId() === row.profile_id;
  const label = [
    formatOrdinal(row.rank),
    isOwnRow ? `${row.display_name} (you)` : row.display_name,
    `played ${row.played}`,
    `won ${row.won}`,
    formatWinRate(row),
    ...EVENT_STAT_IDS.map((event) => formatEventCount(event, row[event])),
  ].join(', ');

  return (
    <CardRow
      index={index}
      count={count}
      label={label}
      onPress={() => navigation.navigate('PlayerStats', { groupId, profileId: row.profile_id })}
      style={[styles.row, isOwnRow && styles.ownRow]}
    >
      <Figure size={20} color={row.rank === 1 ? 'highlight' : 'secondaryText'} style={styles.rank}>
        {row.rank}
      </Figure>
      {!isNarrow && <Monogram id={row.profile_id} name={row.display_name} />}
      <Fill style={styles.player}>
        <Row gap="xs" style={styles.nameLine}>
          <AppText variant="bodyStrong" numberOfLines={isLargeText ? 3 : 2} style={styles.name}>
            {row.display_name}
          </AppText>
          {isOwnRow && (
            <AppText variant="small" color="primary" style={styles.ownLabel}>
              You
            </AppText>
          )}
        </Row>
        <EventCounts row={row} />
        {isLargeText && (
          <Row gap="xs" style={styles.countsLine}>
            <MatchCounts row={row} />
          </Row>
        )}
      </Fill>
      {!isLargeText && <MatchCounts row={row} />}
    </CardRow>
  );
}

function MatchCounts({ row }) {
  const styles = useStyles();
  return (
    <>
      <Figure size={18} color="secondaryText" style={styles.count}>
        {row.played}
      </Figure>
      <Figure size={18} color="secondaryText" style={styles.count}>
        {row.won}
      </Figure>
      <Figure maxFontSizeMultiplier={1.1} style={styles.winRate}>
        {formatWinRate(row)}
      </Figure>
    </>
  );
}

function EventCounts({ row }) {
  const styles = useStyles();
  return (
    <View style={styles.events}>
      {Object.entries(EVENT_STATS).map(([event, { icon, color }]) => (
        <View key={event} style={styles.event}>
          <Icon name={icon} size={13} color={color} />
          <AppText variant="small" color="secondaryText" style={styles.eventCount}>
            {row[event]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  headerRow: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs },
  playerHeading: { flex: 1 },
  row: { gap: spacing.xs },
  ownRow: { backgroundColor: getTint(theme, 'primary') },
  rank: { minWidth: 18 },
  player: { paddingLeft: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
  nameLine: { flexWrap: 'wrap', rowGap: 0 },
  ownLabel: { flexShrink: 0 },
  countsLine: { justifyContent: 'flex-end' },
  events: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  event: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  eventCount: { fontWeight: '400' },
  count: { minWidth: 24, textAlign: 'right' },
  // Fits "100%", which would otherwise push its row's counts out of their columns.
  winRate: { minWidth: 54, textAlign: 'right' },
}));
