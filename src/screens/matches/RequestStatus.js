import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { Decoration } from '../../components/ui/Layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';

const PULSE_DURATION_MS = 1800;

/** Fills the space below the hero with what happens next. It pulses while the request is open. */
export function RequestStatus({ icon, message, isOpen }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.status, isLargeText && styles.wideStatus]}>
      <Decoration>
        <View>
          {isOpen && <Pulse />}
          <IconCircle icon={icon} tone={isOpen ? 'primary' : 'secondaryText'} size={72} />
        </View>
      </Decoration>
      <AppText
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

function Pulse() {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.5 * progress.get() }],
  }));
  return <Animated.View style={[styles.ring, animatedStyle]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  wideStatus: { padding: 0 },
  message: { maxWidth: 290 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
