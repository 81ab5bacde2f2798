import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/formatting';
import type { PendingChanges } from '@/lib/outbox/listPendingChanges';

const SERVER_ERROR_MESSAGE = 'The server could not take a change. It will be sent again.';

interface PendingRowProps {
  changes: PendingChanges;
}

export function PendingRow({ changes }: PendingRowProps): ReactElement {
  const navigation = useNavigation();
  const { checklistId, equipmentTag, title, hasServerError } = changes;
  const description = describeChanges(changes);
  const labelParts = [equipmentTag, title, description, hasServerError && SERVER_ERROR_MESSAGE];

  return (
    <Row
      aria-label={compact(labelParts).join(', ')}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Checklist', { checklistId })}
    >
      <ChecklistLabel tag={equipmentTag} title={title} titleVariant="secondary" />
      <Text>{description}</Text>
      {hasServerError && <IconText icon="clock-alert-outline">{SERVER_ERROR_MESSAGE}</IconText>}
    </Row>
  );
}

function describeChanges({ answerCount, photoCount, uploads, hasSubmit }: PendingChanges): string {
  const deletionCount = photoCount - uploads.length;
  return compact([
    answerCount > 0 && formatCount(answerCount, 'answer'),
    deletionCount > 0 && formatCount(deletionCount, 'photo deletion'),
    hasSubmit && describeSubmit(uploads.length),
  ]).join(' · ');
}

function describeSubmit(uploadCount: number): string {
  if (uploadCount === 0) return 'Sign-off';
  return `Sign-off, after its ${uploadCount === 1 ? 'photo' : 'photos'}`;
}
