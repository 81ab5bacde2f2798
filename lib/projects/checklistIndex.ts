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

export interface ChecklistIndexEntry {
  checklist: ChecklistSummary;
  /** The case-folded tag, name and title, joined by FIELD_SEPARATOR. */
  folded: string;
  /** Like `folded`, without the spaces and punctuation that removeSeparators removes. */
  compact: string;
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
  const getFoldedText = memoize(foldCase);
  const getCompactText = memoize(removeSeparators);
  const getSortKey = memoize((text: string) => getNaturalSortKey(getFoldedText(text)));

  const sortedChecklists = sortByKey(checklists, ({ equipmentType, equipmentTag, title }) =>
    [equipmentType, equipmentTag, title].map(getSortKey).join(FIELD_SEPARATOR),
  );
  const entries = sortedChecklists.map((checklist) => {
    const { equipmentTag, equipmentName, title } = checklist;
    const foldedFields = [equipmentTag, equipmentName, title].map(getFoldedText);
    return {
      checklist,
      folded: foldedFields.join(FIELD_SEPARATOR),
      compact: foldedFields.map(getCompactText).join(FIELD_SEPARATOR),
    };
  });
  const locations = uniq(checklists.map((checklist) => checklist.location)).filter(Boolean);
  return {
    entriesByKind: groupBy(entries, (entry) => entry.checklist.kind),
    locations: sortByKey(locations, getNaturalSortKey),
  };
}

/** Computes each key once. es-toolkit's sortBy computes two for every comparison. */
function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return sortBy(
    items.map((item) => ({ item, key: getKey(item) })),
    ['key'],
  ).map(({ item }) => item);
}
