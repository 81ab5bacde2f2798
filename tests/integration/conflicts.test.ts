import { describe, expect } from 'vitest';

import { fetchProjectResults } from '@/dev/stack';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { copyToNewAnswers, dismissItems } from '@/lib/outbox/resolveRejections';

import {
  getAnswer,
  readSyncStatus,
  saveNote,
  saveValue,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { addMember } from '../support/stack/projects';
import { test } from '../support/stack/stackTest';
import { selectRejectedItems, syncInOrder } from '../support/stack/syncActions';

const HOUR_MS = 3_600_000;

function getTimestamp(time) {
  return `2026-03-02T${time}:00.000Z`;
}

async function saveValueAt(session, time, value, checklistId) {
  session.device.setTime(getTimestamp(time));
  await saveValue(session, 'doors', value, checklistId);
}

/** Asserts that the server and every session hold `expected` as the project's only answer. */
async function expectSharedAnswer(stack, project, sessions, expected) {
  expect((await fetchProjectResults(stack.integration, project.id)).answers).toMatchObject([
    expected,
  ]);
  for (const session of sessions) {
    expect(await getAnswer(session, 'doors', project.checklistIds[0])).toMatchObject({
      ...expected,
      syncState: 'synced',
    });
  }
}

test('Yes at 9:00, Yes at 11:00 and No at 10:00 leave the Yes of 11:00', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
  createSyncedSession,
}) => {
  const thirdSession = await createSyncedSession(await addMember(stack, project.id));
  await saveValueAt(session, '09:00', 'yes', checklistId);
  await saveValueAt(teammate, '11:00', 'yes', checklistId);
  await saveValueAt(thirdSession, '10:00', 'no', checklistId);

  await syncInOrder(session, teammate, thirdSession, session, teammate);

  await expectSharedAnswer(stack, project, [session, teammate], {
    value: 'yes',
    answeredBy: teammate.user.id,
    capturedAt: getTimestamp('11:00'),
  });
});

test('a correction wins after the clock went back an hour', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
}) => {
  await saveValueAt(session, '10:00', 'yes', checklistId);
  await syncUntilIdle(session);

  await saveValueAt(session, '09:00', 'no', checklistId);
  await syncInOrder(session, teammate);

  await expectSharedAnswer(stack, project, [session, teammate], { value: 'no' });
});

test('a teammate corrects an answer from a device that is a day ahead', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
}) => {
  session.device.setTime(new Date(Date.now() + 24 * HOUR_MS).toISOString());
  await saveValue(session, 'doors', 'yes', checklistId);
  await syncInOrder(session, teammate);

  await saveValue(teammate, 'doors', 'no', checklistId);
  await syncInOrder(teammate, session);

  await expectSharedAnswer(stack, project, [session, teammate], {
    value: 'no',
    answeredBy: teammate.user.id,
  });
});

test('a note and a concurrent value are both kept, each with its author', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
}) => {
  await saveNote(teammate, 'doors', 'Gasket is torn', checklistId);
  await saveValue(session, 'doors', 'no', checklistId);

  await syncInOrder(teammate, session, teammate);

  await expectSharedAnswer(stack, project, [session, teammate], {
    value: 'no',
    answeredBy: session.user.id,
    note: 'Gasket is torn',
    noteAuthorId: teammate.user.id,
  });
});

test('every device learns which unseen value a later answer replaced', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
  createSyncedSession,
}) => {
  await saveValueAt(teammate, '09:00', 'no', checklistId);
  await saveValueAt(session, '09:40', 'yes', checklistId);

  await syncInOrder(teammate, session, teammate);

  const freshSession = await createSyncedSession(session.user);
  await expectSharedAnswer(stack, project, [session, teammate, freshSession], {
    value: 'yes',
    replacedRevision: {
      value: 'no',
      answeredBy: teammate.user.id,
      capturedAt: getTimestamp('09:00'),
    },
  });
});

test("an older answer from the user's other device is rejected with that reason", async ({
  checklistId,
  session,
  createSyncedSession,
}) => {
  const otherSession = await createSyncedSession(session.user);
  await saveValueAt(session, '09:00', 'no', checklistId);
  await saveValueAt(otherSession, '10:00', 'yes', checklistId);

  await syncInOrder(otherSession, session);

  const { rejectReason } = await getAnswer(session, 'doors', checklistId);
  expect(rejectReason).toBe('Newer answer from your other device');
});

describe("an answer that is older than a teammate's", () => {
  test.beforeEach(async ({ checklistId, session, teammate }) => {
    await saveValueAt(session, '09:00', 'no', checklistId);
    await saveValueAt(teammate, '10:00', 'yes', checklistId);
    await syncInOrder(teammate, session);
  });

  test("is listed with the reason and the server's value", async ({ session, teammate }) => {
    expect(await listAttentionGroups(session.database)).toMatchObject([
      {
        rejection: { code: 'newer_answer', reason: 'Newer answer by another team member' },
        items: [{ content: 'no', serverRevision: { content: 'yes', authorId: teammate.user.id } }],
      },
    ]);
  });

  test('wins once it is copied to a new answer', async ({
    stack,
    project,
    checklistId,
    session,
    teammate,
  }) => {
    await copyToNewAnswers(session, await selectRejectedItems(session, checklistId));
    await syncInOrder(session, teammate);

    await expectSharedAnswer(stack, project, [session, teammate], {
      value: 'no',
      answeredBy: session.user.id,
    });
  });

  test("is replaced by the server's value once it is dismissed", async ({
    checklistId,
    session,
  }) => {
    await dismissItems(session, await selectRejectedItems(session, checklistId));

    expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'yes' });
    expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
  });
});
