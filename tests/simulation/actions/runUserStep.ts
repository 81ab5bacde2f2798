import { ChecklistLockedError } from '@/lib/checklists/checklistLock';
import { SubmitBlockedError } from '@/lib/checklists/submitChecklist';
import { PhotoLimitError } from '@/lib/photos/editPhotos';

import { editAnswer, openSubmitDialog, typeText } from './answerActions';
import { openCardDialog } from './cardActions';
import { openDeletePhotoDialog, takePhoto } from './photoActions';
import { selectItem, type UserStep } from '../steps';
import type { SimulatedDevice } from '../world/SimulatedDevice';
import type { World } from '../world/World';

/** The screens show these errors instead of confirming the edit. */
const DISPLAYED_ERRORS = [ChecklistLockedError, SubmitBlockedError, PhotoLimitError];

/** An open dialog covers the screen, so the user confirms it instead of running `step`. */
export async function runUserStep(world: World, device: SimulatedDevice, step: UserStep) {
  try {
    if (!device.confirmOpenDialog) {
      await startUserAction(world, device, step);
      if ('isDeferred' in step && step.isDeferred) return;
    }
    const confirmDialog = device.confirmOpenDialog;
    device.confirmOpenDialog = null;
    await confirmDialog?.();
  } catch (error) {
    if (!DISPLAYED_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
  }
}

async function startUserAction(world: World, device: SimulatedDevice, step: UserStep) {
  if (step.kind === 'resolve_card') {
    device.confirmOpenDialog = await openCardDialog(world, device, step);
    return;
  }
  if (step.kind === 'delete_photo') {
    device.confirmOpenDialog = await openDeletePhotoDialog(world, device, step.photoIndex);
    return;
  }

  const checklistId = selectItem(world.project.checklistIds, step.checklistIndex)!;
  const choiceKey = { checklistId, questionId: 'doors' };
  const textKey = { checklistId, questionId: 'amps' };
  switch (step.kind) {
    case 'answer':
      return editAnswer(world, device, { ...choiceKey, field: 'value', content: step.content });
    case 'type_answer':
      return typeText(world, device, { ...textKey, field: 'value', content: step.content });
    case 'type_note':
      return typeText(world, device, { ...choiceKey, field: 'note', content: step.content });
    case 'add_photo':
      return takePhoto(world, device, { checklistId, questionId: step.questionId });
    case 'submit':
      device.confirmOpenDialog = await openSubmitDialog(world, device, checklistId);
  }
}
