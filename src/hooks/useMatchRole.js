import { useProfileId } from '../stores/authStore';
import { canRuleOnMatch } from '../utils/matchPrompts';
import { isParticipant } from '../utils/matchSides';
import { useGroup } from './queries/groups';

/** Returns what the viewer may do in `match`. The server enforces the same rules. */
export function useMatchRole(match) {
  const profileId = useProfileId();
  const group = useGroup(match.group_id).data;
  const isPlayer = isParticipant(match, profileId);
  const isAdmin = group?.role === 'admin';
  const isOrganiser = isAdmin && match.tournament_fixture_id !== null;
  return {
    profileId,
    isPlayer,
    isAdmin,
    isOrganiser,
    canScore: isPlayer || isOrganiser,
    canRule: canRuleOnMatch(match, { group, profileId }),
  };
}
