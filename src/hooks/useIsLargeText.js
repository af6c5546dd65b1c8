import { useWindowDimensions } from 'react-native';

// A 320-point phone passes this at 120% text, and a 430-point phone at 160%.
const MIN_SCALED_WIDTH = 270;

/** True when text is so large for the screen that a name needs the full width of its row. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
