import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormatSelector } from './FormatSelector';
import { THRESHOLDS, TrendChart } from './TrendChart';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Row, StackingRow } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';
import { FORMAT_IDS, FORMATS } from '../../config/formats';
import { DIVISION_WINDOW_SIZE } from '../../config/stats';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { formatWinRate } from '../../utils/statsLabels';

/** The win rate that decides the division, for one of `formats` at a time. */
export function WinRateTrend({ formats }) {
  const { colors } = useTheme();
  const [selectedFormat, setSelectedFormat] = useState(null);
  const findStats = (format) => formats.find((formatStats) => formatStats.format === format);
  const { format, trend } = findStats(selectedFormat) ?? formats[0];
  const latestWindow = trend.at(-1);

  return (
    <>
      {formats.length > 1 && (
        <FormatSelector
          formats={FORMAT_IDS.filter(findStats)}
          value={format}
          onChange={setSelectedFormat}
        />
      )}
      <Card>
        <StackingRow trailing={<Figure size={32}>{formatWinRate(latestWindow)}</Figure>}>
          <RowText
            title={`Won ${latestWindow.won} of ${latestWindow.played}`}
            subtitle={`${FORMATS[format].label} · The last ${DIVISION_WINDOW_SIZE} count`}
          />
        </StackingRow>
        <TrendChart trend={trend} />
        <View style={styles.legend}>
          {THRESHOLDS.map(({ label, tone }) => (
            <Row key={tone} gap="sm" style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
              <AppText variant="caption" color="secondaryText" style={styles.legendLabel}>
                {label}
              </AppText>
            </Row>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 12, height: 2 },
});
