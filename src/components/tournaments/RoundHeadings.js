import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../styles/tokens';
import { getColumnX, MAX_BRACKET_FONT_SCALE } from '../../utils/bracketLayout';
import { AppText } from '../ui/AppText';

/** A tree's column names. They follow the shared value `scrollX` on the UI thread. */
export function RoundHeadings({ columns, metrics, scrollX }) {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.value }] }));
  const rowStyle = {
    width: getColumnX(columns.length, metrics),
    paddingLeft: getColumnX(0, metrics),
  };
  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.row, rowStyle, scrollStyle]}>
        {columns.map(({ name }) => (
          <AppText
            key={name}
            variant="label"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BRACKET_FONT_SCALE}
            style={{ width: metrics.columnPitch }}
          >
            {name}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  row: { flexDirection: 'row', paddingVertical: spacing.xs },
});
