import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';

export const CONFIRMATION_WORD = 'DISCARD';

export interface DiscardFormProps {
  isLoading: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardForm({
  isLoading,
  error,
  onConfirm,
  onCancel,
}: DiscardFormProps): ReactElement {
  const [text, setText] = useState('');

  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        isLabelHidden
        value={text}
        error={error}
        textVariant="mono"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
      />
      <Button label="Stay signed in" isDisabled={isLoading} onPress={onCancel} />
      <Button
        label="Discard and sign out"
        variant="danger"
        isDisabled={text.trim() !== CONFIRMATION_WORD}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </>
  );
}
