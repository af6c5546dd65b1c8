import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the match's tournament, going back to it if it is open below. */
export function useOpenTournament(match) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tournament', { tournamentId: match.tournament_id }, { pop: true });
}
