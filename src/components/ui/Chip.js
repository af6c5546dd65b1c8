import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LIVE_MATCH_CHIP } from '../../config/matchChips';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';

/** A small status pill in the theme colour `tone`. */
export function Chip({ label, tone = 'secondaryText', icon, hasDot = false }) {
  const theme = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(theme, tone) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: theme.colors[tone] }]} />}
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="small"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export function LiveChip() {
  return <Chip {...LIVE_MATCH_CHIP} />;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
