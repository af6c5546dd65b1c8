import MaskInput from 'react-native-mask-input';

import { Button } from '../../components/ui/Button';
import { FormIntro } from '../../components/ui/FormIntro';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useJoinGroup } from '../../hooks/queries/groups';
import { useServerForm } from '../../hooks/useServerForm';
import { JOIN_CODE_LENGTH, parseJoinCode } from '../../utils/joinCodes';

const CHARACTER = /\w/;
const CODE_MASK = [CHARACTER, CHARACTER, CHARACTER, ' ', CHARACTER, CHARACTER, CHARACTER];
const CODE_RULES = {
  validate: (code) =>
    code.length === JOIN_CODE_LENGTH || `Enter all ${JOIN_CODE_LENGTH} characters.`,
};

/** The mask only formats the value: the form gets the raw text, which can be a whole invite. */
function JoinCodeInput({ onChangeText, ...props }) {
  return (
    <MaskInput
      mask={CODE_MASK}
      placeholder="··· ···"
      maxLength={undefined}
      onChange={(event) => onChangeText(event.nativeEvent.text)}
      {...props}
    />
  );
}

export function JoinGroupScreen({ navigation, route }) {
  const joinMutation = useJoinGroup();
  const form = useServerForm({
    defaultValues: { code: parseJoinCode(route.params?.code ?? '') },
    mutation: joinMutation,
    onSuccess: (group) => navigation.replace('Group', { groupId: group.id }),
  });

  return (
    <Screen
      title="Join group"
      footer={
        <Button label="Join group" isPending={joinMutation.isPending} onPress={form.submit} />
      }
    >
      <ScreenContent>
        <FormIntro
          icon="joinCode"
          title="Got a code?"
          message="Anyone in the group can give it to you. You can paste their whole invite too."
        />
        <TextField
          control={form.control}
          name="code"
          rules={CODE_RULES}
          label="Join code"
          isCode
          parse={parseJoinCode}
          Input={JoinCodeInput}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </ScreenContent>
    </Screen>
  );
}
