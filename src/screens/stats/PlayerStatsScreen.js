import { EventTotals } from './EventTotals';
import { FormatTotals } from './FormatTotals';
import { RecentResults } from './RecentResults';
import { WinRateTrend } from './WinRateTrend';
import { PlayerTitles } from '../../components/tournaments/PlayerTitles';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Fill, Row } from '../../components/ui/Layout';
import { Monogram } from '../../components/ui/Monogram';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StatTile, StatTileRow } from '../../components/ui/StatTile';
import { PROMOTION_PERCENT } from '../../config/stats';
import { useGroup } from '../../hooks/queries/groups';
import { usePlayerStats } from '../../hooks/queries/stats';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import {
  describeHeadToHead,
  formatStreak,
  formatWinRate,
  getWinPercent,
} from '../../utils/statsLabels';

export function PlayerStatsScreen({ route }) {
  const { groupId, profileId } = route.params;
  const statsQuery = usePlayerStats(groupId, profileId);

  return (
    <Screen title="Player stats">
      <QueryBoundary query={statsQuery} skeletonHeights={[166, 72, 58, 140, 180]}>
        {(stats) => (
          <ScreenContent onRefresh={statsQuery.refetch}>
            <PlayerHero groupId={groupId} stats={stats} />
            {stats.played > 0 ? (
              <PlayerHistory groupId={groupId} stats={stats} />
            ) : (
              <EmptyState
                icon="stats"
                title="No confirmed matches yet"
                message="Results, special events and divisions appear here after the first one."
              />
            )}
          </ScreenContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PlayerHero({ groupId, stats }) {
  const isNarrow = useIsNarrow();
  const groupName = useGroup(groupId).data?.name;
  const subtitle = stats.head_to_head ? describeHeadToHead(stats.head_to_head) : groupName;
  const winRateColor = getWinPercent(stats) >= PROMOTION_PERCENT ? 'success' : 'text';
  return (
    <HeroCard>
      <Row>
        {!isNarrow && <Monogram id={stats.profile_id} name={stats.display_name} size={56} />}
        <Fill>
          <HeroText title={stats.display_name} subtitle={subtitle} />
        </Fill>
      </Row>
      <StatTileRow>
        <StatTile label="Played" value={stats.played} />
        <StatTile label="Won" value={stats.won} />
        <StatTile label="Win rate" value={formatWinRate(stats)} color={winRateColor} />
      </StatTileRow>
    </HeroCard>
  );
}

function PlayerHistory({ groupId, stats }) {
  return (
    <>
      <RecentResults results={stats.recent_results} />
      <StatTileRow>
        <StatTile label="Current streak" value={formatStreak(stats.current_streak)} />
        <StatTile label="Best streak" value={formatStreak(stats.best_streak)} />
      </StatTileRow>
      <PlayerTitles groupId={groupId} profileId={stats.profile_id} />
      <SectionTitle>Special events</SectionTitle>
      <EventTotals groupId={groupId} stats={stats} />
      <SectionTitle>By format</SectionTitle>
      <FormatTotals formats={stats.formats} />
      <SectionTitle>Win-rate trend</SectionTitle>
      <WinRateTrend formats={stats.formats} />
    </>
  );
}
