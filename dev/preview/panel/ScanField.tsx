import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

import { previewControls } from '../previewControls';

export function ScanField(): ReactElement {
  const [text, setText] = useState('CHWP-1');

  function scanBarcode(): void {
    previewControls.scanBarcode(text);
  }

  return (
    <>
      <TextField
        label="Scan a tag"
        size="medium"
        textVariant="mono"
        value={text}
        onChangeText={setText}
        onSubmitEditing={scanBarcode}
        trailing={<IconButton icon="barcode-scan" label="Scan" onPress={scanBarcode} />}
      />
      <Text variant="secondary">Open the app’s scanner first.</Text>
    </>
  );
}
