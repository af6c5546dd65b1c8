import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { CONNECTOR_STROKE_WIDTH } from '../../utils/bracketLayout';

// Sibling connectors overlap where they join, so the highlighted ones are drawn last.
const COLOR_ORDER = ['border', 'highlight', 'primary'];

/** The lines of `layoutBracket`. The viewer's path is blue, and the champion's is gold. */
export function BracketConnectors({ connectors, championId }) {
  const { colors } = useTheme();
  const profileId = useProfileId();

  function getColor({ fixture }) {
    if (fixture.winner_id === profileId) return 'primary';
    return championId && fixture.winner_id === championId ? 'highlight' : 'border';
  }

  return COLOR_ORDER.flatMap((color) =>
    connectors
      .filter((connector) => getColor(connector) === color)
      .map(({ fixture, x, y, width, height, path }) => (
        <View key={fixture.id} style={[styles.connector, { left: x, top: y }]}>
          <Svg width={width} height={height}>
            <Path
              testID={`connector-${color}`}
              d={path}
              fill="none"
              stroke={colors[color]}
              strokeWidth={CONNECTOR_STROKE_WIDTH}
            />
          </Svg>
        </View>
      )),
  );
}

const styles = StyleSheet.create({ connector: { position: 'absolute' } });
