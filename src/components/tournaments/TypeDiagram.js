import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';

const BAR_WIDTH = 11;
const BAR_HEIGHT = 5;

// On a 56 x 56 grid. `bars` maps a theme colour to the left centre point of each of its bars.
// prettier-ignore
const DIAGRAM_BY_TYPE = {
  knockout: {
    lines: 'M16 13h3v10h-3M19 18h4M16 33h3v10h-3M19 38h4M34 18h3v20h-3M37 28h4',
    bars: {
      primary: [[5, 13], [5, 23], [5, 33], [5, 43], [23, 18], [23, 38]],
      highlight: [[41, 28]],
    },
  },
  double_life: {
    lines: 'M16 12h3v10h-3M19 17h4M16 40h7M34 17h3v23h-3M37 28h4M10.5 27v7M8 31.5l2.5 3l2.5-3',
    bars: {
      primary: [[5, 12], [5, 22], [23, 17]],
      playerB: [[5, 40], [23, 40]],
      highlight: [[41, 28]],
    },
  },
  group_champ: {
    lines: 'M16 10h3v7h-3M19 13.5h4M16 34h3v7h-3M19 37.5h4M34 13.5h3v24h-3M37 25.5h4',
    bars: {
      success: [[5, 10], [5, 17], [5, 34], [5, 41]],
      border: [[5, 24], [5, 48]],
      primary: [[23, 13.5], [23, 37.5]],
      highlight: [[41, 25.5]],
    },
  },
};

/** A small drawing of how a tournament type reaches its champion. */
export function TypeDiagram({ type, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { lines, bars } = DIAGRAM_BY_TYPE[type];
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size} viewBox="0 0 57 57">
        <Path d={lines} fill="none" stroke={colors.secondaryText} strokeLinejoin="round" />
        {Object.entries(bars).flatMap(([color, points]) =>
          points.map(([x, centerY]) => (
            <Rect
              key={`${x}:${centerY}`}
              x={x}
              y={centerY - BAR_HEIGHT / 2}
              width={BAR_WIDTH}
              height={BAR_HEIGHT}
              rx={2}
              fill={colors[color]}
            />
          )),
        )}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { padding: 2, borderRadius: radii.tile, backgroundColor: colors.background },
}));
