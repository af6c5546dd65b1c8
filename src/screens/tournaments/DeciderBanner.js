import { Banner } from '../../components/ui/Banner';

/** Explains a Double-Life's deciding match while it is still to be played. */
export function DeciderBanner({ tournament }) {
  const decider = tournament.fixtures.at(-1);
  if (tournament.state !== 'running' || !decider.is_decider) return null;

  const final = tournament.fixtures.at(-2);
  const winner = [final.slot_a, final.slot_b].find((slot) => slot.profile_id === final.winner_id);
  return (
    <Banner
      icon="life"
      title="It goes to a deciding match"
      message={`${winner.label} came through the lower bracket and won the final, so both players have one life left. The winner is champion.`}
    />
  );
}
