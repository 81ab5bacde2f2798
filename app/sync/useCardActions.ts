import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useState } from 'react';

import { useToast } from '@/components/ui/useToast';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/limits';
import { useSession } from '@/contexts/SessionContext';
import type { AttentionCard, CardAction } from '@/lib/outbox/attentionCards';
import { copyToNewAnswers, dismissItems, retryItems } from '@/lib/outbox/resolveRejections';
import { removeFailedPhoto, retryFailedPhoto } from '@/lib/photos/editPhotos';
import type { UserSession } from '@/lib/session/UserSession';

const DISCARDING_ACTIONS: CardAction[] = ['keep_theirs', 'dismiss', 'remove_photo'];

const SUCCESS_MESSAGES: Partial<Record<CardAction, string>> = {
  use_mine: 'Saved as a new answer.',
  copy: 'Saved as a new answer.',
  retry: 'Queued to send again.',
  retry_photo: 'Queued to send again.',
};

export interface ActionRequest {
  card: AttentionCard;
  action: CardAction;
}

interface CardActions {
  runningRequest: ActionRequest | null;
  /** A request that discards the user's work, and waits for runAction or cancelAction. */
  unconfirmedRequest: ActionRequest | null;
  requestAction: (request: ActionRequest) => void;
  runAction: (request: ActionRequest) => void;
  cancelAction: () => void;
}

/** Holds the state of the cards' actions outside the rows, which the list can unmount. */
export function useCardActions(): CardActions {
  const session = useSession();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<ActionRequest | null>(null);
  const mutation = useMutation({
    async mutationFn(request: ActionRequest) {
      // The card stays in position, so that a double tap cannot resolve the next card too.
      await delay(DOUBLE_TAP_INTERVAL_MS);
      await applyAction(session, request);
    },
    onSuccess(_, { action }) {
      void session.sync.syncNow();
      const message = SUCCESS_MESSAGES[action];
      if (message) showToast({ message });
    },
    onError: () => showToast({ message: 'Could not save that. Try again.', tone: 'error' }),
  });

  function runAction(request: ActionRequest): void {
    setUnconfirmedRequest(null);
    mutation.mutate(request);
  }

  function requestAction(request: ActionRequest): void {
    if (mutation.isPending) return;
    if (request.action === 'review_submit') {
      navigation.navigate('SubmitConfirmation', { checklistId: request.card.checklist.id });
    } else if (DISCARDING_ACTIONS.includes(request.action)) {
      setUnconfirmedRequest(request);
    } else {
      runAction(request);
    }
  }

  return {
    runningRequest: mutation.isPending ? mutation.variables : null,
    unconfirmedRequest,
    requestAction,
    runAction,
    cancelAction: () => setUnconfirmedRequest(null),
  };
}

async function applyAction(
  session: UserSession,
  { card, action }: ActionRequest,
): Promise<unknown> {
  const itemIds = card.items.map((item) => item.itemId);
  const selection = { checklistId: card.checklist.id, itemIds };
  const photos = card.items.flatMap((item) => ('photo' in item ? item.photo : []));

  switch (action) {
    case 'use_mine':
    case 'copy':
      return copyToNewAnswers(session, selection);
    case 'keep_theirs':
    case 'dismiss':
      return dismissItems(session, selection);
    case 'retry':
      return retryItems(session, selection);
    case 'retry_photo':
      return Promise.all(photos.map((photo) => retryFailedPhoto(session, photo)));
    case 'remove_photo':
      return Promise.all(photos.map((photo) => removeFailedPhoto(session, photo)));
  }
}
