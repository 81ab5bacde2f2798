import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { listProjects } from '@/lib/projects/listProjects';
import {
  answerRequiredQuestions,
  CHECKLIST_ID,
  completeAndSubmit,
  listOutboxItems,
  submitCurrentAnswers,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { getChecklist } from './getChecklist';
import { getSubmitReview, submitChecklist } from './submitChecklist';

const REJECTION = { code: 'newer_answer', reason: 'Newer answer by another team member' };

async function getStatus(session) {
  return (await getChecklist(session.database, CHECKLIST_ID)).status;
}

test('a submit is pending until the server records it', async () => {
  const { session } = await createSyncedSession();

  await completeAndSubmit(session);
  expect(await getStatus(session)).toBe('submitted_pending');

  await session.sync.syncNow();
  expect(await getStatus(session)).toBe('submitted_recorded');
});

test('a pending submit counts as submitted in the project list', async () => {
  const { session } = await createSyncedSession();

  await completeAndSubmit(session);

  expect(await listProjects(session.database)).toMatchObject([{ openCount: 1, submittedCount: 1 }]);
});

test('a missing required answer blocks the submit', async () => {
  const { session } = await createSyncedSession();

  await expect(submitCurrentAnswers(session)).rejects.toMatchObject({
    blocker: 'required_answer_missing',
  });
});

test('a rejected answer blocks the submit', async () => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = ({ payload }) => payload.questionId === 'doors' && REJECTION;
  await answerRequiredQuestions(session);
  await session.sync.syncNow();

  await expect(submitCurrentAnswers(session)).rejects.toMatchObject({ blocker: 'rejected_change' });
});

test('a change that was pulled after the review blocks the submit', async () => {
  const { server, session } = await createSyncedSession();
  await answerRequiredQuestions(session);
  await session.sync.syncNow();
  const review = await getSubmitReview(session.database, CHECKLIST_ID);
  server.addAnswer({ questionId: 'doors', content: 'no' });
  await session.sync.syncNow();

  await expect(submitChecklist(session, CHECKLIST_ID, review.answers)).rejects.toMatchObject({
    blocker: 'answers_changed',
  });
});

test('a rejected answer rejects the submit that waits for it', async () => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = ({ payload }) => payload.questionId === 'doors' && REJECTION;
  await completeAndSubmit(session);

  await session.sync.syncNow();

  expect(await listAttentionGroups(session.database)).toMatchObject([
    {
      checklist: { status: 'open' },
      rejection: REJECTION,
      items: [{ kind: 'answer_upsert' }, { kind: 'submit' }],
    },
  ]);
});

test('a new submit replaces a rejected one', async () => {
  const { server, session } = await createSyncedSession();
  server.rejectItem = ({ kind }) => kind === 'submit' && REJECTION;
  await completeAndSubmit(session);
  await session.sync.syncNow();

  await submitCurrentAnswers(session);

  expect(await listOutboxItems(session)).toMatchObject([{ kind: 'submit', state: 'pending' }]);
});
