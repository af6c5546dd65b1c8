import { useState } from 'react';
import { View } from 'react-native';

import { FixtureRow } from './FixtureRow';
import { useFixtureMatchStates } from '../../hooks/useFixtureMatch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../hooks/useTheme';
import { useProfileId } from '../../stores/authStore';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { groupByRound } from '../../utils/tournamentTabs';
import { PlayerLink } from '../stats/PlayerLink';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LiveChip } from '../ui/Chip';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const COLUMN_HEADINGS = ['P', 'W', '+/−', 'Pts'];

function formatDifference(difference) {
  if (difference === 0) return '0';
  return `${difference > 0 ? '+' : '−'}${Math.abs(difference)}`;
}

/** One group's standings with the qualification line, above its fixtures, which fold away. */
export function GroupTable({ tournament, table, isInitiallyExpanded }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const fixtures = tournament.fixtures.filter((fixture) => fixture.group_label === table.label);
  const hasLiveMatch = useFixtureMatchStates(fixtures).includes('live');
  const decidedCount = fixtures.filter((fixture) => fixture.decision !== null).length;
  // Until the first result, the order is only the seeding.
  const isRanked = table.is_final || table.rows.some((row) => row.played > 0);
  const summary = `Matches · ${decidedCount} of ${fixtures.length} played`;

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.heading}>
        <Fill>
          <AppText role="heading" variant="label" maxFontSizeMultiplier={1.5}>
            Group {table.label}
          </AppText>
        </Fill>
        {COLUMN_HEADINGS.map((heading) => (
          <AppText
            key={heading}
            aria-hidden
            variant="label"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={1.1}
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {table.rows.map((row, index) => (
        <StandingRow
          key={row.profile_id}
          tournament={tournament}
          row={row}
          rank={index + 1}
          isFinal={table.is_final}
          isRanked={isRanked}
          isFirstBelowLine={!row.is_qualifying && table.rows[index - 1]?.is_qualifying}
        />
      ))}
      <Touchable
        label={`Group ${table.label}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Fill>
          <AppText variant="captionStrong" color="secondaryText">
            {summary}
          </AppText>
        </Fill>
        {hasLiveMatch && !isExpanded && <LiveChip />}
        <View style={isExpanded ? styles.chevronUp : styles.chevronDown}>
          <Icon name="chevronRight" color="secondaryText" />
        </View>
      </Touchable>
      {isExpanded &&
        groupByRound(fixtures).map((round) => (
          <View key={round.name} style={styles.round}>
            <AppText variant="label" color="secondaryText" align={isNarrow ? 'left' : 'center'}>
              {round.name}
            </AppText>
            {round.fixtures.map((fixture) => (
              <FixtureRow key={fixture.id} fixture={fixture} />
            ))}
          </View>
        ))}
    </Card>
  );
}

function StandingRow({ tournament, row, rank, isFinal, isRanked, isFirstBelowLine }) {
  const styles = useStyles();
  const isViewer = row.profile_id === useProfileId();
  const isLargeText = useIsLargeText();
  const textSize = useIsNarrow() ? 'caption' : 'body';
  const entrant = tournament.entrants.find((item) => item.profile_id === row.profile_id);
  const name = isViewer ? 'You' : row.display_name;
  const isQualifying = isRanked && row.is_qualifying;
  const nameColor = isQualifying || !isRanked ? 'text' : 'secondaryText';
  const difference = formatDifference(row.rack_difference);
  const label = [
    `${rank}. ${name}`,
    formatCount(row.points, 'point'),
    `played ${row.played}, won ${row.won}, rack difference ${difference}`,
    isQualifying && (isFinal ? 'qualified' : 'in a qualifying place'),
    row.is_withdrawn && 'withdrawn',
  ];

  return (
    <PlayerLink
      groupId={tournament.group_id}
      profileId={row.profile_id}
      isDisabled={!entrant.is_member}
      label={label.filter(Boolean).join(', ')}
      style={[
        styles.row,
        isLargeText && styles.wrappingRow,
        isFirstBelowLine && styles.qualificationLine,
      ]}
    >
      <View style={[styles.marker, isQualifying && styles.qualifying]} />
      <Figure size={19} color="secondaryText" style={styles.rank}>
        {rank}
      </Figure>
      <AppText
        variant={isQualifying ? `${textSize}Strong` : textSize}
        color={isViewer ? 'primary' : nameColor}
        numberOfLines={isLargeText ? 3 : 2}
        style={[styles.name, row.is_withdrawn && styles.withdrawn]}
      >
        {name}
      </AppText>
      <Row gap="xs" style={isLargeText && styles.secondLine}>
        {[row.played, row.won, difference].map((value, index) => (
          <Figure key={index} size={19} color="secondaryText" style={styles.cell}>
            {value}
          </Figure>
        ))}
        <Figure size={19} style={styles.cell}>
          {row.points}
        </Figure>
      </Row>
    </PlayerLink>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  heading: { minHeight: 40 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wrappingRow: { flexWrap: 'wrap' },
  secondLine: { width: '100%', justifyContent: 'flex-end' },
  qualificationLine: { borderColor: colors.success },
  marker: { width: 3, height: 22, borderRadius: radii.pill },
  qualifying: { backgroundColor: colors.success },
  rank: { minWidth: 16, textAlign: 'center' },
  name: { flex: 1, minWidth: 0 },
  withdrawn: { textDecorationLine: 'line-through' },
  cell: { minWidth: 29, textAlign: 'right' },
  chevronUp: { transform: [{ rotate: '-90deg' }] },
  chevronDown: { transform: [{ rotate: '90deg' }] },
  round: { paddingBottom: spacing.sm },
}));
