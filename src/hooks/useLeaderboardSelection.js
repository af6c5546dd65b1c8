import { useDefaultLeaderboardSelection } from './queries/stats';
import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';

/** Remembers `selection`, a `{format, division}`, for the group's Leaderboard tab. */
export function saveLeaderboardSelection(groupId, selection) {
  const { leaderboardSelectionByGroupId } = usePreferencesStore.getState();
  updatePreferences({
    leaderboardSelectionByGroupId: { ...leaderboardSelectionByGroupId, [groupId]: selection },
  });
}

/** Returns the remembered selection or else the server's, which `defaultQuery` fetches. */
export function useLeaderboardSelection(groupId) {
  const savedSelection = usePreferencesStore(
    (preferences) => preferences.leaderboardSelectionByGroupId[groupId],
  );
  const defaultQuery = useDefaultLeaderboardSelection(groupId, { isEnabled: !savedSelection });
  return { selection: savedSelection ?? defaultQuery.data, defaultQuery };
}
