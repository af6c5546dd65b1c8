import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Decoration, Fill, Row, StackingRow } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Touchable } from '../../components/ui/Touchable';
import { FORMATS } from '../../config/formats';
import { useTheme } from '../../hooks/useTheme';
import { getTint } from '../../styles/themes';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const RESULT_COUNT = 10;
const BADGE_SIZE = 32;

function describeResult(result) {
  const title = `${result.is_win ? 'Beat' : 'Lost to'} ${result.opponent_name}`;
  const score = `${result.score}–${result.opponent_score}`;
  const details = joinDetails(FORMATS[result.format].label, formatTimeAgo(result.confirmed_at));
  return { title, score, details, label: `${title} ${score}, ${details}` };
}

/** `results`, which are newest first, as a strip that ends with the newest or as full-size rows. */
export function RecentResults({ results }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Hide matches' : 'Show matches';
  const openMatch = (result) => navigation.navigate('Match', { matchId: result.match_id });

  return (
    <View>
      <Row style={styles.heading}>
        <Fill>
          <SectionTitle>Last 10</SectionTitle>
        </Fill>
        <Touchable
          label={toggleLabel}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.4}>
            {toggleLabel}
          </AppText>
        </Touchable>
      </Row>
      {isExpanded ? (
        <ResultList results={results} onOpen={openMatch} />
      ) : (
        <ResultStrip results={results} onOpen={openMatch} />
      )}
    </View>
  );
}

function ResultStrip({ results, onOpen }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={styles.strip}>
      {[...results].reverse().map((result) => (
        <Touchable
          key={result.match_id}
          label={describeResult(result).label}
          onPress={() => onOpen(result)}
          style={styles.cell}
        >
          <ResultBadge isWin={result.is_win} isOutlined={result === results[0]} />
        </Touchable>
      ))}
      {Array.from({ length: RESULT_COUNT - results.length }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.badge, { borderColor: colors.border }]} />
        </View>
      ))}
    </Row>
  );
}

function ResultList({ results, onOpen }) {
  return results.map((result, index) => {
    const { title, score, details, label } = describeResult(result);
    return (
      <CardRow
        key={result.match_id}
        index={index}
        count={results.length}
        label={label}
        onPress={() => onOpen(result)}
      >
        <Decoration>
          <View style={styles.rowBadge}>
            <ResultBadge isWin={result.is_win} />
          </View>
        </Decoration>
        <Fill>
          <StackingRow trailing={<Figure size={24}>{score}</Figure>}>
            <RowText title={title} subtitle={details} />
          </StackingRow>
        </Fill>
      </CardRow>
    );
  });
}

function ResultBadge({ isWin, isOutlined = false }) {
  const theme = useTheme();
  const tone = isWin ? 'success' : 'danger';
  const toneStyle = {
    backgroundColor: getTint(theme, tone),
    borderColor: isOutlined ? theme.colors[tone] : 'transparent',
  };
  return (
    <View style={[styles.badge, toneStyle]}>
      <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={1.4}>
        {isWin ? 'W' : 'L'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm },
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingTop: spacing.xs },
  strip: { marginTop: -spacing.xs, marginBottom: -6 },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rowBadge: { width: BADGE_SIZE },
  badge: {
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1,
  },
});
