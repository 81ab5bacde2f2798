import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { BORDER_WIDTHS, SPACING } from '@/constants/theme';
import type { CardAction } from '@/lib/outbox/attentionCards';

import { CardEntryView } from './CardEntryView';
import type { CardRow } from './listItems';

const ACTION_LABELS: Record<CardAction, string> = {
  use_mine: 'Use mine',
  keep_theirs: 'Keep theirs',
  retry: 'Retry',
  review_submit: 'Retry',
  dismiss: 'Dismiss',
  copy: 'Copy to a new answer',
  retry_photo: 'Retry',
  remove_photo: 'Remove photo',
};

interface AttentionCardRowProps {
  row: CardRow;
  runningAction: CardAction | null;
  onAction: (action: CardAction) => void;
  onExpand: () => void;
}

/** One entry of a card. The first row also holds the card's heading, and the last its actions. */
export function AttentionCardRow({
  row,
  runningAction,
  onAction,
  onExpand,
}: AttentionCardRowProps): ReactElement {
  const { card, entry, hiddenEntryCount, isFirst, isLast } = row;
  const { checklist, rejection, actions } = card;

  return (
    <View style={styles.row}>
      {isFirst && (
        <View style={styles.heading}>
          <ChecklistLabel
            tag={checklist.equipmentTag}
            title={checklist.title}
            titleVariant="secondary"
          />
          <IconText icon="alert-circle-outline" variant="secondaryStrong" color="error">
            {rejection?.reason ?? 'This photo keeps failing to upload'}
          </IconText>
        </View>
      )}
      <CardEntryView entry={entry} />
      {isLast && hiddenEntryCount > 0 && (
        <Button
          label={`Show ${hiddenEntryCount} more`}
          icon="chevron-down"
          variant="quiet"
          size="medium"
          onPress={onExpand}
        />
      )}
      {actions.includes('keep_theirs') && checklist.lock !== null && (
        <IconText icon="lock-outline">
          This checklist is now read-only, so your answer can’t be used.
        </IconText>
      )}
      {isLast && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action}
              label={ACTION_LABELS[action]}
              variant="secondary"
              size="medium"
              isLoading={action === runningAction}
              onPress={() => onAction(action)}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.lg - BORDER_WIDTHS.outline },
  heading: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.xs },
});
