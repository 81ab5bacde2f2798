import { uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { ImageViewer } from '@/components/viewer/ImageViewer';
import { useAutoClose } from '@/hooks/useAutoClose';
import { useChecklist } from '@/hooks/useChecklist';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { useQuestion } from '@/hooks/useQuestion';
import { getReferenceImages } from '@/lib/photos/referenceImages';

import { MissingReferenceImage } from './MissingReferenceImage';

export function ReferenceViewerScreen({
  route,
  navigation,
}: RootStackScreenProps<'ReferenceViewer'>): ReactElement {
  const { checklistId, questionId } = route.params;
  const isChecklistRemoved = useChecklist(checklistId) === null;
  const question = useQuestion(checklistId, questionId);
  const imageIds = uniq(question?.referenceImageIds ?? []);
  const images = useOverviewQuery(['referenceImages', imageIds], ({ database }) =>
    getReferenceImages(database, imageIds),
  );
  const [index, setIndex] = useState(0);
  useAutoClose(isChecklistRemoved);

  return (
    <ImageViewer
      title="Reference"
      question={question}
      images={images ?? []}
      index={index}
      onIndexChange={setIndex}
      onClose={navigation.goBack}
      renderMissingImage={() => <MissingReferenceImage />}
    />
  );
}
