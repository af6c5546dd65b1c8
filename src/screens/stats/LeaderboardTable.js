import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormatSelector } from './FormatSelector';
import { LeaderboardHeaderRow, LeaderboardRow } from './LeaderboardRow';
import { LeaderHero } from './LeaderHero';
import { RankingSheet } from './RankingSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { LinkCard } from '../../components/ui/LinkCard';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { ScreenList } from '../../components/ui/ScreenList';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { DIVISIONS, MIN_PRO_MATCH_COUNT, PROMOTION_PERCENT } from '../../config/stats';
import { useLeaderboard } from '../../hooks/queries/stats';
import { saveLeaderboardSelection } from '../../hooks/useLeaderboardSelection';
import { spacing } from '../../styles/tokens';

const HEADER_ITEM = { profile_id: 'header' };

/** Returns `preferredDivision`, unless only the other division has players. */
function findDivisionWithPlayers(leaderboard, preferredDivision) {
  const candidates = [preferredDivision, ...Object.keys(DIVISIONS)];
  return candidates.find((division) => leaderboard?.[division].length > 0) ?? preferredDivision;
}

export function LeaderboardTable({ groupId, selection, onOpenRecords }) {
  const { format } = selection;
  const leaderboardQuery = useLeaderboard(groupId, format);
  const leaderboard = leaderboardQuery.data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // An empty division shows only straight after a press on its tab.
  const [pressedSelection, setPressedSelection] = useState(null);

  const division =
    selection === pressedSelection
      ? selection.division
      : findDivisionWithPlayers(leaderboard, selection.division);
  const rows = leaderboard?.[division] ?? [];
  const items = rows.length > 0 ? [HEADER_ITEM, ...rows] : [];
  const openSheet = () => setIsSheetOpen(true);

  function selectDivision(newDivision) {
    const newSelection = { format, division: newDivision };
    setPressedSelection(newSelection);
    saveLeaderboardSelection(groupId, newSelection);
  }

  const divisionOptions = Object.entries(DIVISIONS).map(([value, { label }]) => ({
    value,
    label: leaderboard ? `${label} · ${leaderboard[value].length}` : label,
  }));

  const header = (
    <>
      <FormatSelector
        value={format}
        onChange={(value) => saveLeaderboardSelection(groupId, { ...selection, format: value })}
      />
      <SegmentedTabs options={divisionOptions} value={division} onChange={selectDivision} />
      {rows.length > 0 && <LeaderHero groupId={groupId} rows={rows} />}
    </>
  );

  const empty = leaderboard ? (
    <EmptyDivision groupId={groupId} leaderboard={leaderboard} onOpenSheet={openSheet} />
  ) : (
    <QueryPlaceholder query={leaderboardQuery} skeletonHeights={[92, 280]} />
  );

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.profile_id}
        getItemType={(item) => (item === HEADER_ITEM ? 'header' : 'player')}
        renderItem={({ item, index }) =>
          item === HEADER_ITEM ? (
            <LeaderboardHeaderRow count={items.length} onPress={openSheet} />
          ) : (
            <LeaderboardRow groupId={groupId} row={item} index={index} count={items.length} />
          )
        }
        header={header}
        empty={empty}
        ListFooterComponent={rows.length > 0 ? <RecordsCard onPress={onOpenRecords} /> : null}
        onRefresh={leaderboardQuery.refetch}
      />
      {isSheetOpen && <RankingSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function describeEmptyDivision({ pro, amateur }) {
  if (amateur.length > 0) {
    return {
      icon: 'crown',
      tone: 'highlight',
      title: 'No Pro players yet',
      message: `It takes ${MIN_PRO_MATCH_COUNT} matches in this format and a win rate of ${PROMOTION_PERCENT}%.`,
    };
  }
  if (pro.length > 0) {
    return {
      icon: 'leaderboard',
      title: 'No Amateur players',
      message: 'Everyone who has played this format is Pro.',
    };
  }
  return {
    icon: 'leaderboard',
    title: 'No confirmed matches in this format yet',
    message: 'A result counts as soon as both players confirm it.',
  };
}

function EmptyDivision({ groupId, leaderboard, onOpenSheet }) {
  const navigation = useNavigation();
  return (
    <EmptyState {...describeEmptyDivision(leaderboard)}>
      <Button
        label="Start a match"
        variant="secondary"
        onPress={() => navigation.navigate('NewMatch', { groupId })}
      />
      <Button label="How ranking works" variant="text" isCompact onPress={onOpenSheet} />
    </EmptyState>
  );
}

function RecordsCard({ onPress }) {
  return (
    <LinkCard
      icon="medal"
      label="Group records"
      title="Group records"
      subtitle="The leaders for each special event"
      onPress={onPress}
      style={styles.recordsCard}
    />
  );
}

const styles = StyleSheet.create({ recordsCard: { marginTop: spacing.md } });
