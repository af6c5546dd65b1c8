import { useQueryClient } from '@tanstack/react-query';

import { ALL_FORMATS_OPTIONS, FormatSelector } from './FormatSelector';
import { MatchRow } from '../../components/matches/MatchRow';
import { PlayerLink } from '../../components/stats/PlayerLink';
import { EmptyState } from '../../components/ui/EmptyState';
import { Figure } from '../../components/ui/Figure';
import { HeroCard, HeroText } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Fill, Row, StackingRow } from '../../components/ui/Layout';
import { QueryBoundary, QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { EVENT_STATS } from '../../config/stats';
import { invalidateStats, useEventMatches, usePlayerStats } from '../../hooks/queries/stats';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { describeEventRacks, formatEventCount } from '../../utils/statsLabels';
import { formatCount } from '../../utils/text';

const NO_STATS = { played: 0, special_events: {} };

export function EventMatchesScreen({ navigation, route }) {
  const { groupId, profileId, event, format = null } = route.params;
  const queryClient = useQueryClient();
  const statsQuery = usePlayerStats(groupId, profileId);
  const matchesQuery = useEventMatches({ groupId, profileId, event, format });
  const matches = matchesQuery.data ?? [];
  const { icon, color, pluralLabel, description } = EVENT_STATS[event];

  const empty = matchesQuery.data ? (
    <EmptyState
      icon={icon}
      tone={color}
      title={`No ${pluralLabel} ${format ? 'in this format' : 'yet'}`}
      message={`${description}. It counts once the match is confirmed.`}
    />
  ) : (
    <QueryPlaceholder query={matchesQuery} skeletonHeights={[58, 58, 58]} />
  );

  return (
    <Screen title={pluralLabel}>
      <QueryBoundary query={statsQuery} skeletonHeights={[88, 36, 58, 58, 58]}>
        {(stats) => (
          <ScreenList
            data={matches}
            keyExtractor={(match) => match.id}
            renderItem={({ item, index }) => (
              <MatchRow
                match={item}
                note={describeEventRacks(item, event, profileId)}
                index={index}
                count={matches.length}
              />
            )}
            header={
              <>
                <EventHero groupId={groupId} stats={stats} event={event} format={format} />
                <FormatSelector
                  formats={ALL_FORMATS_OPTIONS}
                  value={format}
                  onChange={(value) => navigation.setParams({ format: value })}
                />
              </>
            }
            empty={empty}
            pagedQuery={matchesQuery}
            onRefresh={() => invalidateStats(queryClient, groupId)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function EventHero({ groupId, stats, event, format }) {
  const isNarrow = useIsNarrow();
  const totals = format
    ? (stats.formats.find((formatStats) => formatStats.format === format) ?? NO_STATS)
    : stats;
  const count = totals.special_events[event] ?? 0;
  const subtitle = `${formatCount(totals.played, 'match', 'matches')} played`;
  const { icon, color } = EVENT_STATS[event];
  const total = (
    <Row gap="xs">
      {isNarrow && <Icon name={icon} size={28} color={color} />}
      <Figure size={44}>{count}</Figure>
    </Row>
  );
  return (
    <PlayerLink
      groupId={groupId}
      profileId={stats.profile_id}
      label={`${stats.display_name}, ${formatEventCount(event, count)}, ${subtitle}`}
    >
      <HeroCard>
        <StackingRow trailing={total}>
          {!isNarrow && <IconCircle icon={icon} tone={color} size={56} />}
          <Fill>
            <HeroText title={stats.display_name} subtitle={subtitle} />
          </Fill>
        </StackingRow>
      </HeroCard>
    </PlayerLink>
  );
}
