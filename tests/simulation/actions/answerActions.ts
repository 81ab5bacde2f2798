import { omit } from 'es-toolkit';

import { getAnswers } from '@/lib/answers/answerRows';
import { getRevision } from '@/lib/answers/computeAnswer';
import { type AnswerEdit, saveAnswer, saveTextDraft } from '@/lib/answers/saveAnswer';
import { getChecklist } from '@/lib/checklists/getChecklist';
import { getSubmitReview, submitChecklist } from '@/lib/checklists/submitChecklist';
import { getAnswer } from '@/tests/support/session/sessionActions';

import { getAttribution, recordEdit } from './recordEdit';
import type { Change } from '../EditLog';
import type { ConfirmDialog, SimulatedDevice } from '../system/SimulatedDevice';
import { QUESTIONS, type SimulatedSystem } from '../system/SimulatedSystem';

export async function readDisplayedChange(
  { session }: SimulatedDevice,
  { checklistId, questionId, field }: Omit<AnswerEdit, 'content'>,
) {
  const answer = await getAnswer(session, questionId, checklistId);
  const revision = answer && getRevision(answer, field);
  if (!revision) return null;
  const key = { checklistId, questionId, field };
  return { kind: 'answer_upsert', ...key, ...omit(revision, ['id']) } satisfies Change;
}

export async function editAnswer(
  system: SimulatedSystem,
  device: SimulatedDevice,
  edit: AnswerEdit,
  saveEdit = saveAnswer,
): Promise<void> {
  const displayedChange = await readDisplayedChange(device, edit);
  if (edit.content === (displayedChange?.content ?? null)) return;
  await recordEdit(system, device, displayedChange, async () => {
    await saveEdit(device.session, edit);
    return { kind: 'answer_upsert', ...edit, ...getAttribution(device) };
  });
}

/** On a locked checklist, this is text that the user was typing when a pull locked it. */
export async function typeText(
  system: SimulatedSystem,
  device: SimulatedDevice,
  edit: AnswerEdit,
): Promise<void> {
  const checklist = await getChecklist(device.session.database, edit.checklistId);
  if (!checklist || (checklist.lock && edit.content === null)) return;
  await editAnswer(system, device, edit, saveTextDraft);
}

export async function openSubmitDialog(
  system: SimulatedSystem,
  device: SimulatedDevice,
  checklistId: string,
): Promise<ConfirmDialog> {
  const { session } = device;
  const review = await getSubmitReview(session.database, checklistId);
  const displayedAnswers = await getAnswers(session.database, checklistId);
  const answers = QUESTIONS.flatMap(({ id }) => {
    const { value = null, note = null } = displayedAnswers[id] ?? {};
    return value || note ? { questionId: id, value, note } : [];
  });

  return () =>
    recordEdit(system, device, null, async () => {
      await submitChecklist(session, checklistId, review.answers);
      return { kind: 'submit', checklistId, answers, ...getAttribution(device) };
    });
}
