import { pick } from 'es-toolkit';

import { type AttentionCard, splitIntoCards } from '@/lib/outbox/attentionCards';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import type { OutboxItem } from '@/lib/outbox/outboxItems';
import type { Photo } from '@/lib/photos/photoRows';
import type { UserSession } from '@/lib/session/UserSession';
import { getPhoto, listOutboxItems } from '@/tests/support/session/sessionActions';
import type { fetchHistory } from '@/tests/support/stack/serverState';

import type { Change } from './EditLog';

export type ChecklistHistory = Awaited<ReturnType<typeof fetchHistory>>;

export function getPhotoChange(
  photo: Pick<Photo, 'id' | 'checklistId' | 'questionId' | 'sha256' | 'takenBy' | 'capturedAt'>,
): Change {
  const fields = pick(photo, ['checklistId', 'questionId', 'sha256', 'capturedAt']);
  return { kind: 'photo_meta', ...fields, photoId: photo.id, authorId: photo.takenBy };
}

/** Returns every change that the server has stored for one checklist. */
export function listStoredChanges(history: ChecklistHistory): Change[] {
  const checklistId = history.checklist.id;
  const answers = history.revisions.map((revision): Change => {
    const fields = pick(revision, ['questionId', 'field', 'content', 'authorId', 'capturedAt']);
    return { kind: 'answer_upsert', checklistId, ...fields };
  });
  const deletions = history.photos
    .filter((photo) => photo.deleted)
    .map((photo): Change => ({ kind: 'photo_delete', checklistId, photoId: photo.id }));
  const submits = history.events
    .filter((event) => event.kind === 'submitted')
    .map((event): Change => ({
      kind: 'submit',
      checklistId,
      answers: event.submittedAnswers!,
      authorId: event.submittedBy!,
      capturedAt: event.submittedAtLocal!,
    }));
  return [...answers, ...history.photos.map(getPhotoChange), ...deletions, ...submits];
}

/** Returns the change of each pending and rejected item, by item id. */
export async function readOutboxChanges(session: UserSession): Promise<Map<string, Change>> {
  const changes = new Map<string, Change>();
  for (const item of await listOutboxItems(session)) {
    changes.set(item.id, await readItemChange(session, item));
  }
  return changes;
}

export async function listCards({ database }: UserSession): Promise<AttentionCard[]> {
  return (await listAttentionGroups(database)).flatMap(splitIntoCards);
}

async function readItemChange(session: UserSession, item: OutboxItem): Promise<Change> {
  const { kind, entityId, payload } = item;
  const { checklistId } = payload;
  switch (kind) {
    case 'answer_upsert': {
      const fields = pick(payload, ['questionId', 'field', 'content', 'capturedAt']);
      return { kind, checklistId, ...fields, authorId: payload.answeredBy };
    }
    case 'photo_meta': {
      // The hash is the file's, so a photo whose bytes are gone does not count as kept.
      const photo = await getPhoto(session, entityId);
      const { sha256 } = await session.device.fileStore.getFileInfo(photo!.localUri!);
      return getPhotoChange({ ...payload, id: entityId, sha256 });
    }
    case 'photo_delete':
      return { kind, checklistId, photoId: entityId };
    case 'submit': {
      const { answers, submittedAtLocal: capturedAt } = payload;
      return { kind, checklistId, answers, authorId: session.user.id, capturedAt };
    }
  }
}
