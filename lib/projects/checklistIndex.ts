import { memoize, sortBy, uniq } from 'es-toolkit';

import {
  type ChecklistSummary,
  selectChecklistSummaries,
} from '@/lib/checklists/checklistSummaries';
import type { Queryable } from '@/lib/database/Database';

import { foldCase, getNaturalSortKey, removeSeparators } from './searchText';

/** The forms in which one text is searched and sorted. */
export interface IndexedText {
  folded: string;
  /** Folded, and without separators. */
  compact: string;
  sortKey: string;
}

export interface ChecklistIndexEntry {
  checklist: ChecklistSummary;
  tag: IndexedText;
  name: IndexedText;
  title: IndexedText;
}

/** A project's checklists, prepared once so that a search keystroke only compares strings. */
export interface ChecklistIndex {
  /** In natural order of equipment type, tag and title. */
  entries: ChecklistIndexEntry[];
  locations: string[];
}

export async function loadChecklistIndex(
  database: Queryable,
  projectId: string,
): Promise<ChecklistIndex> {
  return buildChecklistIndex(
    await selectChecklistSummaries(database, 'checklists.projectId = ?', [projectId]),
  );
}

export function buildChecklistIndex(checklists: ChecklistSummary[]): ChecklistIndex {
  // Most texts repeat across checklists.
  const getIndexedText = memoize(indexText);
  const entries = checklists.map((checklist) => {
    const type = getIndexedText(checklist.equipmentType);
    const tag = getIndexedText(checklist.equipmentTag);
    const name = getIndexedText(checklist.equipmentName);
    const title = getIndexedText(checklist.title);
    const sortKey = [type.sortKey, tag.sortKey, title.sortKey].join('\0');
    return { checklist, tag, name, title, sortKey };
  });
  const locations = uniq(checklists.map((checklist) => checklist.location)).filter(Boolean);
  return {
    entries: sortBy(entries, ['sortKey']),
    locations: sortBy(
      locations.map((location) => ({ location, sortKey: getNaturalSortKey(location) })),
      ['sortKey'],
    ).map(({ location }) => location),
  };
}

function indexText(text: string): IndexedText {
  const folded = foldCase(text);
  return { folded, compact: removeSeparators(folded), sortKey: getNaturalSortKey(folded) };
}
