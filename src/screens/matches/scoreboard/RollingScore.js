import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Figure } from '../../../components/ui/Figure';

const ROLL_DISTANCE = 28;
const MAX_FONT_SIZE = 200;
const SPRING = { duration: 350, dampingRatio: 0.6 };

/** A score as tall as the space it gets, which rolls up when it rises and down when it falls. */
export function RollingScore({ score }) {
  const [height, setHeight] = useState(0);
  const previousScoreRef = useRef(score);
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useLayoutEffect(() => {
    const direction = Math.sign(score - previousScoreRef.current);
    previousScoreRef.current = score;
    if (direction === 0) return;
    const startOffset = direction * ROLL_DISTANCE;
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withSpring(0, SPRING)));
  }, [score, offset]);

  // A digit fills 70% of the font size, so the line box may be taller than the area.
  const fontSize = Math.min(Math.max(height, 56), MAX_FONT_SIZE);
  const lineBox = { height: Math.ceil(fontSize * 1.2), marginTop: -fontSize * 0.1 };
  return (
    <View style={styles.area} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Animated.View style={[styles.score, lineBox, animatedStyle]}>
        <Figure size={fontSize} allowFontScaling={false}>
          {score}
        </Figure>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  score: { position: 'absolute' },
});
