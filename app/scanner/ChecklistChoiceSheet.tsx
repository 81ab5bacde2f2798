import type { ReactElement } from 'react';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { Badge } from '@/components/ui/Badge';
import type { Option } from '@/components/ui/OptionRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';

const KIND_LABELS = { checklist: 'Checklist', functional_test: 'Functional test' };

interface ChecklistChoiceSheetProps {
  checklists: ChecklistSummary[];
  onSelect: (checklistId: string) => void;
  onDismiss: () => void;
}

export function ChecklistChoiceSheet({
  checklists,
  onSelect,
  onDismiss,
}: ChecklistChoiceSheetProps): ReactElement {
  const [firstChecklist] = checklists;

  function createOption(checklist: ChecklistSummary): Option<string> {
    return {
      value: checklist.id,
      label: checklist.title,
      description: KIND_LABELS[checklist.kind],
      trailing:
        checklist.status === 'open' ? (
          <Text variant="monoSmall" color="textSecondary">
            {`${checklist.answeredCount}/${checklist.requiredCount}`}
          </Text>
        ) : (
          <Badge label="Submitted" tone="success" />
        ),
    };
  }

  return (
    <OptionSheet
      title="Which one do you want?"
      options={checklists.map(createOption)}
      onSelect={onSelect}
      onDismiss={onDismiss}
    >
      {firstChecklist && (
        <ChecklistLabel
          tag={firstChecklist.equipmentTag}
          title={firstChecklist.equipmentName}
          titleVariant="secondary"
          numberOfLines={3}
        />
      )}
    </OptionSheet>
  );
}
