import { randomUUID } from 'node:crypto';

import dayjs, { type Dayjs } from 'dayjs';

import type { components } from '@/lib/api/schema.generated';

import type { TestLogin } from '../stack';
import { DEMO_PROJECTS, getChecklistId, type WorkEntry } from './projects';

const SHIFT_START_HOUR = 7;
const ENTRIES_PER_DAY = 12;
const MINUTES_PER_ENTRY = 43;
const SECONDS_PER_ANSWER = 80;
const WEEKEND_DAYS = [0, 6];

type OutboxItem = components['schemas']['OutboxItem'];
type SubmittedAnswer = components['schemas']['SubmittedAnswer'];

interface ScheduledEntry extends WorkEntry {
  checklistId: string;
  startTime: Dayjs;
  /** Selects among each question's `sampleValues`. */
  sampleIndex: number;
}

function getPastWorkday(workdayCount: number): Dayjs {
  let day = dayjs().startOf('day');
  for (let remainingCount = workdayCount; remainingCount > 0;) {
    day = day.subtract(1, 'day');
    if (!WEEKEND_DAYS.includes(day.day())) remainingCount -= 1;
  }
  return day;
}

function getStartTime(laterEntryCount: number): Dayjs {
  const workday = getPastWorkday(Math.floor(laterEntryCount / ENTRIES_PER_DAY) + 1);
  const indexInDay = ENTRIES_PER_DAY - 1 - (laterEntryCount % ENTRIES_PER_DAY);
  return workday.hour(SHIFT_START_HOUR).add(indexInDay * MINUTES_PER_ENTRY, 'minute');
}

/** Returns the author's work entries, timed so that the last one ends the previous workday. */
export function scheduleWork(author: TestLogin): ScheduledEntry[] {
  const entries = DEMO_PROJECTS.flatMap((project) =>
    project.workEntries.map((entry) => ({
      ...entry,
      checklistId: getChecklistId(project.id, entry.tag, entry.template.id),
    })),
  ).filter((entry) => entry.author === author);

  return entries.map((entry, index) => ({
    ...entry,
    startTime: getStartTime(entries.length - 1 - index),
    sampleIndex: index,
  }));
}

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
export function buildOutboxItems(entry: ScheduledEntry, userId: string): OutboxItem[] {
  const { checklistId, startTime } = entry;
  const answers = buildAnswers(entry);
  const getCaptureTime = (answerIndex: number): string =>
    startTime.add(answerIndex * SECONDS_PER_ANSWER, 'second').toISOString();

  const items: OutboxItem[] = [];
  for (const [answerIndex, answer] of answers.entries()) {
    const entityId = randomUUID();
    for (const field of ['value', 'note'] as const) {
      if (answer[field] === null) continue;
      const payload = {
        checklistId,
        questionId: answer.questionId,
        field,
        content: answer[field],
        baseRevisionId: null,
        answeredBy: userId,
        capturedAt: getCaptureTime(answerIndex),
      };
      items.push({ id: randomUUID(), kind: 'answer_upsert', entityId, payload });
    }
  }
  if (entry.isSubmitted) {
    const payload = { checklistId, answers, submittedAtLocal: getCaptureTime(answers.length) };
    items.push({ id: randomUUID(), kind: 'submit', entityId: checklistId, payload });
  }
  return items;
}
