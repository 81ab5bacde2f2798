import dayjs, { type Dayjs } from 'dayjs';

import type { TestLogin } from '../stack';
import { DEMO_PROJECTS, getChecklistId, type WorkEntry } from './projects';

const SHIFT_START_HOUR = 7;
const ENTRIES_PER_DAY = 12;
const MINUTES_PER_ENTRY = 43;
const WEEKEND_DAYS = [0, 6];

export interface ScheduledEntry extends WorkEntry {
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
