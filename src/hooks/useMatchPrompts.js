import { useProfileId } from '../stores/authStore';
import { useMatchStore } from '../stores/matchStore';
import { getMatchPrompt } from '../utils/matchPrompts';
import { useGroups } from './queries/groups';
import { useOpenMatches } from './queries/matches';

const CONFLICT_PROMPT = { title: 'Some scoring didn’t go through', action: 'Review racks' };

/** Returns `{match, group, title, action}` for each match that waits on someone. */
export function useMatchPrompts() {
  const profileId = useProfileId();
  const groups = useGroups().data ?? [];
  const openMatches = useOpenMatches().data ?? [];
  const queues = useMatchStore((state) => state.queues);

  const isRefused = (matchId) => Boolean(queues[matchId]?.refusalMessage);
  const refusedMatches = Object.keys(queues)
    .filter(isRefused)
    .map((matchId) => useMatchStore.getState().snapshots[matchId]);

  return [...refusedMatches, ...openMatches.filter(({ id }) => !isRefused(id))].flatMap((match) => {
    const group = groups.find(({ id }) => id === match.group_id);
    const prompt = isRefused(match.id)
      ? CONFLICT_PROMPT
      : getMatchPrompt(match, { group, profileId });
    return prompt ? [{ match, group, ...prompt }] : [];
  });
}
