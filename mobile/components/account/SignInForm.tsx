import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { authApi, CODE_LENGTH } from '@homestand/domain/api/auth';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { AdaptiveColumns } from '@/components/ui/AdaptiveColumns';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FONTS, layout } from '@/constants/theme';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { callApi } from '@/services/apiClient';
import { signIn } from '@/services/session';
import { showToast } from '@/services/toasts';
import { clearPendingSignIn, getSignInStep, savePendingSignIn } from '@/store/pendingSignIn';

function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const form = useApiForm({
    schema: authApi.requestCode.body,
    defaultValues: { email: initialEmail },
    async onSubmit(body) {
      savePendingSignIn(body.email, await callApi(authApi.requestCode, { body }));
      onCodeSent(body.email);
    },
  });
  return (
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="email"
        label="Email"
        hint="No password needed. We email you a code."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Email me a code" />
    </View>
  );
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn?: () => void;
}

function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const form = useApiForm({
    schema: authApi.verifyCode.body,
    defaultValues: { email, code: '' },
    onSubmit: ({ code }) => signIn(email, code).then(clearPendingSignIn).then(onSignedIn),
  });
  const resendCode = useApiMutation(authApi.requestCode, (response) => {
    savePendingSignIn(email, response);
    form.reset({ email, code: '' });
    showToast('New code sent');
  });

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    const isNewCode = code !== form.getValues('code');
    form.setValue('code', code);
    if (isNewCode && code.length === CODE_LENGTH) form.submit();
  }

  return (
    <View style={layout.stack}>
      <Text>
        We sent a {CODE_LENGTH}-digit code to {email}. It works for 10 minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <SubmitButton form={form} label="Sign in" />
      <AdaptiveColumns>
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
        <Button
          variant="text"
          label="Send a new code"
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate({ body: { email } })}
        />
      </AdaptiveColumns>
    </View>
  );
}

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState(getSignInStep);

  function changeEmail(): void {
    clearPendingSignIn();
    setStep({ email, isCodeSent: false });
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={changeEmail} onSignedIn={onSignedIn} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })} />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
