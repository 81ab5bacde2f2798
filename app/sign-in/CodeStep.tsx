import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/components/StepHeading';
import { StepLayout } from '@/components/StepLayout';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useBackButton } from '@/components/ui/useBackButton';
import { useToast } from '@/components/ui/useToast';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionController } from '@/contexts/SessionContext';
import { requestSignInCode } from '@/lib/api/authApi';
import { normalizeSignInCode } from '@/lib/auth/signInInput';

import { FailureBanner } from './FailureBanner';
import { useSignInRequest } from './useSignInRequest';

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps): ReactElement {
  const { adapters } = useServices();
  const { signIn } = useSessionController();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const verifyRequest = useSignInRequest((value) => signIn(email, value));
  const codeRequest = useSignInRequest((value) => requestSignInCode(adapters, value));
  const failure = verifyRequest.failure ?? codeRequest.failure;
  useBackButton(true, onBack);

  function handleChangeText(text: string): void {
    setCode(normalizeSignInCode(text));
    setIsIncomplete(false);
    verifyRequest.clearFailure();
  }

  function handleSubmit(): void {
    codeRequest.clearFailure();
    if (code.length === SIGN_IN_CODE_LENGTH) verifyRequest.sendRequest(code, onSignedIn);
    else setIsIncomplete(true);
  }

  function handleResend(): void {
    verifyRequest.clearFailure();
    codeRequest.sendRequest(email, () => {
      handleChangeText('');
      showToast({ message: 'We sent a new code.' });
    });
  }

  function getFieldError(): string | undefined {
    if (isIncomplete) return `Enter all ${SIGN_IN_CODE_LENGTH} digits.`;
    return failure === 'invalid_code' ? 'That code is wrong or has expired.' : undefined;
  }

  return (
    <StepLayout navigationButton={<IconButton icon="arrow-left" label="Back" onPress={onBack} />}>
      <StepHeading title="Check your email">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
        <Text variant="bodyStrong">{email}</Text>
      </StepHeading>
      <View style={styles.form}>
        <TextField
          label="Sign-in code"
          isLabelHidden
          value={code}
          error={getFieldError()}
          textVariant="monoLarge"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxFontSizeMultiplier={1.2}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          style={styles.codeInput}
        />
        {failure && failure !== 'invalid_code' && <FailureBanner failure={failure} />}
        <Button
          label={verifyRequest.failure === 'timeout' ? 'Try again' : 'Sign in'}
          isLoading={verifyRequest.isPending}
          onPress={handleSubmit}
        />
        <Button
          label="Send a new code"
          variant="secondary"
          isLoading={codeRequest.isPending}
          onPress={handleResend}
        />
        <Text variant="secondary">
          No email? Check your spam folder. Codes only go to addresses that a project team invited.
        </Text>
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg + SPACING.xs },
  codeInput: { textAlign: 'center', letterSpacing: SPACING.sm },
});
