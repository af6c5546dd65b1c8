import { StyleSheet, View } from 'react-native';

import { NextStepAction } from '../../components/tournaments/NextStepAction';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { spacing } from '../../styles/tokens';
import { describeNextStep } from '../../utils/tournamentLabels';

/** Keeps the viewer's next step in reach while the hero is scrolled away. */
export function NextStepBar({ tournament }) {
  return (
    <Card style={styles.bar}>
      <AppText variant="captionStrong" numberOfLines={3} style={styles.title}>
        {describeNextStep(tournament).title}
      </AppText>
      <View style={styles.action}>
        <NextStepAction tournament={tournament} isCompact />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    boxShadow: '0 6px 20px #00000040',
  },
  title: { flex: 1 },
  action: { maxWidth: '55%' },
});
