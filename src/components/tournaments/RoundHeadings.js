import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { getColumnX, MAX_BRACKET_FONT_SCALE } from '../../utils/bracketLayout';
import { AppText } from '../ui/AppText';

/**
 * A tree's column names, above a line that shows which of its rounds are on screen. Both follow
 * the shared value `scrollX` on the UI thread.
 */
export function RoundHeadings({ columns, metrics, scrollX }) {
  const styles = useStyles();
  const { columnPitch, maxAnchorIndex, visibleColumnCount } = metrics;
  const trackWidth = metrics.contentWidth - maxAnchorIndex * columnPitch - 2 * spacing.lg;
  const roundWidth = trackWidth / columns.length;

  const rowScrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.value }] }));
  const thumbScrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (scrollX.value / columnPitch) * roundWidth }],
  }));
  const rowStyle = {
    width: getColumnX(columns.length, metrics),
    paddingLeft: getColumnX(0, metrics),
  };

  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.row, rowStyle, rowScrollStyle]}>
        {columns.map(({ name }) => (
          <AppText
            key={name}
            variant="label"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BRACKET_FONT_SCALE}
            style={{ width: columnPitch }}
          >
            {name}
          </AppText>
        ))}
      </Animated.View>
      <View style={styles.track}>
        {maxAnchorIndex > 0 && (
          <Animated.View
            style={[styles.thumb, { width: visibleColumnCount * roundWidth }, thumbScrollStyle]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewport: { overflow: 'hidden', paddingBottom: spacing.xs },
  row: { flexDirection: 'row', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  track: {
    height: 2,
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  thumb: { height: 2, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
}));
