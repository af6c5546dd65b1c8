import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../../components/ui/Icon';
import { SPECIAL_EVENTS } from '../../../config/specialEvents';
import { ThemeContext, useTheme } from '../../../hooks/useTheme';
import { darkTheme, withOpacity } from '../../../styles/themes';
import { radii } from '../../../styles/tokens';

const FILL_ANIMATION = { duration: 220 };

/** One pip for each rack of the race, filled for each of `racks` in the theme colour `color`. */
export function RackPips({ racks, target, color, align }) {
  return (
    <View style={[styles.pips, { justifyContent: align }]}>
      {Array.from({ length: target }, (_, index) => (
        <Pip key={index} kind={racks[index]?.kind} color={color} />
      ))}
    </View>
  );
}

function Pip({ kind, color }) {
  const theme = useTheme();
  const event = SPECIAL_EVENTS[kind];
  const scale = kind ? 1 : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, FILL_ANIMATION) }],
  }));
  // The light theme's highlight is a brown for text, so a golden pip keeps the dark colours.
  const isGolden = kind === 'golden_break';
  const backgroundColor = isGolden ? darkTheme.colors.highlight : theme.colors[color];

  return (
    <View style={styles.pip}>
      <View
        style={[
          styles.circle,
          styles.ring,
          { borderColor: withOpacity(theme.colors[color], 0.45) },
        ]}
      />
      <Animated.View style={[styles.circle, { backgroundColor }, animatedStyle]}>
        <ThemeContext value={isGolden ? darkTheme : theme}>
          {event && <Icon name={event.icon} size={15} color="primaryForeground" />}
        </ThemeContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  pip: { flex: 1, maxWidth: 26, aspectRatio: 1 },
  circle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  ring: { borderWidth: 2 },
});
