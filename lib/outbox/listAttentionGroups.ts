import { groupBy } from 'es-toolkit';

import { type AnswersByQuestionId, getAnswers } from '@/lib/answers/answerRows';
import { type AnswerField, getRevision, type Revision } from '@/lib/answers/computeAnswer';
import { type Checklist, getChecklist } from '@/lib/checklists/getChecklist';
import { listQuestions, type Question } from '@/lib/checklists/sections';
import { type ChangedAnswer, findChangedAnswers } from '@/lib/checklists/submittedAnswers';
import type { Database } from '@/lib/database/Database';
import { type Photo, selectPhotos } from '@/lib/photos/photoRows';
import { NEEDS_ATTENTION_SQL } from '@/lib/sync/syncStatus';

import { type OutboxItem, selectOutboxItems } from './outboxItems';

interface RejectedAnswer {
  kind: 'answer_upsert';
  itemId: string;
  question: Question;
  field: AnswerField;
  content: string | null;
  capturedAt: string;
  serverRevision: Revision | null;
}

export interface RejectedPhoto {
  kind: 'photo_meta' | 'photo_delete';
  itemId: string;
  question: Question;
  photo: Photo;
}

interface RejectedSubmit {
  kind: 'submit';
  itemId: string;
  submittedAtLocal: string;
  changedAnswers: ChangedAnswer[];
}

export type AttentionItem = RejectedAnswer | RejectedPhoto | RejectedSubmit;

/** The items of one checklist that need attention for the same cause. */
export interface AttentionGroup {
  key: string;
  checklist: Checklist;
  /** Null for photos whose upload keeps failing. Those are still pending. */
  rejection: { code: string; reason: string } | null;
  items: AttentionItem[];
}

interface ChecklistContent {
  questions: Question[];
  answers: AnswersByQuestionId;
  photos: Photo[];
}

export async function listAttentionGroups(database: Database): Promise<AttentionGroup[]> {
  const items = await selectOutboxItems(database, NEEDS_ATTENTION_SQL);
  const itemsByChecklistId = groupBy(items, (item) => item.payload.checklistId);

  const groups: AttentionGroup[] = [];
  for (const [checklistId, checklistItems] of Object.entries(itemsByChecklistId)) {
    const checklist = await getChecklist(database, checklistId);
    if (!checklist) continue;
    const content = {
      questions: listQuestions(checklist.sections),
      answers: await getAnswers(database, checklistId),
      photos: await selectPhotos(database, 'photos.checklistId = ?', [checklistId]),
    };

    for (const item of checklistItems) {
      const { errorCode: code, error: reason } = item;
      const rejection = code !== null && reason !== null ? { code, reason } : null;
      const key = `${checklistId}/${JSON.stringify(rejection)}`;
      let group = groups.find((candidate) => candidate.key === key);
      if (!group) {
        group = { key, checklist, rejection, items: [] };
        groups.push(group);
      }
      const attentionItem = describeItem(item, content);
      if (attentionItem) group.items.push(attentionItem);
    }
  }
  return groups;
}

/** Returns null if the item was resolved while its checklist was being read. */
function describeItem(
  { id: itemId, kind, entityId, payload }: OutboxItem,
  { questions, answers, photos }: ChecklistContent,
): AttentionItem | null {
  if (kind === 'submit') {
    const changedAnswers = findChangedAnswers(questions, payload.answers, answers);
    return { kind, itemId, submittedAtLocal: payload.submittedAtLocal, changedAnswers };
  }

  if (kind === 'answer_upsert') {
    const { questionId, field, content, capturedAt } = payload;
    const question = questions.find(({ id }) => id === questionId);
    const answer = answers[questionId];
    const serverRevision = answer ? getRevision(answer.serverContent ?? answer, field) : null;
    return question ? { kind, itemId, question, field, content, capturedAt, serverRevision } : null;
  }

  const photo = photos.find(({ id }) => id === entityId);
  const question = questions.find(({ id }) => id === photo?.questionId);
  return photo && question ? { kind, itemId, question, photo } : null;
}
