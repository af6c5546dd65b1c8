import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../components/ui/AppText';
import { Figure } from '../../../components/ui/Figure';
import { Icon } from '../../../components/ui/Icon';
import { SPECIAL_EVENTS } from '../../../config/specialEvents';
import { ThemeContext } from '../../../hooks/useTheme';
import { darkTheme, withOpacity } from '../../../styles/themes';
import { radii, spacing } from '../../../styles/tokens';

const DURATION_MS = 1500;
const REDUCED_MOTION_PROGRESS = 0.5;
const ICON_SIZE = 88;

// The icon's pose at each of `KEYFRAME_TIMES`: it strikes, sweeps, rolls in or waves.
const KEYFRAME_TIMES = [0, 0.12, 0.24, 0.36, 0.48, 1];
const ZERO_OFFSETS = [0, 0, 0, 0, 0, 0];
const KEYFRAMES_BY_KIND = {
  golden_break: { x: [40, 0, 0, 0, 0, 0], y: [-90, 6, -4, 0, 0, 0], degrees: ZERO_OFFSETS },
  whitewash: { x: [-70, 40, -30, 16, 0, 0], y: ZERO_OFFSETS, degrees: [30, -25, 18, -10, 0, 0] },
  black_ball_loss: {
    x: [-120, -60, -20, -4, 0, 0],
    y: ZERO_OFFSETS,
    degrees: [-400, -200, -70, -14, 0, 0],
  },
  default: { x: ZERO_OFFSETS, y: [70, 0, 0, 0, 0, 0], degrees: [0, -14, 12, -7, 0, 0] },
};

function getOpacity(progress) {
  'worklet';
  return interpolate(progress, [0, 0.08, 0.85, 1], [0, 1, 1, 0]);
}

/** Celebrates `event` over the screen without blocking touches, then calls `onEnd`. */
export function SpecialEventFlash({ event, onEnd }) {
  const { label, icon, color } = SPECIAL_EVENTS[event.kind];
  const keyframes = KEYFRAMES_BY_KIND[event.kind];
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? REDUCED_MOTION_PROGRESS : 0);

  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    }
    const timer = setTimeout(() => handleEnd(), DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMotionReduced, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: getOpacity(progress.get()) }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: getOpacity(progress.get()),
    transform: [{ scale: interpolate(progress.get(), [0, 0.1, 0.18, 1], [0.8, 1.04, 1, 1]) }],
  }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 0.35, 0, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.6, 3]) }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), KEYFRAME_TIMES, keyframes.x) },
      { translateY: interpolate(progress.get(), KEYFRAME_TIMES, keyframes.y) },
      { rotate: `${interpolate(progress.get(), KEYFRAME_TIMES, keyframes.degrees)}deg` },
    ],
  }));

  const accentColor = darkTheme.colors[color];
  return (
    <ThemeContext value={darkTheme}>
      <View aria-hidden style={styles.overlay}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <Animated.View
          style={[styles.card, { borderColor: withOpacity(accentColor, 0.7) }, cardStyle]}
        >
          <View>
            <Animated.View style={[styles.ripple, { backgroundColor: accentColor }, rippleStyle]} />
            <Animated.View style={iconStyle}>
              <Icon name={icon} size={ICON_SIZE} color={color} />
            </Animated.View>
          </View>
          <Figure size={34} color={color} style={styles.label}>
            {label}
          </Figure>
          <AppText variant="subheading" align="center">
            {event.kind === 'default' ? 'Match' : 'Rack'} to {event.winnerName}
          </AppText>
        </Animated.View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: withOpacity(darkTheme.colors.background, 0.6),
  },
  card: {
    width: 280,
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 28,
    borderRadius: radii.sheet,
    borderWidth: 2,
    backgroundColor: darkTheme.colors.background,
    boxShadow: '0 12px 48px #00000080',
  },
  ripple: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  label: { letterSpacing: 1, textAlign: 'center', textTransform: 'uppercase' },
});
