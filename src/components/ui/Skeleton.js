import { ActivityIndicator, View } from 'react-native';

import { useIsSlow } from '../../hooks/useIsSlow';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

/** Holds a loading layout with one block for each of `heights`, and a spinner once it is slow. */
export function Skeleton({ heights }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSlow = useIsSlow(true);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          {index === 0 && isSlow && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  skeleton: { gap: spacing.md },
  block: {
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: isDark ? colors.surface : colors.elevatedSurface,
  },
}));
