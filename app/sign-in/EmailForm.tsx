import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { requestSignInCode } from '@/lib/api/authApi';
import { parseEmail } from '@/lib/auth/signInInput';

import { FailureBanner } from './FailureBanner';
import { useSignInRequest } from './useSignInRequest';

interface EmailFormProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function EmailForm({ initialEmail, onContinue }: EmailFormProps): ReactElement {
  const { adapters } = useServices();
  const [text, setText] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const codeRequest = useSignInRequest((email) => requestSignInCode(adapters, email));
  const { failure } = codeRequest;
  const email = parseEmail(text);
  const isInvalid = isMalformed || failure === 'invalid_request';
  const mayHaveCode = failure === 'rate_limited' || failure === 'timeout';

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setIsMalformed(false);
    codeRequest.clearFailure();
  }

  function handleSubmit(): void {
    if (email) codeRequest.sendRequest(email, () => onContinue(email));
    else setIsMalformed(true);
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Work email"
        placeholder="name@company.com"
        value={text}
        error={isInvalid ? 'Enter an email address, like name@company.com.' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      {failure && !isInvalid && <FailureBanner failure={failure} />}
      <Button
        label={failure === 'timeout' ? 'Try again' : 'Email me a code'}
        isLoading={codeRequest.isPending}
        onPress={handleSubmit}
      />
      {email && mayHaveCode ? (
        <Button label="I have a code" variant="secondary" onPress={() => onContinue(email)} />
      ) : (
        <Text variant="secondary">Use the address your project team invited.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg + SPACING.xs },
});
