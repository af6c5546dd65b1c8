import { useRef, useState } from 'react';

// The hero's button leaves the screen when about this much of the hero remains.
const HERO_VISIBLE_THRESHOLD = 40;

/**
 * Tracks a scroll view that has a hero, a sticky bar and then a body. Offsets are relative to the
 * top of the body, so they are negative while the hero shows. `viewportHeight` is the height
 * below the sticky bar.
 */
export function usePageScroll(scrollRef) {
  const scrollYRef = useRef(0);
  const [heights, setHeights] = useState({ scrollView: 0, hero: 0, stickyBar: 0 });
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  return {
    isHeroHidden,
    isMeasured: Object.values(heights).every((height) => height > 0),
    viewportHeight: heights.scrollView - heights.stickyBar,
    getOffset: () => scrollYRef.current - heights.hero,
    scrollTo(offset) {
      scrollYRef.current = offset + heights.hero;
      scrollRef.current.scrollTo({ y: scrollYRef.current, animated: false });
    },
    handleScroll({ nativeEvent }) {
      scrollYRef.current = nativeEvent.contentOffset.y;
      setIsHeroHidden(scrollYRef.current > heights.hero - HERO_VISIBLE_THRESHOLD);
    },
    handleLayout(partName, { nativeEvent: { layout } }) {
      setHeights((previousHeights) => ({ ...previousHeights, [partName]: layout.height }));
    },
  };
}
