import { useState } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormIntro } from '../../components/ui/FormIntro';
import { IconRows } from '../../components/ui/IconRows';
import { MutationDialog } from '../../components/ui/MutationDialog';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useDeleteAccount, useProfile } from '../../hooks/queries/profile';
import { showToast } from '../../services/toast';

const CONSEQUENCE_ROWS = [
  {
    icon: 'account',
    tone: 'danger',
    title: 'Your details are erased',
    subtitle: 'Your name and e-mail address go, and every phone is signed out.',
  },
  {
    icon: 'members',
    tone: 'danger',
    title: 'You leave every group',
    subtitle:
      'Live matches are void. A group you own passes to its longest-serving admin, or else member.',
  },
  {
    icon: 'leaderboard',
    tone: 'secondaryText',
    title: 'Opponents keep their results',
    subtitle: 'You appear in them as “Former member”.',
  },
];

export function DeleteAccountScreen({ navigation }) {
  const subscription = useProfile().data?.subscription;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          icon="delete"
          variant="danger"
          onPress={() => setIsDialogOpen(true)}
        />
      }
    >
      <ScreenContent>
        <FormIntro
          icon="delete"
          tone="danger"
          title="Hanging up your cue?"
          message="Deleting your account can’t be undone."
        />
        {subscription?.will_renew && (
          <Banner
            title="Your subscription keeps renewing"
            message="Deleting your account doesn’t cancel it. Cancel it in the store first."
          >
            <Button
              label="View subscription"
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('Subscription')}
            />
          </Banner>
        )}
        <IconRows rows={CONSEQUENCE_ROWS} />
      </ScreenContent>
      {isDialogOpen && <ConfirmDeletionDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}

function ConfirmDeletionDialog({ onClose }) {
  return (
    <MutationDialog
      icon="delete"
      title="Delete your account?"
      message="Your stats and titles can’t be brought back, even with the same e-mail address."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      isDestructive
      mutation={useDeleteAccount()}
      onSuccess={() => showToast({ title: 'Your account is deleted', icon: 'check' })}
      onClose={onClose}
    />
  );
}
