import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { RackPips } from './RackPips';
import { RollingScore } from './RollingScore';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { Fill, Row } from '../../../components/ui/Layout';
import { Monogram } from '../../../components/ui/Monogram';
import { Touchable } from '../../../components/ui/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { withOpacity } from '../../../styles/themes';
import { radii, spacing } from '../../../styles/tokens';
import { formatCount } from '../../../utils/text';

/** One player's half of the scoreboard. Without `onPress` it is read-only. */
export function ScoreHalf({ match, side, isViewer, onPress }) {
  const { colors, isDark } = useTheme();
  const color = colors[side.color];
  const opacities = isDark ? [0.3, 0.08] : [0.14, 0.03];
  const isOnTheHill = match.target > 1 && side.score === match.target - 1;
  const label = `${side.name}, ${formatCount(side.score, 'rack')}`;
  const frameStyle = [
    styles.half,
    { borderColor: withOpacity(color, 0.55), backgroundColor: isDark ? undefined : colors.surface },
  ];

  const content = (
    <LinearGradient
      colors={opacities.map((opacity) => withOpacity(color, opacity))}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.content}
    >
      <Row>
        <Monogram name={side.name} tone={side.color} size={38} />
        <Fill>
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {side.name}
          </AppText>
        </Fill>
        {isOnTheHill && <Chip label="On the hill" tone="highlight" />}
        {isViewer && !isOnTheHill && <Chip label="You" tone="text" />}
      </Row>
      <RollingScore score={side.score} />
      <RackPips
        racks={match.racks.filter((rack) => rack.winner_id === side.id)}
        target={match.target}
        color={side.color}
      />
    </LinearGradient>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={frameStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint="Records a rack for this player"
      onPress={onPress}
      style={frameStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, minHeight: 148, overflow: 'hidden', borderRadius: radii.half, borderWidth: 1 },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
