import type { OutboxRequest, SubmittedAnswer } from '@/lib/api/types';

import type { ScheduledEntry } from './workSchedule';
import { buildAnswerItems, buildSubmitItem } from '../stack/outboxItems';

const SECONDS_PER_ANSWER = 80;

function buildAnswers(entry: ScheduledEntry): SubmittedAnswer[] {
  const { template, questionRange = [0], defectNotesByQuestionId = {}, sampleIndex } = entry;
  return template.sections
    .flatMap((section) => section.questions)
    .slice(...questionRange)
    .flatMap(({ id, sampleValues }) => {
      const note = defectNotesByQuestionId[id] ?? null;
      const value = note ? 'no' : sampleValues[sampleIndex % sampleValues.length];
      return value ? [{ questionId: id, value, note }] : [];
    });
}

/** Returns the outbox items that a device would have sent for `entry`. */
export function buildOutboxItems(entry: ScheduledEntry, userId: string): OutboxRequest[] {
  const { checklistId, startTime } = entry;
  const answers = buildAnswers(entry);
  const getCaptureTime = (answerIndex: number): string =>
    startTime.add(answerIndex * SECONDS_PER_ANSWER, 'second').toISOString();

  const items = answers.flatMap((answer, index) =>
    buildAnswerItems(userId, checklistId, answer, getCaptureTime(index)),
  );
  if (!entry.isSubmitted) return items;
  return [...items, buildSubmitItem(checklistId, answers, getCaptureTime(answers.length))];
}
