import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Decoration, Row } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';
import { Sheet } from '../../components/ui/Sheet';
import {
  DIVISION_WINDOW_SIZE,
  EVENT_STATS,
  MIN_PRO_MATCH_COUNT,
  PROMOTION_PERCENT,
  RELEGATION_PERCENT,
} from '../../config/stats';
import { spacing } from '../../styles/tokens';

const RULES = [
  {
    icon: 'success',
    tone: 'success',
    title: 'Only confirmed matches count',
    text: 'Each format has its own table, with matches played (P) and won (W).',
  },
  {
    icon: 'leaderboard',
    tone: 'primary',
    title: 'Win percentage comes first',
    text: 'Then wins, then head to head. Players who are still level share a rank.',
  },
  {
    icon: 'crown',
    tone: 'highlight',
    title: 'Turning Pro',
    text: `Play at least ${MIN_PRO_MATCH_COUNT} matches in a format, and win ${PROMOTION_PERCENT}% or more of your last ${DIVISION_WINDOW_SIZE}.`,
  },
  {
    icon: 'arrowDown',
    tone: 'danger',
    title: 'Staying Pro',
    text: `You only drop back to Amateur when that win rate falls below ${RELEGATION_PERCENT}%.`,
  },
];

export function RankingSheet({ onClose }) {
  return (
    <Sheet title="How ranking works" onClose={onClose}>
      <Column gap="lg" style={styles.content}>
        {RULES.map(({ icon, tone, title, text }) => (
          <Row key={title}>
            <Decoration>
              <IconCircle icon={icon} tone={tone} />
            </Decoration>
            <RowText title={title} subtitle={text} numberOfLines={0} />
          </Row>
        ))}
        <View style={styles.legend}>
          {Object.values(EVENT_STATS).map(({ icon, color, pluralLabel }) => (
            <Row key={icon} gap="sm" style={styles.legendItem}>
              <Icon name={icon} size={16} color={color} />
              <AppText variant="caption" color="secondaryText">
                {pluralLabel}
              </AppText>
            </Row>
          ))}
        </View>
      </Column>
      <Button label="Got it" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legendItem: { minWidth: '50%' },
});
