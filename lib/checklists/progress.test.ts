import { replaceChoices, saveAnswer } from '@/lib/answers/saveAnswer';
import { CHECKLIST_ID, saveValue } from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { getChecklist } from './getChecklist';
import { getProgressFraction, recountProgress } from './progress';

async function recountChecklist({ database }) {
  await recountProgress(database, [CHECKLIST_ID]);
  return getChecklist(database, CHECKLIST_ID);
}

test.each([
  ['Yes', 1, 'doors', 'value', 'yes'],
  ['No', 1, 'doors', 'value', 'no'],
  ['N/A', 1, 'doors', 'value', 'na'],
  ['text', 1, 'amps', 'value', '12 A'],
  ['blank text', 0, 'amps', 'value', ' \n'],
  ['a note', 0, 'doors', 'note', 'Torn'],
  ['an optional answer', 0, 'spare', 'value', 'yes'],
])('%s counts as %i of 4', async (_, answeredCount, questionId, field, content) => {
  const { session } = await createSyncedSession();

  await saveAnswer(session, { checklistId: CHECKLIST_ID, questionId, field, content });

  expect(await getChecklist(session.database, CHECKLIST_ID)).toMatchObject({
    answeredCount,
    requiredCount: 4,
  });
});

test('the typed word "no" is not a No answer', async () => {
  const { session } = await createSyncedSession();

  await saveValue(session, 'amps', 'no');
  await saveValue(session, 'spare', 'no');

  expect((await getChecklist(session.database, CHECKLIST_ID)).noCount).toBe(1);
});

describe.each([
  ['required', 'doors'],
  ['optional', 'spare'],
  ['text', 'amps'],
])('on the %s question', (_, questionId) => {
  test.each([
    [null, 'no'],
    ['yes', 'no'],
    ['no', 'yes'],
    ['no', null],
    ['yes', null],
  ])('replacing %s with %s gives the counts of a recount', async (oldValue, newValue) => {
    const { session } = await createSyncedSession();
    await saveValue(session, questionId, oldValue);
    await session.sync.syncNow();

    await saveValue(session, questionId, newValue);

    const checklist = await getChecklist(session.database, CHECKLIST_ID);
    expect(checklist).toEqual(await recountChecklist(session));
  });
});

test('replacing an unsent answer counts it once', async () => {
  const { session } = await createSyncedSession();
  await saveValue(session, 'doors', 'no');

  await saveValue(session, 'doors', 'yes');

  expect(await getChecklist(session.database, CHECKLIST_ID)).toMatchObject({
    answeredCount: 1,
    noCount: 0,
  });
});

test('replaceChoices counts each changed required answer', async () => {
  const { session } = await createSyncedSession();
  await saveValue(session, 'doors', 'yes');

  await replaceChoices(session, {
    checklistId: CHECKLIST_ID,
    questionIds: ['doors', 'filters', 'guard', 'spare'],
    expectedValue: null,
    newValue: 'na',
  });

  expect((await getChecklist(session.database, CHECKLIST_ID)).answeredCount).toBe(3);
});

test('replaceChoices counts a repeated question id once', async () => {
  const { session } = await createSyncedSession();

  await replaceChoices(session, {
    checklistId: CHECKLIST_ID,
    questionIds: ['doors', 'doors'],
    expectedValue: null,
    newValue: 'na',
  });

  expect((await getChecklist(session.database, CHECKLIST_ID)).answeredCount).toBe(1);
});

test('a checklist without required questions is complete', () => {
  expect(getProgressFraction({ answeredCount: 0, requiredCount: 0 })).toBe(1);
});
