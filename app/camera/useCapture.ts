import { noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { playLightHaptic } from '@/components/ui/haptics';
import type { ViewfinderHandle } from '@/contexts/DeviceAdapters';
import { useSession } from '@/contexts/SessionContext';
import type { AnswerKey } from '@/lib/answers/answerColumns';
import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import { reportError } from '@/lib/device/reportError';
import { addPhoto, PhotoLimitError } from '@/lib/photos/editPhotos';

export type SaveFailure = 'photo_limit' | 'checklist_locked' | 'device';

type CaptureState =
  | { status: 'idle' | 'capturing' | 'capture_failed'; uri?: undefined }
  | { status: 'reviewing' | 'saving' | 'saved'; uri: string; saveFailure?: SaveFailure };

interface Capture {
  state: CaptureState;
  capturePhoto: (viewfinder: ViewfinderHandle) => Promise<void>;
  keepPhoto: () => Promise<void>;
  discardPhoto: () => void;
}

function getSaveFailure(error: unknown): SaveFailure {
  if (error instanceof PhotoLimitError) return 'photo_limit';
  return error instanceof ChecklistLockedError ? 'checklist_locked' : 'device';
}

/** Owns one capture and its temporary file, which it deletes on discard and on unmount. */
export function useCapture(answerKey: AnswerKey): Capture {
  const session = useSession();
  const { fileStore, crashReporter } = session.device;
  const [state, setState] = useState<CaptureState>({ status: 'idle' });
  // A ref, because the second press of a double tap can arrive before the next render.
  const isBusyRef = useRef(false);
  const isMountedRef = useRef(false);
  const { uri } = state;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (uri === undefined) return;
    return () => void fileStore.deleteTemporaryFile(uri).catch(noop);
  }, [uri, fileStore]);

  async function capturePhoto(viewfinder: ViewfinderHandle): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setState({ status: 'capturing' });
    try {
      const capturedUri = await viewfinder.capturePhoto();
      if (isMountedRef.current) setState({ status: 'reviewing', uri: capturedUri });
      else await fileStore.deleteTemporaryFile(capturedUri);
    } catch (error) {
      reportError(crashReporter, 'photo_capture_failed', error);
      setState({ status: 'capture_failed' });
    }
    isBusyRef.current = false;
  }

  async function keepPhoto(): Promise<void> {
    if (isBusyRef.current || uri === undefined) return;
    // It stays set after a success, since saved is the final state.
    isBusyRef.current = true;
    setState({ status: 'saving', uri });
    try {
      await addPhoto(session, answerKey, uri);
      playLightHaptic();
      setState({ status: 'saved', uri });
    } catch (error) {
      const saveFailure = getSaveFailure(error);
      if (saveFailure === 'device') reportError(crashReporter, 'photo_save_failed', error);
      setState({ status: 'reviewing', uri, saveFailure });
      isBusyRef.current = false;
    }
  }

  function discardPhoto(): void {
    if (!isBusyRef.current) setState({ status: 'idle' });
  }

  return { state, capturePhoto, keepPhoto, discardPhoto };
}
