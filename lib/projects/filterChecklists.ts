import { partition } from 'es-toolkit';

import type { ChecklistKind, ChecklistSummary } from '@/lib/checklists/checklistSummaries';

import { type ChecklistIndex, type ChecklistIndexEntry, FIELD_SEPARATOR } from './checklistIndex';
import { foldCase, removeSeparators } from './searchText';

export type StatusFilter = 'all' | 'open' | 'has_no' | 'submitted';

/** Defines the list on Project detail. */
export interface ListCriteria {
  kind: ChecklistKind;
  query: string;
  status: StatusFilter;
  location: string | null;
}

export interface ChecklistGroup {
  equipmentType: string;
  checklists: ChecklistSummary[];
}

interface FilteredChecklists {
  groups: ChecklistGroup[];
  /** The search results that the status and location filters hide. */
  hiddenCount: number;
}

const STATUS_PREDICATES: Record<StatusFilter, (checklist: ChecklistSummary) => boolean> = {
  all: () => true,
  open: ({ status }) => status === 'open',
  has_no: ({ noCount }) => noCount > 0,
  submitted: ({ status }) => status !== 'open',
};

export function createListCriteria(kind: ChecklistKind): ListCriteria {
  return { kind, query: '', status: 'all', location: null };
}

export function filterChecklists(
  index: ChecklistIndex,
  { kind, query, status, location }: ListCriteria,
): FilteredChecklists {
  const entries = index.entriesByKind[kind] ?? [];
  const matchesStatus = STATUS_PREDICATES[status];

  const groups = new Map<string, ChecklistGroup>();
  let hiddenCount = 0;
  for (const { checklist } of searchEntries(entries, query)) {
    if (!matchesStatus(checklist) || (location !== null && checklist.location !== location)) {
      hiddenCount += 1;
      continue;
    }
    const { equipmentType } = checklist;
    const group = groups.get(equipmentType);
    if (group) group.checklists.push(checklist);
    else groups.set(equipmentType, { equipmentType, checklists: [checklist] });
  }
  return { groups: [...groups.values()], hiddenCount };
}

/** Returns the first editable checklist after `checklistId` in the list, wrapping around. */
export function findNextOpenChecklist(
  index: ChecklistIndex,
  criteria: ListCriteria,
  checklistId: string,
): ChecklistSummary | null {
  // The status filter is applied last, because the current checklist may no longer pass it.
  const { groups } = filterChecklists(index, { ...criteria, status: 'all' });
  const checklists = groups.flatMap((group) => group.checklists);
  const nextIndex = checklists.findIndex(({ id }) => id === checklistId) + 1;
  const candidates = [...checklists.slice(nextIndex), ...checklists.slice(0, nextIndex)];
  return (
    candidates
      .filter(STATUS_PREDICATES[criteria.status])
      .find(({ id, lock }) => id !== checklistId && lock === null) ?? null
  );
}

function searchEntries(entries: ChecklistIndexEntry[], query: string): ChecklistIndexEntry[] {
  const foldedQuery = foldCase(query.trim());
  if (foldedQuery === '') return entries;

  const matches = findMatches(entries, 'folded', foldedQuery);
  const compactQuery = removeSeparators(foldedQuery);
  if (matches.length > 0 || compactQuery === '') return matches;
  return findMatches(entries, 'compact', compactQuery);
}

/** An exact tag comes first, because tags are often substrings of each other. */
function findMatches(
  entries: ChecklistIndexEntry[],
  form: 'folded' | 'compact',
  query: string,
): ChecklistIndexEntry[] {
  const exactTagPrefix = query + FIELD_SEPARATOR;
  const matches = entries.filter((entry) => entry[form].includes(query));
  const [exactMatches, otherMatches] = partition(matches, (entry) =>
    entry[form].startsWith(exactTagPrefix),
  );
  return exactMatches.concat(otherMatches);
}
