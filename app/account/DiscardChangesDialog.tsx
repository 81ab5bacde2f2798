import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

import { CONFIRMATION_WORD, DiscardForm, type DiscardFormProps } from './DiscardForm';

interface DiscardChangesDialogProps extends DiscardFormProps {
  isVisible: boolean;
  changeCount: number;
}

export function DiscardChangesDialog({
  isVisible,
  changeCount,
  ...formProps
}: DiscardChangesDialogProps): ReactElement {
  const isSingular = changeCount === 1;
  const title = isSingular
    ? '1 change has not been sent'
    : `${changeCount} changes have not been sent`;

  return (
    <Dialog isVisible={isVisible} title={title} onDismiss={formProps.onCancel}>
      <Text>
        Signing out now deletes {isSingular ? 'it' : 'them'} from this phone for good. To do it
        anyway, type <Text variant="mono">{CONFIRMATION_WORD}</Text>.
      </Text>
      <DiscardForm {...formProps} />
    </Dialog>
  );
}
