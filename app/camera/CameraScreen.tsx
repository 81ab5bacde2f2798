import { type ReactElement, useState } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { CameraAccessNotice } from '@/components/camera/CameraAccessNotice';
import { useCameraAccess } from '@/components/camera/useCameraAccess';
import { Screen } from '@/components/ui/Screen';
import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import { useAutoClose } from '@/hooks/useAutoClose';
import { useChecklist, usePhotosByQuestionId } from '@/hooks/useChecklist';
import { useQuestion } from '@/hooks/useQuestion';

import { CameraHeader } from './CameraHeader';
import { CaptureBlockedView } from './CaptureBlockedView';
import { DiscardGuard } from './DiscardGuard';
import { ReviewView } from './ReviewView';
import { useCapture } from './useCapture';
import { ViewfinderView } from './ViewfinderView';

export function CameraScreen({ route, navigation }: RootStackScreenProps<'Camera'>): ReactElement {
  const { checklistId, questionId } = route.params;
  const checklist = useChecklist(checklistId);
  const question = useQuestion(checklistId, questionId);
  const photoCount = usePhotosByQuestionId(checklistId)?.[questionId]?.length ?? 0;
  const access = useCameraAccess();
  const { state, capturePhoto, keepPhoto, discardPhoto } = useCapture(route.params);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAutoClose(state.status === 'saved');

  function openReferenceViewer(): void {
    navigation.navigate('ReferenceViewer', route.params);
  }

  const header = (
    <CameraHeader
      equipmentTag={checklist?.equipmentTag}
      question={question}
      photoCount={photoCount}
      onClose={navigation.goBack}
    />
  );

  function renderView(): ReactElement {
    if (state.uri !== undefined) {
      return (
        <ReviewView
          header={header}
          uri={state.uri}
          isSaving={state.status !== 'reviewing'}
          saveFailure={state.saveFailure}
          onKeep={keepPhoto}
          onRetake={discardPhoto}
        />
      );
    }
    if (checklist === null || checklist?.lock) {
      return <CaptureBlockedView header={header} reason="checklist_locked" />;
    }
    if (photoCount >= MAX_PHOTOS_PER_QUESTION) {
      return <CaptureBlockedView header={header} reason="photo_limit" />;
    }
    if (access.status !== 'granted') {
      return (
        <Screen header={header}>
          <CameraAccessNotice
            access={access}
            purpose="add photos to your answers"
            alternative="You can still answer every question."
          />
        </Screen>
      );
    }
    return (
      <ViewfinderView
        header={header}
        isTorchOn={isTorchOn}
        isCapturing={state.status === 'capturing'}
        hasCaptureFailed={state.status === 'capture_failed'}
        onTorchChange={setIsTorchOn}
        onCapture={capturePhoto}
        onCameraError={access.reportFailure}
        onOpenReference={question?.referenceImageIds.length ? openReferenceViewer : undefined}
      />
    );
  }

  return (
    <>
      {renderView()}
      <DiscardGuard
        hasUnsavedPhoto={state.status === 'capturing' || state.status === 'reviewing'}
        isSaving={state.status === 'saving'}
      />
    </>
  );
}
