import { describe, expect } from 'vitest';

import { fetchProjectResults } from '@/dev/stack';
import { getAnswers } from '@/lib/answers/answerRows';
import { getChecklist } from '@/lib/checklists/getChecklist';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { dismissItems } from '@/lib/outbox/resolveRejections';
import { getUserNames } from '@/lib/projects/userNames';

import {
  answerRequiredQuestions,
  completeAndSubmit,
  getAnswer,
  saveValue,
  submitCurrentAnswers,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { createProject, reopenChecklist } from '../support/stack/projects';
import { fetchHistory } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import {
  interceptNextRequest,
  listRequests,
  selectRejectedItems,
  syncInOrder,
} from '../support/stack/syncActions';
import { buildQuestions, createTemplate } from '../support/stack/templates';

describe('a new installation, after two users completed one checklist', () => {
  let database;

  test.beforeEach(async ({ checklistId, session, teammate, createSyncedSession }) => {
    await saveValue(session, 'doors', 'yes', checklistId);
    await saveValue(session, 'filters', 'na', checklistId);
    await saveValue(teammate, 'guard', 'no', checklistId);
    await saveValue(teammate, 'amps', '12.4 A', checklistId);
    await syncInOrder(session, teammate);
    await submitCurrentAnswers(teammate, checklistId);
    await syncUntilIdle(teammate);
    database = (await createSyncedSession(session.user)).database;
  });

  test('has each answer with its author', async ({ checklistId, session, teammate }) => {
    const answers = await getAnswers(database, checklistId);

    expect(answers).toEqual(await getAnswers(teammate.database, checklistId));
    expect(answers).toMatchObject({
      doors: { value: 'yes', answeredBy: session.user.id },
      filters: { value: 'na', answeredBy: session.user.id },
      guard: { value: 'no', answeredBy: teammate.user.id },
      amps: { value: '12.4 A', answeredBy: teammate.user.id },
    });
  });

  test('names the signer', async ({ checklistId, teammate }) => {
    expect(await getChecklist(database, checklistId)).toMatchObject({
      status: 'submitted_recorded',
      submittedBy: teammate.user.id,
    });
    expect((await getUserNames(database))[teammate.user.id]).toBe(teammate.user.displayName);
  });
});

test('1,920 answers and 40 submits are recorded in at most 12 push requests', async ({
  stack,
  proxy,
  createSyncedSession,
}) => {
  const templateId = await createTemplate(stack, buildQuestions(48));
  const project = await createProject(stack, { templateId, checklistCount: 40, memberCount: 1 });
  const session = await createSyncedSession(project.members[0]);
  for (const checklistId of project.checklistIds) await completeAndSubmit(session, checklistId);

  await syncUntilIdle(session);

  const { answers, checklists } = await fetchProjectResults(stack.integration, project.id);
  expect(answers).toHaveLength(1920);
  expect(checklists.filter(({ status }) => status === 'submitted_recorded')).toHaveLength(40);
  expect(listRequests(proxy, '/outbox').length).toBeLessThanOrEqual(12);
});

test('a rejected answer reopens the checklist whose submit waits for it', async ({
  checklistId,
  session,
  teammate,
}) => {
  session.device.setTime('2026-03-02T09:00:00.000Z');
  await completeAndSubmit(session, checklistId);
  await saveValue(teammate, 'doors', 'no', checklistId);

  await syncInOrder(teammate, session);

  expect(await listAttentionGroups(session.database)).toMatchObject([
    {
      checklist: { status: 'open', lock: null },
      rejection: { reason: 'Newer answer by another team member' },
      items: [{ kind: 'answer_upsert', content: 'yes' }, { kind: 'submit' }],
    },
  ]);
});

test("an answer that follows a teammate's submit is rejected and stays listed", async ({
  checklistId,
  session,
  teammate,
}) => {
  await completeAndSubmit(teammate, checklistId);
  await saveValue(session, 'doors', 'no', checklistId);

  await syncInOrder(teammate, session);

  expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'yes' });
  expect(await listAttentionGroups(session.database)).toMatchObject([
    { rejection: { code: 'already_submitted' }, items: [{ content: 'no' }] },
  ]);
});

test('of two offline submits with equal answers, only the second submit is rejected', async ({
  checklistId,
  session,
  teammate,
}) => {
  await completeAndSubmit(teammate, checklistId);
  await completeAndSubmit(session, checklistId);

  await syncInOrder(teammate, session);

  expect(await listAttentionGroups(session.database)).toMatchObject([
    {
      checklist: { status: 'submitted_recorded', submittedBy: teammate.user.id },
      rejection: { code: 'already_submitted' },
      items: [{ kind: 'submit' }],
    },
  ]);
});

describe('an offline submit of a Yes that a teammate changed to No', () => {
  test.beforeEach(async ({ checklistId, session, teammate }) => {
    await answerRequiredQuestions(session, checklistId);
    await syncInOrder(session, teammate);
    await saveValue(teammate, 'doors', 'no', checklistId);
    await syncUntilIdle(teammate);
    await submitCurrentAnswers(session, checklistId);
  });

  test('is rejected with the changed question', async ({ session, teammate }) => {
    await syncUntilIdle(session);

    const changedAnswer = {
      question: { id: 'doors' },
      submittedContent: 'yes',
      currentRevision: { content: 'no', authorId: teammate.user.id },
    };
    expect(await listAttentionGroups(session.database)).toMatchObject([
      {
        checklist: { status: 'open' },
        rejection: { code: 'answers_changed' },
        items: [{ changedAnswers: [changedAnswer] }],
      },
    ]);
  });

  test('is rejected again when its first request arrives after the Yes was restored', async ({
    stack,
    checklistId,
    session,
    teammate,
  }) => {
    let sendFirstRequest;
    interceptNextRequest(session, '/outbox', (sendRequest) => {
      sendFirstRequest = sendRequest;
      throw new TypeError('Network request timed out');
    });
    await syncUntilIdle(session);
    await syncUntilIdle(session);
    await dismissItems(session, await selectRejectedItems(session, checklistId));
    await saveValue(teammate, 'doors', 'yes', checklistId);
    await syncUntilIdle(teammate);

    const response = await sendFirstRequest();

    expect(await response.json()).toMatchObject({ code: 'answers_changed' });
    expect(await fetchHistory(stack, checklistId)).toMatchObject({
      checklist: { status: 'open' },
      events: [],
    });
  });
});

test('a reopened checklist can be corrected and submitted again', async ({
  stack,
  checklistId,
  session,
}) => {
  await completeAndSubmit(session, checklistId);
  await syncUntilIdle(session);
  await reopenChecklist(stack, checklistId);
  await syncUntilIdle(session);

  await saveValue(session, 'doors', 'no', checklistId);
  await submitCurrentAnswers(session, checklistId);
  await syncUntilIdle(session);

  const { events } = await fetchHistory(stack, checklistId);
  expect(events.map(({ kind }) => kind)).toEqual(['submitted', 'reopened', 'submitted']);
  expect(events[2].submittedAnswers).toContainEqual({
    questionId: 'doors',
    value: 'no',
    note: null,
  });
});
