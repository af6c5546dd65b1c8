import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Figure } from '../../components/ui/Figure';
import { Fill, Row } from '../../components/ui/Layout';
import { FORMATS } from '../../config/formats';
import { DIVISIONS } from '../../config/stats';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';
import { describeDivisionOutlook, formatWinRate, getWinPercent } from '../../utils/statsLabels';
import { formatOrdinal, joinDetails } from '../../utils/text';

export function FormatTotals({ formats }) {
  return (
    <View>
      {formats.map((formatStats, index) => (
        <FormatRow
          key={formatStats.format}
          formatStats={formatStats}
          index={index}
          count={formats.length}
        />
      ))}
    </View>
  );
}

function FormatRow({ formatStats, index, count }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { format, division, rank, played, won } = formatStats;
  const formatLabel = FORMATS[format].label;
  const outlook = joinDetails(rank && formatOrdinal(rank), describeDivisionOutlook(formatStats));
  const label = [
    formatLabel,
    DIVISIONS[division].label,
    `won ${won} of ${played}`,
    formatWinRate(formatStats),
    outlook,
  ].join(', ');

  return (
    <CardRow index={index} count={count} accessible aria-label={label}>
      <Fill style={styles.content}>
        <Row gap="sm">
          <Row gap="sm" style={styles.title}>
            <AppText variant="bodyStrong" style={styles.format}>
              {formatLabel}
            </AppText>
            <Chip {...DIVISIONS[division]} />
          </Row>
          {!isNarrow && (
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${getWinPercent(formatStats)}%` }]} />
            </View>
          )}
          <Figure style={styles.record}>{`${won}–${played - won}`}</Figure>
        </Row>
        <AppText variant="caption" color="secondaryText">
          {outlook}
        </AppText>
      </Fill>
    </CardRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: 2, paddingVertical: 2 },
  title: { flex: 1, flexWrap: 'wrap' },
  format: { minWidth: 86 },
  track: { width: '24%', height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  record: { minWidth: 52, textAlign: 'right' },
}));
