import type { Account } from '@/lib/api/types';
import {
  addMember,
  deleteChecklist,
  putChecklists,
  removeMember,
  reopenChecklist,
} from '@/tests/support/stack/projects';

import type { SimulatedSystem } from '../system/SimulatedSystem';

export async function removeAccess({ stack, project, memberIds }: SimulatedSystem, user: Account) {
  if (memberIds.delete(user.id)) await removeMember(stack, project.id, user);
}

export async function restoreAccess(
  { stack, project, memberIds, events }: SimulatedSystem,
  user: Account,
) {
  if (memberIds.has(user.id)) return;
  await addMember(stack, project.id, user);
  memberIds.add(user.id);
  events.increment('access_restored');
}

export async function removeChecklist(
  { stack, deletedChecklistIds }: SimulatedSystem,
  checklistId: string,
) {
  await deleteChecklist(stack, checklistId);
  deletedChecklistIds.add(checklistId);
}

export async function restoreChecklists({ stack, project, deletedChecklistIds }: SimulatedSystem) {
  if (deletedChecklistIds.size > 0) await putChecklists(stack, project);
  deletedChecklistIds.clear();
}

export async function reopenAfterSubmit(system: SimulatedSystem, checklistId: string) {
  const hasSubmit = system.log.edits.some(
    ({ change }) => change.kind === 'submit' && change.checklistId === checklistId,
  );
  if (!hasSubmit || system.deletedChecklistIds.has(checklistId)) return;
  await reopenChecklist(system.stack, checklistId);
}
