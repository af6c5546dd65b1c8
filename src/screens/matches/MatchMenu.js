import { useState } from 'react';

import { AbandonDialog } from './AbandonDialog';
import { RulingDialog } from './RulingDialog';
import { IconButton } from '../../components/ui/IconButton';
import { OptionRow } from '../../components/ui/OptionRow';
import { Sheet } from '../../components/ui/Sheet';
import { useMatchRole } from '../../hooks/useMatchRole';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const OPTIONS = {
  abandon: { icon: 'abandon', label: 'Abandon match', description: 'End it with no winner' },
  reopen: { icon: 'undo', label: 'Reopen match', description: 'Take back the result and play on' },
  void: {
    icon: 'void',
    tone: 'danger',
    label: 'Void match',
    description: 'Strike it from the record',
  },
};

function listActions(match, { isPlayer, isAdmin }) {
  const isRequest = match.state === 'pending_start' && isPlayer;
  return [
    isPlayer && match.state === 'live' && !match.tournament_fixture_id && 'abandon',
    isAdmin && ['disputed', 'confirmed'].includes(match.state) && 'reopen',
    isAdmin && !match.close_reason && !isRequest && 'void',
  ].filter(Boolean);
}

/** The header button for a match's less common actions. It is absent when there are none. */
export function MatchMenu({ match }) {
  const role = useMatchRole(match);
  const { disabledReason } = useSyncStatus(match.id);
  // 'menu', or the action whose dialog is open.
  const [openPanel, setOpenPanel] = useState(null);
  const closePanel = () => setOpenPanel(null);
  const actions = listActions(match, role);
  if (actions.length === 0) return null;

  function getDisabledReason(action) {
    if (action !== 'abandon' && !role.canRule) return 'You’re playing, so another admin decides';
    return disabledReason && `This ${disabledReason}`;
  }

  return (
    <>
      <IconButton icon="more" label="Match options" onPress={() => setOpenPanel('menu')} />
      {openPanel === 'menu' && (
        <Sheet title="Match options" onClose={closePanel}>
          {actions.map((action) => (
            <OptionRow
              key={action}
              {...OPTIONS[action]}
              description={getDisabledReason(action) ?? OPTIONS[action].description}
              isDisabled={Boolean(getDisabledReason(action))}
              onPress={() => setOpenPanel(action)}
            />
          ))}
        </Sheet>
      )}
      {openPanel === 'abandon' && <AbandonDialog match={match} onClose={closePanel} />}
      {['reopen', 'void'].includes(openPanel) && (
        <RulingDialog match={match} action={openPanel} onClose={closePanel} />
      )}
    </>
  );
}
