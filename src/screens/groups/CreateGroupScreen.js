import { GroupNameField } from '../../components/groups/GroupNameField';
import { Button } from '../../components/ui/Button';
import { FormIntro } from '../../components/ui/FormIntro';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { useCreateGroup } from '../../hooks/queries/groups';
import { useServerForm } from '../../hooks/useServerForm';

export function CreateGroupScreen({ navigation }) {
  const createMutation = useCreateGroup();
  const form = useServerForm({
    defaultValues: { name: '' },
    mutation: createMutation,
    onSuccess: (group) => navigation.replace('Group', { groupId: group.id }),
  });

  return (
    <Screen
      title="Create group"
      footer={
        <Button label="Create group" isPending={createMutation.isPending} onPress={form.submit} />
      }
    >
      <ScreenContent>
        <FormIntro
          icon="members"
          title="Name your group"
          message="You’ll be its admin, with a 6-character code that lets the others join."
        />
        <GroupNameField form={form} />
      </ScreenContent>
    </Screen>
  );
}
