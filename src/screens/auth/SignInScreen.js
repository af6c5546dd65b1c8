import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Hint';
import { Column } from '../../components/ui/Layout';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import {
  useSendSignInCode,
  useSignInProviders,
  useSignInWithProvider,
} from '../../hooks/queries/auth';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServerForm } from '../../hooks/useServerForm';
import { spacing } from '../../styles/tokens';
import { EMAIL_RULES } from '../../utils/validation';

export function SignInScreen({ navigation }) {
  const logoSize = useIsNarrow() ? 88 : 132;
  const providers = useSignInProviders();
  const providerMutation = useSignInWithProvider();
  const sendCodeMutation = useSendSignInCode();
  const form = useServerForm({
    defaultValues: { email: '' },
    mutation: sendCodeMutation,
    onSuccess: (_, { email }) => navigation.navigate('VerifyCode', { email: email.trim() }),
  });

  return (
    <Screen hasBackButton={false} hasOfflineBanner={false}>
      <ScreenContent style={styles.content}>
        <View style={styles.brand}>
          <Image
            aria-hidden
            source={require('../../../assets/splash-icon.png')}
            style={{ width: logoSize, height: logoSize }}
          />
          <AppText role="heading" variant="display">
            Chalkup
          </AppText>
          <AppText
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.tagline}
          >
            Live scores, leaderboards and tournaments for your pool group.
          </AppText>
        </View>
        <Column>
          <TextField
            control={form.control}
            name="email"
            rules={EMAIL_RULES}
            label="E-mail address"
            placeholder="name@example.com"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <Button label="Send code" isPending={sendCodeMutation.isPending} onPress={form.submit} />
          <Hint>No password. We e-mail you a 6-digit code.</Hint>
        </Column>
        <Column>
          {providers.map(({ id, SignInButton }) => (
            <SignInButton
              key={id}
              isDisabled={providerMutation.isPending}
              onCredentials={(credentials) =>
                providerMutation.mutate({ provider: id, ...credentials })
              }
            />
          ))}
        </Column>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tagline: { maxWidth: 310 },
});
