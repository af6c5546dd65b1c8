import { useQueryClient } from '@tanstack/react-query';

import { AddGroupButtons } from './AddGroupButtons';
import { GroupCard } from './GroupCard';
import { LiveMatchHero } from './LiveMatchHero';
import { ProfileButton } from './ProfileButton';
import { WelcomeCard } from './WelcomeCard';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { OwnPromptSection, WaitingPromptSection } from '../../components/prompts/PromptSections';
import { AppText } from '../../components/ui/AppText';
import { CollapsibleList } from '../../components/ui/CollapsibleList';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useGroups } from '../../hooks/queries/groups';
import { useOpenMatches } from '../../hooks/queries/matches';

export function HomeScreen() {
  const queryClient = useQueryClient();
  const groupsQuery = useGroups();
  const title = (
    <AppText role="heading" variant="title">
      Chalkup
    </AppText>
  );

  return (
    <Screen
      title={title}
      hasBackButton={false}
      actions={
        <>
          <NotificationsButton />
          <ProfileButton />
        </>
      }
    >
      <QueryBoundary query={groupsQuery}>
        {(groups) => (
          <ScreenContent onRefresh={() => queryClient.invalidateQueries()}>
            <LiveMatches groups={groups} />
            <OwnPromptSection />
            {groups.length === 0 ? <WelcomeCard /> : <Groups groups={groups} />}
            <WaitingPromptSection />
          </ScreenContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function LiveMatches({ groups }) {
  const openMatches = useOpenMatches().data ?? [];
  const heroes = openMatches
    .filter((match) => match.state === 'live')
    .map((match) => (
      <LiveMatchHero
        key={match.id}
        match={match}
        groupName={groups.find(({ id }) => id === match.group_id)?.name}
      />
    ));
  return <CollapsibleList name="Live matches" items={heroes} collapsedCount={1} />;
}

function Groups({ groups }) {
  return (
    <>
      <SectionTitle>Your groups</SectionTitle>
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <AddGroupButtons />
    </>
  );
}
