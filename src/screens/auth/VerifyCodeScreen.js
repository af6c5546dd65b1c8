import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/ui/Button';
import { FormIntro } from '../../components/ui/FormIntro';
import { Hint } from '../../components/ui/Hint';
import { Screen, ScreenContent } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useSendSignInCode, useVerifySignInCode } from '../../hooks/queries/auth';
import { useServerForm } from '../../hooks/useServerForm';
import { showErrorToast, showToast } from '../../services/toast';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;
const CODE_RULES = {
  validate: (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.`,
};

const parseCode = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

export function VerifyCodeScreen({ route }) {
  const { email } = route.params;
  const verifyMutation = useVerifySignInCode(email);
  const form = useServerForm({ defaultValues: { code: '' }, mutation: verifyMutation });
  const code = useWatch({ control: form.control, name: 'code' });

  const submitCode = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (code.length === CODE_LENGTH) submitCode();
  }, [code]);

  return (
    <Screen
      footer={<Button label="Sign in" isPending={verifyMutation.isPending} onPress={form.submit} />}
    >
      <ScreenContent>
        <FormIntro
          icon="email"
          title="Check your e-mail"
          message={`We sent a code to ${email}. It works for 10 minutes.`}
        />
        <TextField
          control={form.control}
          name="code"
          rules={CODE_RULES}
          label="6-digit code"
          placeholder="······"
          isCode
          parse={parseCode}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={form.submit}
        />
        <ResendButton email={email} onSent={() => form.reset()} />
      </ScreenContent>
    </Screen>
  );
}

function ResendButton({ email, onSent }) {
  const sendCodeMutation = useSendSignInCode();
  const [sentTime, setSentTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  // Timers pause while the player is in their e-mail app, so each tick reads the clock.
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentTime) / 1000);
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [sentTime]);

  function handleSent() {
    setSentTime(Date.now());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast({ title: 'New code sent', tone: 'success', icon: 'email' });
    onSent();
  }

  if (remainingSeconds > 0)
    return <Hint>Nothing yet? You can resend it in {remainingSeconds} s.</Hint>;
  return (
    <Button
      label="Resend code"
      variant="text"
      isPending={sendCodeMutation.isPending}
      onPress={() =>
        sendCodeMutation.mutate({ email }, { onSuccess: handleSent, onError: showErrorToast })
      }
    />
  );
}
