import { useQueryClient } from '@tanstack/react-query';

import { GroupHero } from './GroupHero';
import { LiveMatchCard } from '../../components/matches/LiveMatchCard';
import { MatchRow } from '../../components/matches/MatchRow';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { OwnPromptSection } from '../../components/prompts/PromptSections';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryPlaceholder } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLiveMatches, useRecentMatches } from '../../hooks/queries/matches';
import { useCurrentGroup } from '../../hooks/useCurrentGroup';

export function MatchesScreen({ navigation }) {
  const queryClient = useQueryClient();
  const group = useCurrentGroup();
  const liveMatches = useLiveMatches(group.id).data ?? [];
  const recentQuery = useRecentMatches(group.id);
  const recentMatches = recentQuery.data ?? [];

  const header = (
    <>
      <GroupHero group={group} liveCount={liveMatches.length} />
      {liveMatches.length > 0 && <SectionTitle>Live now</SectionTitle>}
      {liveMatches.map((match) => (
        <LiveMatchCard key={match.id} match={match} />
      ))}
      <OwnPromptSection groupId={group.id} collapsedCount={1} />
      <SectionTitle>Recent</SectionTitle>
    </>
  );

  const empty = recentQuery.data ? (
    <NoMatches group={group} navigation={navigation} />
  ) : (
    <QueryPlaceholder query={recentQuery} skeletonHeights={[58, 58, 58]} />
  );

  return (
    <Screen title={group.name} actions={<NotificationsButton />}>
      <ScreenList
        data={recentMatches}
        keyExtractor={(match) => match.id}
        renderItem={({ item, index }) => (
          <MatchRow match={item} index={index} count={recentMatches.length} />
        )}
        header={header}
        empty={empty}
        pagedQuery={recentQuery}
        onRefresh={() => queryClient.invalidateQueries()}
      />
    </Screen>
  );
}

function NoMatches({ group, navigation }) {
  if (group.member_count === 1) {
    return (
      <EmptyState
        icon="addMember"
        title="It takes two"
        message="Share the join code above. You can play as soon as someone joins."
      />
    );
  }
  return (
    <EmptyState icon="match" title="No results yet" message="Finished matches will appear here.">
      <Button
        label="Start a match"
        variant="secondary"
        onPress={() => navigation.navigate('NewMatch', { groupId: group.id })}
      />
    </EmptyState>
  );
}
