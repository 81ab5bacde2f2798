import { groupBy, memoize, sortBy, uniq } from 'es-toolkit';

import {
  type ChecklistKind,
  type ChecklistSummary,
  selectChecklistSummaries,
} from '@/lib/checklists/checklistSummaries';
import type { Queryable } from '@/lib/database/Database';

import { foldCase, getNaturalSortKey, removeSeparators } from './searchText';

/** Sorts before every other character, and never occurs in stored text. */
export const FIELD_SEPARATOR = '\0';

/** The forms in which one text is searched and sorted. */
interface IndexedText {
  folded: string;
  /** Folded, and without separators. */
  compact: string;
  sortKey: string;
}

/** `folded` and `compact` hold the tag, name and title; `sortKey` the type, tag, title and id. */
export interface ChecklistIndexEntry extends IndexedText {
  checklist: ChecklistSummary;
}

/** A project's checklists, prepared once so that a search keystroke only compares strings. */
export interface ChecklistIndex {
  /** In natural order of equipment type, tag and title. */
  entriesByKind: Partial<Record<ChecklistKind, ChecklistIndexEntry[]>>;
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
    return {
      checklist,
      folded: joinFields(tag.folded, name.folded, title.folded),
      compact: joinFields(tag.compact, name.compact, title.compact),
      sortKey: joinFields(type.sortKey, tag.sortKey, title.sortKey, checklist.id),
    };
  });
  const locations = uniq(checklists.map((checklist) => checklist.location)).filter(Boolean);
  return {
    entriesByKind: groupBy(sortBy(entries, ['sortKey']), (entry) => entry.checklist.kind),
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

function joinFields(...fields: string[]): string {
  return fields.join(FIELD_SEPARATOR);
}
