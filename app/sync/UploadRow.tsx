import type { ReactElement } from 'react';

import { ChecklistLabel } from '@/components/ChecklistLabel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import type { Upload } from './listItems';
import { UploadProgress } from './UploadProgress';
import { ViewablePhoto } from './ViewablePhoto';

interface UploadRowProps {
  upload: Upload;
}

export function UploadRow({ upload }: UploadRowProps): ReactElement {
  const { equipmentTag, question, photo } = upload;

  return (
    <Row leading={<ViewablePhoto photo={photo} />}>
      <ChecklistLabel
        tag={equipmentTag}
        title={`Question ${question.number}`}
        titleVariant="secondary"
        numberOfLines={1}
      />
      <UploadProgress photo={photo} />
      {photo.attempts > 0 && <Text variant="secondary">Interrupted. Retries by itself.</Text>}
    </Row>
  );
}
