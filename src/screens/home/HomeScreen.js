import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { GroupCard } from './GroupCard';
import { LiveMatchHero } from './LiveMatchHero';
import { ProfileButton } from './ProfileButton';
import { WelcomeCard } from './WelcomeCard';
import { MatchPromptCard } from '../../components/matches/MatchPromptCard';
import { NotificationsButton } from '../../components/notifications/NotificationsButton';
import { TournamentPromptCard } from '../../components/tournaments/TournamentPromptCard';
import { AppText } from '../../components/ui/AppText';
import { Button, ButtonRow } from '../../components/ui/Button';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useGroups } from '../../hooks/queries/groups';
import { useOpenMatches } from '../../hooks/queries/matches';
import { useTournamentPrompts } from '../../hooks/queries/tournaments';
import { useMatchPrompts } from '../../hooks/useMatchPrompts';

// The remaining kinds of a tournament's next step are open matches, which have their own cards.
const OWN_STEP_KINDS = ['invited', 'play'];
const WAITING_STEP_KINDS = ['wait_for_start', 'wait_for_match', 'wait_for_groups'];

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
            <Prompts />
            {groups.length === 0 ? <WelcomeCard /> : <Groups groups={groups} />}
          </ScreenContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function LiveMatches({ groups }) {
  const openMatches = useOpenMatches().data ?? [];
  return openMatches
    .filter((match) => match.state === 'live')
    .map((match) => (
      <LiveMatchHero
        key={match.id}
        match={match}
        groupName={groups.find(({ id }) => id === match.group_id)?.name}
      />
    ));
}

function Prompts() {
  const matchPrompts = useMatchPrompts();
  const tournamentPrompts = useTournamentPrompts().data ?? [];
  const filterByStepKind = (kinds) =>
    tournamentPrompts.filter((prompt) => kinds.includes(prompt.next_step.kind));
  return (
    <>
      <PromptSection
        title="Needs you"
        matchPrompts={matchPrompts.filter(({ action }) => action)}
        tournamentPrompts={filterByStepKind(OWN_STEP_KINDS)}
      />
      <PromptSection
        title="Waiting on others"
        matchPrompts={matchPrompts.filter(({ action }) => !action)}
        tournamentPrompts={filterByStepKind(WAITING_STEP_KINDS)}
      />
    </>
  );
}

function PromptSection({ title, matchPrompts, tournamentPrompts }) {
  if (matchPrompts.length + tournamentPrompts.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {matchPrompts.map((prompt) => (
        <MatchPromptCard key={prompt.match.id} prompt={prompt} />
      ))}
      {tournamentPrompts.map((prompt) => (
        <TournamentPromptCard key={prompt.id} prompt={prompt} />
      ))}
    </>
  );
}

function Groups({ groups }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>Your groups</SectionTitle>
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <ButtonRow>
        <Button
          label="Create group"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('CreateGroup')}
        />
        <Button
          label="Join with code"
          icon="joinCode"
          variant="secondary"
          onPress={() => navigation.navigate('JoinGroup')}
        />
      </ButtonRow>
    </>
  );
}
