import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Row } from '../../components/ui/Layout';
import { RowText } from '../../components/ui/RowText';

/** Returns a function that opens the match's tournament, going back to it if it is open below. */
export function useOpenTournament(match) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tournament', { tournamentId: match.tournament_id }, { pop: true });
}

export function TournamentLink({ match }) {
  const openTournament = useOpenTournament(match);
  if (!match.tournament_id) return null;
  return (
    <Card label={`Open ${match.tournament_name}`} onPress={openTournament}>
      <Row>
        <IconCircle icon="tournament" tone="highlight" />
        <RowText title={match.tournament_name} subtitle={match.fixture_label} />
        <Icon name="chevronRight" color="secondaryText" />
      </Row>
    </Card>
  );
}
