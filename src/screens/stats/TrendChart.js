import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Layout';
import { PROMOTION_PERCENT, RELEGATION_PERCENT } from '../../config/stats';
import { useTheme } from '../../hooks/useTheme';
import { formatWinRate, getWinPercent } from '../../utils/statsLabels';
import { formatCount } from '../../utils/text';

const HEIGHT = 168;
const INSET = 8;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = 15;
const AXIS_STEP = 10;

export const THRESHOLDS = [
  { percent: PROMOTION_PERCENT, tone: 'highlight', label: `Pro from ${PROMOTION_PERCENT}%` },
  { percent: RELEGATION_PERCENT, tone: 'danger', label: `Amateur below ${RELEGATION_PERCENT}%` },
];

/** Returns the axis limits: multiples of `AXIS_STEP` that enclose the data and both thresholds. */
function getAxisRange(percents) {
  const minimum = Math.min(...percents, RELEGATION_PERCENT - AXIS_STEP);
  const maximum = Math.max(...percents, PROMOTION_PERCENT + AXIS_STEP);
  return [Math.floor(minimum / AXIS_STEP) * AXIS_STEP, Math.ceil(maximum / AXIS_STEP) * AXIS_STEP];
}

/** Plots `trend`, a list of `{played, won}` that ends with the latest. */
export function TrendChart({ trend }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const percents = trend.map(getWinPercent);
  const [minimum, maximum] = getAxisRange(percents);
  const earlierCount = trend.length - 1;

  const right = width - INSET;
  const getY = (percent) =>
    INSET + ((maximum - percent) / (maximum - minimum)) * (HEIGHT - 2 * INSET);
  const getX = (index) =>
    right - ((earlierCount - index) / Math.max(1, earlierCount)) * (right - AXIS_WIDTH);
  const points = percents.map((percent, index) => `${getX(index)},${getY(percent)}`).join(' ');
  const gridLines = [{ percent: minimum }, { percent: maximum }, ...THRESHOLDS];
  const label = `Win-rate trend over ${formatCount(trend.length, 'match', 'matches')}, from ${formatWinRate(trend[0])} to ${formatWinRate(trend.at(-1))}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${getX(0)},${getY(minimum)} ${points} ${right},${getY(minimum)}`}
          fill={colors.primary}
          opacity={0.1}
        />
        {gridLines.map(({ percent, tone }) => (
          <Line
            key={percent}
            x1={AXIS_WIDTH}
            x2={right}
            y1={getY(percent)}
            y2={getY(percent)}
            stroke={colors[tone ?? 'border']}
            strokeDasharray={tone && '4 4'}
          />
        ))}
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle
          cx={right}
          cy={getY(percents.at(-1))}
          r={5.5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      {gridLines.map(({ percent, tone }) => (
        <AxisLabel
          key={percent}
          color={tone}
          style={[styles.percentLabel, { top: getY(percent) - LABEL_HEIGHT / 2 }]}
        >
          {percent}%
        </AxisLabel>
      ))}
      <Row style={styles.matchAxis}>
        <AxisLabel>
          {earlierCount > 0 ? `${formatCount(earlierCount, 'match', 'matches')} ago` : ''}
        </AxisLabel>
        <AxisLabel>Latest</AxisLabel>
      </Row>
    </View>
  );
}

function AxisLabel({ color = 'secondaryText', ...props }) {
  return <AppText variant="small" color={color} allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  percentLabel: { position: 'absolute', left: 0 },
  matchAxis: { justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
