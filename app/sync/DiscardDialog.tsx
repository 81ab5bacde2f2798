import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import type { ActionRequest } from './useCardActions';

interface DiscardDialogProps {
  request: ActionRequest;
  onConfirm: (request: ActionRequest) => void;
  onCancel: () => void;
}

interface DialogText {
  title: string;
  message: string;
  confirmLabel: string;
}

export function DiscardDialog({ request, onConfirm, onCancel }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      onConfirm={() => onConfirm(request)}
      onCancel={onCancel}
      {...getDialogText(request)}
    />
  );
}

function getDialogText({ action, card: { checklist, items } }: ActionRequest): DialogText {
  if (action === 'remove_photo') {
    return {
      title: 'Remove this photo?',
      message:
        checklist.status === 'submitted_pending'
          ? 'It is deleted for good. Your sign-off is waiting for it and will be withdrawn, so you will need to sign off again.'
          : 'It never reached the server, so it is deleted for good.',
      confirmLabel: 'Remove',
    };
  }
  if (items.every((item) => item.kind === 'submit')) {
    return {
      title: 'Discard this sign-off?',
      message: `Your sign-off of ${checklist.equipmentTag} will not be sent again. No answer changes.`,
      confirmLabel: 'Discard',
    };
  }
  return {
    title: items.length === 1 ? 'Discard your change?' : `Discard your ${items.length} changes?`,
    message: `${checklist.equipmentTag} keeps what the server has. This can’t be undone.`,
    confirmLabel: 'Discard',
  };
}
