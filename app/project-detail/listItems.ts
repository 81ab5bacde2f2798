import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';
import type { ChecklistGroup } from '@/lib/projects/filterChecklists';

export type ListItem =
  | { type: 'header'; key: string; group: ChecklistGroup; isExpanded: boolean }
  | { type: 'row'; key: string; checklist: ChecklistSummary; isFirst: boolean; isLast: boolean };

/** A larger group starts collapsed, so that it does not push the other types out of reach. */
const MAX_EXPANDED_GROUP_SIZE = 12;

/** `expandedByType` holds the groups that the user has expanded or collapsed. */
export function buildListItems(
  groups: ChecklistGroup[],
  expandedByType: ReadonlyMap<string, boolean>,
  isSearching: boolean,
): ListItem[] {
  return groups.flatMap((group) => {
    const { equipmentType, checklists } = group;
    const isExpandedByDefault =
      isSearching || groups.length === 1 || checklists.length <= MAX_EXPANDED_GROUP_SIZE;
    const isExpanded = expandedByType.get(equipmentType) ?? isExpandedByDefault;
    const header: ListItem = { type: 'header', key: `type/${equipmentType}`, group, isExpanded };
    return isExpanded ? [header, ...checklists.map(buildRowItem)] : [header];
  });
}

/** The indices are offset by one, because FlatList counts its own header as a child. */
export function getHeaderIndices(items: ListItem[]): number[] {
  const indices: number[] = [];
  items.forEach((item, index) => {
    if (item.type === 'header') indices.push(index + 1);
  });
  return indices;
}

function buildRowItem(
  checklist: ChecklistSummary,
  index: number,
  checklists: ChecklistSummary[],
): ListItem {
  const isLast = index === checklists.length - 1;
  return { type: 'row', key: checklist.id, checklist, isFirst: index === 0, isLast };
}
