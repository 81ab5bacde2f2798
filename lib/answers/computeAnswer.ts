import type { AnswerRecord, AnswerUpsertItem } from '@/lib/api/types';
import type { UnsequencedOutboxItem } from '@/lib/outbox/outboxItems';

export type AnswerItem = UnsequencedOutboxItem<AnswerUpsertItem>;
export type AnswerField = AnswerUpsertItem['payload']['field'];

/** An answer's value and note. Each has its own revision, author and capture time. */
export type AnswerContent = Omit<AnswerRecord, 'id' | 'checklistId' | 'questionId' | 'receivedAt'>;

export interface Answer extends AnswerContent {
  questionId: string;
  syncState: 'pending' | 'synced' | 'rejected';
  rejectReason: string | null;
  rejectedFields: AnswerField[];
  /** The server's last known content while local edits cover it, and null otherwise. */
  serverContent: AnswerContent | null;
}

/** Everything from which the displayed answer is derived. */
export interface AnswerState {
  /** Null until the question is first answered. */
  id: string | null;
  checklistId: string;
  questionId: string;
  serverContent: AnswerContent;
  /** This device's pending and rejected edits, in order. */
  items: AnswerItem[];
  isRecorded: boolean;
}

export interface Revision {
  id: string;
  content: string | null;
  authorId: string;
  capturedAt: string;
}

/**
 * Returns the server's content with the local edits applied in order. A recorded checklist shows
 * what was signed, so its local edits are not applied.
 */
export function computeAnswer(state: AnswerState): Answer {
  const { questionId, serverContent, items, isRecorded } = state;
  if (isRecorded || items.length === 0) {
    return {
      ...serverContent,
      questionId,
      syncState: 'synced',
      rejectReason: null,
      rejectedFields: [],
      serverContent: null,
    };
  }
  const rejectedItems = items.filter((item) => item.state === 'rejected');
  return {
    ...items.reduce(applyItem, serverContent),
    questionId,
    syncState: rejectedItems.length > 0 ? 'rejected' : 'pending',
    rejectReason: rejectedItems[0]?.error ?? null,
    rejectedFields: rejectedItems.map((item) => item.payload.field),
    serverContent,
  };
}

export function getRevision(answer: AnswerContent, field: AnswerField): Revision | null {
  const [id, authorId, capturedAt] =
    field === 'value'
      ? [answer.valueRevisionId, answer.answeredBy, answer.capturedAt]
      : [answer.noteRevisionId, answer.noteAuthorId, answer.noteCapturedAt];
  return id && authorId && capturedAt ? { id, content: answer[field], authorId, capturedAt } : null;
}

export function applyItem(content: AnswerContent, { id, payload }: AnswerItem): AnswerContent {
  if (payload.field === 'note') {
    return {
      ...content,
      note: payload.content,
      noteAuthorId: payload.answeredBy,
      noteCapturedAt: payload.capturedAt,
      noteRevisionId: id,
    };
  }
  return {
    ...content,
    value: payload.content,
    answeredBy: payload.answeredBy,
    capturedAt: payload.capturedAt,
    valueRevisionId: id,
    replacedRevision: null,
  };
}
