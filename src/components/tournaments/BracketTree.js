import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';

import { BracketConnectors } from './BracketConnectors';
import { FixtureCard } from './FixtureCard';
import { useBracketAnchor } from './useBracketAnchor';

const TRANSITION_DURATION_MS = 240;
const CONNECTOR_ANIMATION = {
  animationName: { from: { opacity: 0 }, '60%': { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_DURATION_MS * 1.5,
};

const createSlideAnimation = (translateY) => ({
  animationName: { from: { transform: [{ translateY }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: TRANSITION_DURATION_MS,
  animationTimingFunction: 'ease-out',
});

/**
 * A tree that pages sideways, one round at a time, inside the vertically scrolling `page`. It
 * writes its horizontal offset to the shared value `scrollX`.
 */
export function BracketTree({ tournament, columns, metrics, scrollX, page }) {
  const scrollRef = useAnimatedRef();
  const isPositionedRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const nextFixtureId = tournament.next_step?.fixture?.id;
  const titleFixtureId = tournament.champion_id && tournament.fixtures.at(-1).id;
  const { anchorIndex, layout, shiftByFixtureId, changeAnchor } = useBracketAnchor({
    columns,
    metrics,
    nextFixtureId,
    page,
  });
  useScrollOffset(scrollRef, scrollX);

  function scrollToOpeningColumn(contentWidth) {
    if (isPositionedRef.current || contentWidth === 0) return;
    isPositionedRef.current = true;
    const x = anchorIndex * metrics.columnPitch;
    scrollX.set(x);
    scrollRef.current.scrollTo({ x, animated: false });
  }

  function handleScroll({ nativeEvent }) {
    if (!isPositionedRef.current) return;
    changeAnchor(Math.round(nativeEvent.contentOffset.x / metrics.columnPitch));
  }

  // The canvas never shrinks below the viewport, or the page would jump as the tree collapses.
  const fullHeight = columns[0].fixtures.length * metrics.rowPitch;
  const height = Math.max(layout.height, Math.min(fullHeight, page.viewportHeight));

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="bracket"
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={metrics.columnPitch}
      decelerationRate="fast"
      disableIntervalMomentum
      scrollEventThrottle={16}
      onContentSizeChange={scrollToOpeningColumn}
      onScroll={handleScroll}
    >
      <View style={[styles.canvas, { width: metrics.contentWidth, height }]}>
        <Animated.View
          key={anchorIndex}
          aria-hidden
          style={[StyleSheet.absoluteFill, !isMotionReduced && CONNECTOR_ANIMATION]}
        >
          <BracketConnectors connectors={layout.connectors} championId={tournament.champion_id} />
        </Animated.View>
        {layout.nodes.map(({ fixture, x, y }) => {
          const shift = isMotionReduced ? 0 : shiftByFixtureId[fixture.id];
          const position = { left: x, top: y - metrics.captionHeight, width: metrics.cardWidth };
          return (
            <Animated.View
              key={fixture.id}
              style={[styles.node, position, shift ? createSlideAnimation(shift) : null]}
            >
              <FixtureCard
                fixture={fixture}
                metrics={metrics}
                isNext={fixture.id === nextFixtureId}
                isTitleFixture={fixture.id === titleFixtureId}
              />
            </Animated.View>
          );
        })}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  node: { position: 'absolute' },
});
