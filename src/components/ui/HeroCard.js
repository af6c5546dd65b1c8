import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import { ThemeContext } from '../../hooks/useTheme';
import { HERO_GRADIENT, heroTheme } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';

const BALL_RADIUS = 18;
const BALL_PITCH = 38;
const RACK_ROW_COUNT = 4;

const BALL_CENTERS = Array.from({ length: RACK_ROW_COUNT }, (_, rowIndex) =>
  Array.from({ length: RACK_ROW_COUNT - rowIndex }, (__, columnIndex) => ({
    cx: BALL_RADIUS + (columnIndex + rowIndex / 2) * BALL_PITCH,
    cy: rowIndex * BALL_PITCH * Math.sin(Math.PI / 3),
  })),
).flat();

/** The gradient card at the top of a screen. Its children use the dark colours in both themes. */
export function HeroCard({ style, children }) {
  return (
    <ThemeContext value={heroTheme}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        <View aria-hidden style={styles.rack}>
          <Svg width={146} height={120}>
            {BALL_CENTERS.map((center, index) => (
              <Circle key={index} {...center} r={BALL_RADIUS} fill="#FFFFFF" opacity={0.06} />
            ))}
          </Svg>
        </View>
        {children}
      </LinearGradient>
    </ThemeContext>
  );
}

export function HeroText({ label, title, subtitle, align }) {
  return (
    <View style={styles.text}>
      {Boolean(label) && (
        <AppText variant="label" color="secondaryText" align={align} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      )}
      <AppText variant="title" align={align}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText" align={align}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  rack: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  text: { gap: 2 },
});
