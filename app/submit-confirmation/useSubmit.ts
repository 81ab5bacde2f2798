import { useRef, useState } from 'react';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { useSession } from '@/contexts/SessionContext';
import type { SubmittedAnswer } from '@/lib/api/types';
import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import { SubmitBlockedError, submitChecklist } from '@/lib/checklists/submitChecklist';
import { reportError } from '@/lib/device/reportError';

interface SubmitControls {
  /** Stays true after a success, while the screen is being replaced. */
  isSubmitting: boolean;
  submitAnswers: (reviewedAnswers: SubmittedAnswer[]) => Promise<void>;
}

export function useSubmit(checklistId: string, onSubmitted: () => void): SubmitControls {
  const session = useSession();
  const { showToast, hideToast } = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const hasStartedRef = useRef(false);

  function handleSuccess(): void {
    playSuccessHaptic();
    hideToast();
    onSubmitted();
  }

  function handleError(error: unknown): void {
    hasStartedRef.current = false;
    setIsSubmitting(false);
    if (error instanceof SubmitBlockedError || error instanceof ChecklistLockedError) {
      showToast({ tone: 'error', message: 'Not signed off. This checklist has just changed.' });
      return;
    }
    reportError(session.device.crashReporter, 'submit_save_failed', error, { checklistId });
    showToast({ tone: 'error', message: 'Not signed off. This phone may be out of space.' });
  }

  async function submitAnswers(reviewedAnswers: SubmittedAnswer[]): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setIsSubmitting(true);
    await submitChecklist(session, checklistId, reviewedAnswers).then(handleSuccess, handleError);
  }

  return { isSubmitting, submitAnswers };
}
