import { EntrantPicker } from '../EntrantPicker';

/** Returns whether only the owner's plan keeps the draft's entrant count outside `limits`. */
export function isClubRequired({ entrant_ids: { length: count } }, limits) {
  return count > limits.max_entrant_count && count <= limits.club_max_entrant_count;
}

/** Returns why the draft's entrant count is outside the server's `limits` for its type, or null. */
export function findEntrantCountProblem(draft, limits) {
  const count = draft.entrant_ids.length;
  const { name, min_entrant_count: minCount, max_entrant_count: maxCount } = limits;
  if (count < minCount) {
    return `A ${name} needs at least ${minCount} players. Choose ${minCount - count} more.`;
  }
  if (count <= maxCount) return null;
  const limit = isClubRequired(draft, limits)
    ? `More than ${maxCount} players needs the group’s owner to have Club.`
    : `A ${name} takes at most ${maxCount} players.`;
  return `${limit} Remove ${count - maxCount}.`;
}

export function EntrantsStep({ header, draft, members, onChange }) {
  return (
    <EntrantPicker
      header={header}
      members={members}
      format={draft.format}
      selectedIds={draft.entrant_ids}
      onChange={(entrantIds) => onChange('entrant_ids', entrantIds)}
    />
  );
}
