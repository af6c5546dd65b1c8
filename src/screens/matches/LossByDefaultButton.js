import { useState } from 'react';
import { View } from 'react-native';

import { MatchActionDialog } from '../../components/matches/MatchActionDialog';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Monogram } from '../../components/ui/Monogram';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getSides } from '../../utils/matchSides';

export function LossByDefaultButton({ match, hasIcon = true }) {
  const { buttonProps } = useSyncStatus(match.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Loss by Default"
        icon={hasIcon && 'lossByDefault'}
        variant="secondary"
        {...buttonProps}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DefaultDialog match={match} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

function DefaultDialog({ match, onClose }) {
  const [loserId, setLoserId] = useState(null);
  return (
    <MatchActionDialog
      match={match}
      action="default"
      body={{ loser_id: loserId }}
      icon="lossByDefault"
      title="Loss by Default"
      message="Choose who loses. The match ends now, and the default goes on their record."
      confirmLabel="End match"
      isDestructive
      isConfirmDisabled={loserId === null}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Who loses by default">
        {getSides(match).map((side, index) => (
          <ChoiceRow
            key={side.id}
            index={index}
            count={2}
            label={`${side.shortName} loses`}
            leading={<Monogram name={side.name} tone={side.color} />}
            isChecked={side.id === loserId}
            onPress={() => setLoserId(side.id)}
          />
        ))}
      </View>
    </MatchActionDialog>
  );
}
