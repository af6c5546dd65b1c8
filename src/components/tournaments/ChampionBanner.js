import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { CONFETTI_ANIMATION } from './confettiAnimation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ThemeContext } from '../../hooks/useTheme';
import { darkTheme, heroTheme } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';
import { describeNextStep, describeWinningResult } from '../../utils/tournamentLabels';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

const { highlight, surface } = darkTheme.colors;

export function ChampionBanner({ tournament }) {
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  return (
    <ThemeContext value={heroTheme}>
      <View style={styles.banner}>
        <View aria-hidden style={styles.backdrop}>
          <Svg width="100%" height="100%">
            <Defs>
              <RadialGradient id="glow" cx="50%" cy="0%" r="85%" fx="50%" fy="0%">
                <Stop offset="0" stopColor={highlight} stopOpacity={0.42} />
                <Stop offset="0.55" stopColor={highlight} stopOpacity={0.1} />
                <Stop offset="1" stopColor={highlight} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#glow)" />
          </Svg>
          {!isMotionReduced && (
            <View style={styles.confetti}>
              <LottieView
                testID="confetti"
                source={CONFETTI_ANIMATION}
                autoPlay
                loop={false}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
        </View>
        <View accessible style={[styles.content, isLargeText && styles.wideContent]}>
          <Icon name="trophy" size={64} color="highlight" />
          <AppText variant="label" color="highlight">
            Champion
          </AppText>
          <AppText role="heading" variant="display" align="center" style={styles.line}>
            {tournament.champion_name}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center" style={styles.line}>
            {describeWinningResult(tournament)}
          </AppText>
          {tournament.next_step && (
            <View style={styles.ownResult}>
              <Chip label={describeNextStep(tournament).title} tone="text" />
            </View>
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radii.hero, backgroundColor: surface },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  confetti: {
    position: 'absolute',
    width: '100%',
    aspectRatio: CONFETTI_ANIMATION.w / CONFETTI_ANIMATION.h,
  },
  content: { alignItems: 'center', gap: 2, paddingHorizontal: 36, paddingVertical: 20 },
  wideContent: { paddingHorizontal: spacing.md },
  line: { alignSelf: 'stretch' },
  ownResult: { marginTop: spacing.sm },
});
