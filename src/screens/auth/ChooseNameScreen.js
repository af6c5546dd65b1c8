import { DisplayNameField } from '../../components/account/DisplayNameField';
import { Button } from '../../components/ui/Button';
import { FormIntro } from '../../components/ui/FormIntro';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useSignOut } from '../../hooks/queries/auth';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { useServerForm } from '../../hooks/useServerForm';

export function ChooseNameScreen() {
  const signOutMutation = useSignOut();
  const updateMutation = useUpdateProfile();
  const form = useServerForm({ defaultValues: { display_name: '' }, mutation: updateMutation });

  return (
    <Screen
      hasBackButton={false}
      actions={
        <Button label="Sign out" variant="text" isCompact onPress={signOutMutation.mutate} />
      }
      footer={
        <Button label="Continue" isPending={updateMutation.isPending} onPress={form.submit} />
      }
    >
      <ScreenContent>
        <FormIntro
          icon="account"
          title="What do they call you?"
          message="This name goes on the scoreboard and the leaderboard. You can change it later."
        />
        <DisplayNameField form={form} />
      </ScreenContent>
    </Screen>
  );
}
