import { useState } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { Monogram } from '../../components/ui/Monogram';
import { Touchable } from '../../components/ui/Touchable';
import { useSignOut } from '../../hooks/queries/auth';
import { useProfile } from '../../hooks/queries/profile';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';

export function ProfileButton() {
  const profile = useProfile().data;
  const signOutMutation = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Touchable label="Your account" onPress={() => setIsDialogOpen(true)}>
        <Monogram name={profile?.display_name ?? ''} tone="primary" size={MIN_TOUCH_SIZE} />
      </Touchable>
      {isDialogOpen && (
        <Dialog
          icon="signOut"
          title="Sign out?"
          message="Racks that this phone hasn’t sent yet will be lost."
          confirmLabel="Sign out"
          isPending={signOutMutation.isPending}
          onConfirm={signOutMutation.mutate}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
