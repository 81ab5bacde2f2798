import { type ReactElement, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { listPendingChanges } from '@/lib/outbox/listPendingChanges';

import { AttentionCardRow } from './AttentionCardRow';
import { DiscardDialog } from './DiscardDialog';
import { buildListItems, type ListItem, type RowContent } from './listItems';
import { PendingRow } from './PendingRow';
import { SyncSummary } from './SyncSummary';
import { UploadRow } from './UploadRow';
import { useCardActions } from './useCardActions';

export function SyncScreen(): ReactElement {
  const groups = useOverviewQuery(['attentionGroups'], ({ database }) =>
    listAttentionGroups(database),
  );
  const pendingChanges = useOverviewQuery(['pendingChanges'], ({ database }) =>
    listPendingChanges(database),
  );
  const [expandedCardKeys, setExpandedCardKeys] = useState<string[]>([]);
  const cardActions = useCardActions();

  function renderRow(row: RowContent): ReactElement {
    if (row.type === 'upload') return <UploadRow upload={row} />;
    if (row.type === 'pending') return <PendingRow changes={row.changes} />;

    const { card } = row;
    const { runningRequest } = cardActions;
    return (
      <AttentionCardRow
        row={row}
        runningAction={runningRequest?.card.key === card.key ? runningRequest.action : null}
        onAction={(action) => cardActions.requestAction({ card, action })}
        onExpand={() => setExpandedCardKeys((keys) => [...keys, card.key])}
      />
    );
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === 'label') return <SectionLabel label={item.label} style={styles.label} />;
    return (
      <View style={item.isLast && styles.lastRow}>
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item)}
        </RowGroupItem>
      </View>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Sync" />}>
      <FlatList
        testID="sync-list"
        data={buildListItems(groups ?? [], pendingChanges ?? [], expandedCardKeys)}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={SyncSummary}
      />
      {cardActions.unconfirmedRequest && (
        <DiscardDialog
          request={cardActions.unconfirmedRequest}
          onConfirm={cardActions.runAction}
          onCancel={cardActions.cancelAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  label: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  lastRow: { paddingBottom: SPACING.lg },
});
