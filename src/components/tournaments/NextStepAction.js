import { useNavigation } from '@react-navigation/native';

import { InvitationButtons } from './InvitationButtons';
import { StartMatchButton } from './StartMatchButton';
import { describeNextStep } from '../../utils/tournamentLabels';
import { Button } from '../ui/Button';

const URGENT_KINDS = ['live', 'confirm'];

/** The buttons for the viewer's next step in `tournament`, if it has any. */
export function NextStepAction({ tournament, isCompact }) {
  const navigation = useNavigation();
  const { kind, fixture } = tournament.next_step;
  if (kind === 'invited') {
    return <InvitationButtons tournamentId={tournament.id} isCompact={isCompact} />;
  }
  if (kind === 'play') return <StartMatchButton matchId={fixture.match.id} isCompact={isCompact} />;

  const { linkLabel, linkedFixture } = describeNextStep(tournament);
  if (!linkLabel) return null;
  return (
    <Button
      label={linkLabel}
      variant={URGENT_KINDS.includes(kind) ? 'primary' : 'secondary'}
      isCompact={isCompact}
      onPress={() => navigation.navigate('Match', { matchId: linkedFixture.match.id })}
    />
  );
}
