import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RackPips } from './RackPips';
import { RollingScore } from './RollingScore';
import { AppText } from '../../../components/ui/AppText';
import { Chip } from '../../../components/ui/Chip';
import { Decoration, Fill, Row } from '../../../components/ui/Layout';
import { Monogram } from '../../../components/ui/Monogram';
import { Touchable } from '../../../components/ui/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTheme } from '../../../hooks/useTheme';
import { withOpacity } from '../../../styles/themes';
import { radii, spacing } from '../../../styles/tokens';
import { formatCount } from '../../../utils/text';

const MIN_REGULAR_HEIGHT = 150;

/**
 * One player's half of the scoreboard. Without `onPress` it is read-only. When a banner leaves it
 * little height, the score moves beside the name, so that both scores stay on a small screen.
 */
export function ScoreHalf({ match, side, isViewer, onPress }) {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const [isCompact, setIsCompact] = useState(false);
  const color = colors[side.color];
  const opacities = isDark ? [0.3, 0.08] : [0.14, 0.03];
  const isOnTheHill = match.target > 1 && side.score === match.target - 1;
  const label = `${side.name}, ${formatCount(side.score, 'rack')}`;
  const frameStyle = [
    styles.half,
    { borderColor: withOpacity(color, 0.55), backgroundColor: isDark ? undefined : colors.surface },
  ];

  const identity = (
    <>
      <Decoration>
        <Monogram name={side.name} tone={side.color} size={38} />
      </Decoration>
      <Fill>
        <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {isLargeText ? side.shortName : side.name}
        </AppText>
      </Fill>
    </>
  );
  const pips = (
    <RackPips
      racks={match.racks.filter((rack) => rack.winner_id === side.id)}
      target={match.target}
      color={side.color}
      align={isCompact ? 'flex-start' : 'center'}
    />
  );
  const content = (
    <LinearGradient
      colors={opacities.map((opacity) => withOpacity(color, opacity))}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      onLayout={(event) => setIsCompact(event.nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
      style={styles.content}
    >
      {isCompact ? (
        <Row style={styles.compact}>
          <Fill style={styles.compactDetails}>
            <Row>{identity}</Row>
            {pips}
          </Fill>
          <View style={styles.compactScore}>
            <RollingScore score={side.score} />
          </View>
        </Row>
      ) : (
        <>
          <Row>
            {identity}
            {isOnTheHill && <Chip label="On the hill" tone="highlight" />}
            {isViewer && !isOnTheHill && <Chip label="You" tone="text" />}
          </Row>
          <RollingScore score={side.score} />
          {pips}
        </>
      )}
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
  half: { flex: 1, minHeight: 102, overflow: 'hidden', borderRadius: radii.half, borderWidth: 1 },
  content: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  compact: { flex: 1 },
  compactDetails: { gap: spacing.sm },
  compactScore: { width: 64, alignSelf: 'stretch' },
});
