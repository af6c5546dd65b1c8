import { useTournamentPrompts } from '../../hooks/queries/tournaments';
import { useMatchPrompts } from '../../hooks/useMatchPrompts';
import { MatchPromptCard } from '../matches/MatchPromptCard';
import { TournamentPromptCard } from '../tournaments/TournamentPromptCard';
import { CollapsibleList } from '../ui/CollapsibleList';
import { SectionTitle } from '../ui/SectionTitle';

// The kinds of a tournament's next step that appear in neither section are open matches.
const WAITING_STEP_KINDS = ['wait_for_match', 'wait_for_groups', 'wait_for_start'];

function renderMatchCards(prompts) {
  return prompts.map((prompt) => <MatchPromptCard key={prompt.match.id} prompt={prompt} />);
}

function renderTournamentCards(prompts, stepKinds) {
  return stepKinds
    .flatMap((kind) => prompts.filter((prompt) => prompt.next_step.kind === kind))
    .map((prompt) => <TournamentPromptCard key={prompt.id} prompt={prompt} />);
}

/**
 * What the profile has to do, in `groupId` or else in every group. Disputes come last, because
 * nobody is waiting at the table.
 */
export function OwnPromptSection({ groupId, collapsedCount }) {
  const isInScope = (item) => !groupId || item.group_id === groupId;
  const matchPrompts = useMatchPrompts().filter(({ match, action }) => action && isInScope(match));
  const tournamentPrompts = (useTournamentPrompts().data ?? []).filter(isInScope);
  const cards = [
    ...renderMatchCards(matchPrompts.filter(({ match }) => match.state !== 'disputed')),
    ...renderTournamentCards(tournamentPrompts, ['play', 'invited']),
    ...renderMatchCards(matchPrompts.filter(({ match }) => match.state === 'disputed')),
  ];
  return <PromptSection title="Needs you" cards={cards} collapsedCount={collapsedCount} />;
}

export function WaitingPromptSection() {
  const matchPrompts = useMatchPrompts().filter(({ action }) => !action);
  const tournamentPrompts = useTournamentPrompts().data ?? [];
  const cards = [
    ...renderMatchCards(matchPrompts),
    ...renderTournamentCards(tournamentPrompts, WAITING_STEP_KINDS),
  ];
  return <PromptSection title="Waiting on others" cards={cards} />;
}

function PromptSection({ title, cards, collapsedCount = 2 }) {
  if (cards.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <CollapsibleList name={title} items={cards} collapsedCount={collapsedCount} />
    </>
  );
}
