import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import { SubmitBlockedError } from '@/lib/checklists/submitChecklist';
import { PhotoLimitError } from '@/lib/photos/editPhotos';

import { editAnswer, openSubmitDialog, typeText } from './answerActions';
import { openCardDialog } from './cardActions';
import { openDeletePhotoDialog, takePhoto } from './photoActions';
import { selectItem, type UserStep } from '../steps';
import type { SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

/** The screens show these errors instead of confirming the edit. */
const DISPLAYED_ERRORS = [ChecklistLockedError, SubmitBlockedError, PhotoLimitError];

/** An open dialog covers the screen, so the user confirms it instead of running `step`. */
export async function runUserStep(
  system: SimulatedSystem,
  device: SimulatedDevice,
  step: UserStep,
) {
  try {
    if (!device.confirmOpenDialog) {
      await startUserAction(system, device, step);
      if ('isDeferred' in step && step.isDeferred) return;
    }
    const confirmDialog = device.confirmOpenDialog;
    device.confirmOpenDialog = null;
    await confirmDialog?.();
  } catch (error) {
    if (!DISPLAYED_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
  }
}

async function startUserAction(system: SimulatedSystem, device: SimulatedDevice, step: UserStep) {
  if (step.kind === 'resolve_card') {
    device.confirmOpenDialog = await openCardDialog(system, device, step);
    return;
  }
  if (step.kind === 'delete_photo') {
    device.confirmOpenDialog = await openDeletePhotoDialog(system, device, step.photoIndex);
    return;
  }

  const checklistId = selectItem(system.project.checklistIds, step.checklistIndex)!;
  const choiceKey = { checklistId, questionId: 'doors' };
  const textKey = { checklistId, questionId: 'amps' };
  switch (step.kind) {
    case 'answer':
      return editAnswer(system, device, { ...choiceKey, field: 'value', content: step.content });
    case 'type_answer':
      return typeText(system, device, { ...textKey, field: 'value', content: step.content });
    case 'type_note':
      return typeText(system, device, { ...choiceKey, field: 'note', content: step.content });
    case 'add_photo':
      return takePhoto(system, device, { checklistId, questionId: step.questionId });
    case 'submit':
      device.confirmOpenDialog = await openSubmitDialog(system, device, checklistId);
  }
}
