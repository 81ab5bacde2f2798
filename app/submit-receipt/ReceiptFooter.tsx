import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GuardedFooter } from '@/components/submit/GuardedFooter';
import { Button } from '@/components/ui/Button';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';

/** A longer tag does not fit in the button. The receipt's body shows it in full. */
const MAX_BUTTON_TAG_LENGTH = 12;

interface ReceiptFooterProps {
  nextChecklist: ChecklistSummary | null;
  onDone: () => void;
  onNext: (checklistId: string) => void;
}

export function ReceiptFooter({ nextChecklist, onDone, onNext }: ReceiptFooterProps): ReactElement {
  if (!nextChecklist) {
    return (
      <GuardedFooter>
        <Button label="Done" style={styles.fill} onPress={onDone} />
      </GuardedFooter>
    );
  }

  const { id, equipmentTag } = nextChecklist;
  return (
    <GuardedFooter>
      <Button label="Done" variant="secondary" onPress={onDone} />
      <Button
        label={equipmentTag.length > MAX_BUTTON_TAG_LENGTH ? 'Next' : `Next: ${equipmentTag}`}
        aria-label={`Next: ${equipmentTag}`}
        icon="arrow-right"
        iconPosition="trailing"
        style={styles.fill}
        onPress={() => onNext(id)}
      />
    </GuardedFooter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
