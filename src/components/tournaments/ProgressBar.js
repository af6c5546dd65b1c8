import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';

/** Decorative: the text beside it states the same progress. */
export function ProgressBar({ value, total }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { flex: value }]} />
      <View style={{ flex: total - value }} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
