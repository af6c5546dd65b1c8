import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Icon } from '../../components/ui/Icon';
import { Fill, Row } from '../../components/ui/Layout';
import { EVENT_STATS } from '../../config/stats';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../styles/tokens';
import { formatEventCount } from '../../utils/statsLabels';

/** A tile for each special event, which opens the matches behind its total. */
export function EventTotals({ groupId, stats }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const openMatches = (event) =>
    navigation.navigate('EventMatches', { groupId, profileId: stats.profile_id, event });

  return (
    <View style={styles.grid}>
      {Object.entries(EVENT_STATS).map(([event, { icon, color, label, pluralLabel }]) => {
        const count = stats.special_events[event];
        const eventIcon = <Icon name={icon} size={24} color={color} />;
        return (
          <Card
            key={event}
            label={formatEventCount(event, count)}
            onPress={() => openMatches(event)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            {!isNarrow && eventIcon}
            <Fill>
              <Row gap="xs">
                {isNarrow && eventIcon}
                <Figure size={24}>{count}</Figure>
              </Row>
              <AppText variant="caption" color="secondaryText">
                {count === 1 ? label : pluralLabel}
              </AppText>
            </Fill>
            <View style={styles.chevron}>
              <Icon name="chevronRight" size={16} color="secondaryText" />
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wideTile: { flexBasis: '100%' },
  chevron: { position: 'absolute', top: 14, right: spacing.sm },
});
