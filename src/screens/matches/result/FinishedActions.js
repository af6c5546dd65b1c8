import { useNavigation, useNavigationState } from '@react-navigation/native';

import { RequestAnswerButtons } from '../../../components/matches/RequestAnswerButtons';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Hint } from '../../../components/ui/Hint';
import { useRequestMatch } from '../../../hooks/queries/matches';
import { useMatchPrompts } from '../../../hooks/useMatchPrompts';
import { useProfileId } from '../../../stores/authStore';
import { getSidesFrom } from '../../../utils/matchSides';
import { useOpenTournament } from '../useOpenTournament';

/** The next step after a match, for its players or for anyone in its tournament's group. */
export function FinishedActions({ match }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const openTournament = useOpenTournament(match);
  const isAboveOrganiser = useNavigationState(({ routes }) => routes.at(-2)?.name === 'Organiser');
  const rematchMutation = useRequestMatch();
  const [, opponent] = getSidesFrom(match, profileId);
  const incomingRequest = useMatchPrompts().find(
    ({ match: request, action }) =>
      action === 'answer' &&
      request.group_id === match.group_id &&
      request.player_a.id === opponent.id,
  );
  const openMatch = ({ id }) => navigation.replace('Match', { matchId: id });

  if (isAboveOrganiser)
    return <Button label="Back to organiser tools" onPress={navigation.goBack} />;
  if (match.tournament_id)
    return <Button label="Back to the tournament" onPress={openTournament} />;
  if (incomingRequest) {
    return (
      <>
        <Hint>{incomingRequest.title}</Hint>
        <RequestAnswerButtons matchId={incomingRequest.match.id} onAccepted={openMatch} />
      </>
    );
  }

  const rematch = { group_id: match.group_id, opponent_id: opponent.id, format: match.format };
  return (
    <ButtonRow>
      <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      {opponent.isMember && (
        <Button
          label="Rematch"
          icon="refresh"
          isPending={rematchMutation.isPending}
          onPress={() => rematchMutation.mutate(rematch, { onSuccess: openMatch })}
        />
      )}
    </ButtonRow>
  );
}
