import { useState } from 'react';

import { Button, ButtonRow } from '../../../components/ui/Button';
import { Hint } from '../../../components/ui/Hint';
import { useMatchRole } from '../../../hooks/useMatchRole';
import { RulingDialog } from '../RulingDialog';

export function DisputeActions({ match }) {
  const { isAdmin, canRule } = useMatchRole(match);
  const [action, setAction] = useState(null);
  if (!canRule) return <Hint>{isAdmin ? 'Another' : 'A group'} admin will reopen or void it.</Hint>;

  const canResume = match.player_a.is_member && match.player_b.is_member;
  return (
    <>
      <Hint>
        {canResume ? 'As an admin, you decide.' : 'A player has left, so it can’t be reopened.'}
      </Hint>
      <ButtonRow>
        <Button label="Void" variant="danger" onPress={() => setAction('void')} />
        <Button label="Reopen" isDisabled={!canResume} onPress={() => setAction('reopen')} />
      </ButtonRow>
      {action && <RulingDialog match={match} action={action} onClose={() => setAction(null)} />}
    </>
  );
}
