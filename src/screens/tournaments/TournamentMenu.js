import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Share } from 'react-native';

import { CancelTournamentDialog, WithdrawEntrantDialog } from './TournamentDialogs';
import { IconButton } from '../../components/ui/IconButton';
import { OptionRow } from '../../components/ui/OptionRow';
import { Sheet } from '../../components/ui/Sheet';
import { showErrorToast } from '../../services/toast';
import { describeWinningResult } from '../../utils/tournamentLabels';

function shareResult(tournament) {
  const { champion_name: championName, name } = tournament;
  const message = `${championName} won ${name}. ${describeWinningResult(tournament)}.`;
  Share.share({ message }).catch(showErrorToast);
}

/** The header's buttons, and the sheet and dialogs that they open. */
export function TournamentMenu({ tournament, isAdmin }) {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState(null);
  const { id, state, viewer } = tournament;
  const isActive = state === 'inviting' || state === 'running';
  const isEntered =
    viewer?.invitation_state === 'accepted' && !viewer.is_withdrawn && !viewer.final_rank;
  const closeOverlay = () => setOverlay(null);

  const options = [
    isActive &&
      isEntered && {
        icon: 'signOut',
        label: state === 'running' ? 'Withdraw' : 'Drop out',
        description: 'The tournament carries on without you.',
        onPress: () => setOverlay('withdraw'),
      },
    isActive &&
      isAdmin && {
        icon: 'void',
        tone: 'danger',
        label: 'Cancel tournament',
        description: 'Ends it for everyone, with no champion.',
        onPress: () => setOverlay('cancel'),
      },
  ].filter(Boolean);

  return (
    <>
      {state === 'finished' && (
        <IconButton icon="share" label="Share result" onPress={() => shareResult(tournament)} />
      )}
      {isAdmin && (state === 'running' || state === 'finished') && (
        <IconButton
          icon="organiser"
          label="Organiser tools"
          onPress={() => navigation.navigate('Organiser', { tournamentId: id })}
        />
      )}
      {options.length > 0 && (
        <IconButton icon="more" label="Tournament options" onPress={() => setOverlay('menu')} />
      )}
      {overlay === 'menu' && (
        <Sheet title={tournament.name} onClose={closeOverlay}>
          {options.map((option) => (
            <OptionRow key={option.label} {...option} />
          ))}
        </Sheet>
      )}
      {overlay === 'withdraw' && (
        <WithdrawEntrantDialog tournament={tournament} entrant={viewer} onClose={closeOverlay} />
      )}
      {overlay === 'cancel' && (
        <CancelTournamentDialog tournament={tournament} onClose={closeOverlay} />
      )}
    </>
  );
}
