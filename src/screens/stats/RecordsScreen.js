import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALL_FORMATS_OPTIONS, FormatSelector } from './FormatSelector';
import { PlayerLink } from '../../components/stats/PlayerLink';
import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Decoration, Fill, StackingRow } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { RowText } from '../../components/ui/RowText';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { Touchable } from '../../components/ui/Touchable';
import { EVENT_STATS } from '../../config/stats';
import { useEventRecords } from '../../hooks/queries/stats';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatEventCount } from '../../utils/statsLabels';
import { formatOrdinal } from '../../utils/text';

const ROW_HEIGHT = 48;

export function RecordsScreen({ route }) {
  const { groupId } = route.params;
  const [format, setFormat] = useState(null);
  const recordsQuery = useEventRecords(groupId, format);

  return (
    <Screen title="Group records">
      <ScreenContent onRefresh={recordsQuery.refetch}>
        <FormatSelector formats={ALL_FORMATS_OPTIONS} value={format} onChange={setFormat} />
        {recordsQuery.data?.map((record) => (
          <RecordCard key={record.event} groupId={groupId} format={format} record={record} />
        )) ?? <QueryPlaceholder query={recordsQuery} skeletonHeights={[210, 210, 210]} />}
      </ScreenContent>
    </Screen>
  );
}

function RecordCard({ groupId, format, record: { event, total, leaders } }) {
  const navigation = useNavigation();
  const { icon, color, pluralLabel, description } = EVENT_STATS[event];
  const rowCount = 1 + Math.max(1, leaders.length);
  const openMatches = (profileId) =>
    navigation.navigate('EventMatches', { groupId, profileId, event, format });

  return (
    <View>
      <CardRow
        index={0}
        count={rowCount}
        accessible
        role="heading"
        aria-label={`${formatEventCount(event, total)} in the group`}
        style={styles.headerRow}
      >
        <Decoration>
          <IconCircle icon={icon} tone={color} />
        </Decoration>
        <Fill>
          <StackingRow trailing={<EventTotal total={total} color={color} />}>
            <RowText title={pluralLabel} subtitle={description} />
          </StackingRow>
        </Fill>
      </CardRow>
      {leaders.length === 0 && (
        <CardRow index={1} count={rowCount} style={styles.emptyRow}>
          <AppText variant="caption" color="secondaryText">
            {format ? 'None in this format yet' : 'None yet'}
          </AppText>
        </CardRow>
      )}
      {leaders.map((leader, index) => (
        <CardRow key={leader.profile_id} index={index + 1} count={rowCount} style={styles.row}>
          <PlayerLink
            groupId={groupId}
            profileId={leader.profile_id}
            label={`${formatOrdinal(leader.rank)}, ${leader.display_name}`}
            style={styles.player}
          >
            <Figure
              size={20}
              color={leader.rank === 1 ? color : 'secondaryText'}
              style={styles.rank}
            >
              {leader.rank}
            </Figure>
            <Decoration>
              <Monogram id={leader.profile_id} name={leader.display_name} size={30} />
            </Decoration>
            <RowText title={leader.display_name} />
          </PlayerLink>
          <Touchable
            label={`${leader.display_name}’s ${formatEventCount(event, leader.count)}`}
            onPress={() => openMatches(leader.profile_id)}
            style={styles.count}
          >
            <Figure>{leader.count}</Figure>
            <Icon name="chevronRight" color="secondaryText" />
          </Touchable>
        </CardRow>
      ))}
    </View>
  );
}

function EventTotal({ total, color }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.totalLine : styles.total}>
      <Figure size={26} color={color}>
        {total}
      </Figure>
      <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>
        Total
      </AppText>
    </View>
  );
}

const touchableRow = { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' };

const styles = StyleSheet.create({
  headerRow: { paddingVertical: spacing.md },
  total: { alignItems: 'flex-end' },
  totalLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  emptyRow: { minHeight: ROW_HEIGHT },
  row: { minHeight: ROW_HEIGHT, gap: 0, paddingVertical: 0, paddingRight: spacing.sm },
  player: { ...touchableRow, flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  rank: { minWidth: 14 },
  count: { ...touchableRow, minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end', gap: spacing.xs },
});
