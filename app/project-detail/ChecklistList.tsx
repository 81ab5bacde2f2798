import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { SPACING, TOUCH_TARGETS } from '@/constants/theme';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { listAttentionChecklistIds } from '@/lib/outbox/listAttentionChecklistIds';
import type { ChecklistIndex } from '@/lib/projects/checklistIndex';
import { filterChecklists, type ListCriteria } from '@/lib/projects/filterChecklists';

import { AccessRemovedBanner } from './AccessRemovedBanner';
import { ChecklistRow } from './ChecklistRow';
import { EmptyList } from './EmptyList';
import { FilterBar } from './FilterBar';
import { FilterSummary } from './FilterSummary';
import { GroupHeader } from './GroupHeader';
import { buildListItems, getHeaderIndices, type ListItem } from './listItems';
import { useGroupExpansion } from './useGroupExpansion';

const RENDERED_SCREEN_COUNT = 7;
const GROUP_HEADER_HEIGHT = TOUCH_TARGETS.medium;

interface ChecklistListProps {
  index: ChecklistIndex;
  criteria: ListCriteria;
  isShared: boolean;
  onChangeCriteria: (changes: Partial<ListCriteria>) => void;
}

export function ChecklistList({
  index,
  criteria,
  isShared,
  onChangeCriteria,
}: ChecklistListProps): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<ListItem>>(null);
  const firstVisibleIndexRef = useRef(0);
  const attentionIds = useOverviewQuery(['attentionChecklistIds'], ({ database }) =>
    listAttentionChecklistIds(database),
  );
  const { expandedByType, setExpanded } = useGroupExpansion(criteria);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const { groups, hiddenCount } = filterChecklists(index, criteria);
  const items = buildListItems(groups, expandedByType, criteria.query.trim() !== '');

  function openChecklist(checklistId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Checklist', { checklistId, listCriteria: criteria });
  }

  function renderItem({ item, index: itemIndex }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === 'header') {
      const { group, isExpanded } = item;
      const handleToggle = (): void => {
        // Without this scroll, collapsing a group from its middle would skip the groups after it.
        // The target is the group's first row, because a sticky header has no reliable offset.
        if (itemIndex < firstVisibleIndexRef.current) {
          listRef.current?.scrollToIndex({
            index: itemIndex + 1,
            viewOffset: GROUP_HEADER_HEIGHT,
            animated: false,
          });
        }
        setExpanded(group.equipmentType, !isExpanded);
      };
      return <GroupHeader group={group} isExpanded={isExpanded} onPress={handleToggle} />;
    }

    const { checklist, isFirst, isLast } = item;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <ChecklistRow
            checklist={checklist}
            needsAttention={attentionIds?.includes(checklist.id) ?? false}
            onPress={() => openChecklist(checklist.id)}
          />
        </RowGroupItem>
      </View>
    );
  }

  // FlashList is not an option here: it can throw when its data shrinks, as it does in a search.
  return (
    <FlatList
      ref={listRef}
      testID="checklist-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      stickyHeaderIndices={getHeaderIndices(items)}
      // On Android, clipping crashes a list whose sticky headers change.
      removeClippedSubviews={false}
      windowSize={RENDERED_SCREEN_COUNT}
      onViewableItemsChanged={({ viewableItems }) => {
        firstVisibleIndexRef.current = viewableItems[0]?.index ?? 0;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={{ paddingBottom: SPACING.lg + bottomInset }}
      ListHeaderComponent={
        <>
          {!isShared && <AccessRemovedBanner />}
          <FilterBar criteria={criteria} locations={index.locations} onChange={onChangeCriteria} />
          <FilterSummary
            criteria={criteria}
            hiddenCount={hiddenCount}
            onChange={onChangeCriteria}
          />
        </>
      }
      ListEmptyComponent={
        <EmptyList
          index={index}
          criteria={criteria}
          hiddenCount={hiddenCount}
          onChange={onChangeCriteria}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { paddingTop: SPACING.xs / 2 },
  lastRow: { paddingBottom: SPACING.sm },
});
