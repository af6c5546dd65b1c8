import { View } from 'react-native';

import { NextStepAction } from '../../components/tournaments/NextStepAction';
import { AppText } from '../../components/ui/AppText';
import { Fill, Row } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { describeNextStep } from '../../utils/tournamentLabels';

/** Keeps the viewer's next step in reach while the hero is scrolled away. */
export function NextStepBar({ tournament }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { title, subtitle } = describeNextStep(tournament);
  return (
    <Row style={styles.bar}>
      {isNarrow ? (
        <Fill>
          <AppText variant="captionStrong" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        </Fill>
      ) : (
        <RowText title={title} subtitle={subtitle} />
      )}
      <View style={styles.action}>
        <NextStepAction tournament={tournament} isCompact />
      </View>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  action: { maxWidth: '45%' },
}));
