import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  AIR_HANDLER_PRE_START,
  CONTRACTOR,
  getChecklistId,
  NEWCOMER,
  RIVERSIDE,
  seedDemoData,
  TEAMMATE,
} from '@/dev/demo';
import { createApiClient, fetchProjectResults, type Stack, startTemporaryStack } from '@/dev/stack';
import { buildAnswerItems } from '@/dev/stack/outboxItems';

let stack: Stack;

beforeAll(async () => {
  stack = await startTemporaryStack();
  await seedDemoData(stack);
});

afterAll(() => stack?.stop());

async function signInAs(login) {
  const { accessToken, user } = await stack.signIn(login.email);
  return { client: createApiClient(stack.url, accessToken), userId: user.id };
}

async function pullLatestCursor(client, since = undefined) {
  const { data } = await client.GET('/sync', { params: { query: { since } } });
  return data.hasMore ? pullLatestCursor(client, data.cursor) : data.cursor;
}

test.each([
  { login: CONTRACTOR, expected: ['alder-street', 'northgate', 'riverside'] },
  { login: TEAMMATE, expected: ['riverside'] },
  { login: NEWCOMER, expected: [] },
])('$login.email signs in and receives the projects $expected', async ({ login, expected }) => {
  const { client } = await signInAs(login);

  const { data } = await client.GET('/sync');

  expect(data.projectIds.toSorted()).toEqual(expected);
});

test('a repeated seed gives devices nothing to pull', async () => {
  const { client } = await signInAs(CONTRACTOR);
  const expected = await pullLatestCursor(client);

  await seedDemoData(stack);

  expect(await pullLatestCursor(client, expected)).toBe(expected);
});

test('a repeated seed keeps a changed answer', async () => {
  const { client, userId } = await signInAs(CONTRACTOR);
  const checklistId = getChecklistId(RIVERSIDE.id, 'AHU-02', AIR_HANDLER_PRE_START.id);
  const answer = { questionId: 'q3-2', value: 'yes' };
  const [item] = buildAnswerItems(userId, checklistId, { ...answer, note: null });
  await client.POST('/outbox', { body: item });

  await seedDemoData(stack);

  const { answers } = await fetchProjectResults(stack.integration, RIVERSIDE.id);
  expect(answers).toContainEqual(expect.objectContaining({ checklistId, ...answer }));
});
