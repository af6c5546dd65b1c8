import { useOpenTournament } from './useOpenTournament';
import { LinkCard } from '../../components/ui/LinkCard';

export function TournamentLink({ match }) {
  const openTournament = useOpenTournament(match);
  if (!match.tournament_id) return null;
  return (
    <LinkCard
      icon="tournament"
      label={`Open ${match.tournament_name}`}
      title={match.tournament_name}
      subtitle={match.fixture_label}
      onPress={openTournament}
    />
  );
}
