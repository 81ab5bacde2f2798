import { describe, expect, onTestFinished, vi } from 'vitest';

import { createLiveConnection } from '@/adapters/liveConnection';

import { getAnswer, saveValue, syncUntilIdle } from '../support/session/sessionActions';
import { startLiveUpdates, waitFor } from '../support/stack/polling';
import { addMember, removeMember } from '../support/stack/projects';
import { test } from '../support/stack/stackTest';
import { expireAccessToken, getTokens } from '../support/stack/tokens';

/** Connects the adapter alone, and returns a mock that is called once per event. */
async function listenForEvents(stack, session) {
  const onChange = vi.fn();
  const getAccessToken = async () => (await getTokens(session)).accessToken;
  const connection = createLiveConnection(stack.url, { getAccessToken, onChange });
  onTestFinished(connection.disconnect);
  connection.connect();
  await waitFor(() => expect(onChange).toHaveBeenCalledOnce());
  return onChange.mockClear();
}

describe('a running session', () => {
  let session;

  test.beforeEach(async ({ stack, project, createSyncedSession }) => {
    session = await createSyncedSession(await addMember(stack, project.id), {
      hasLiveUpdates: true,
    });
  });

  async function expectAnswerToArrive(teammate, checklistId) {
    await saveValue(teammate, 'doors', 'no', checklistId);
    await syncUntilIdle(teammate);
    await waitFor(async () =>
      expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'no' }),
    );
  }

  test("receives a teammate's answer without an action", async ({
    proxy,
    checklistId,
    teammate,
  }) => {
    await startLiveUpdates(proxy, session);

    await expectAnswerToArrive(teammate, checklistId);
  });

  test('receives an answer after its connection was closed', async ({
    proxy,
    checklistId,
    teammate,
  }) => {
    await startLiveUpdates(proxy, session);

    proxy.closeWebSockets();

    await expectAnswerToArrive(teammate, checklistId);
  });

  test('receives an answer after it reconnects with an expired access token', async ({
    stack,
    proxy,
    checklistId,
    teammate,
  }) => {
    await startLiveUpdates(proxy, session);

    await expireAccessToken(stack, session);
    proxy.closeWebSockets();

    await expectAnswerToArrive(teammate, checklistId);
  });
});

test('a removed member receives no event after that of the removal', async ({
  stack,
  project,
  checklistId,
  session,
  teammate,
}) => {
  const onRemovedMemberEvent = await listenForEvents(stack, session);
  const onMemberEvent = await listenForEvents(stack, teammate);

  await removeMember(stack, project.id, session.user);
  await waitFor(() => expect(onRemovedMemberEvent).toHaveBeenCalledOnce());
  for (const value of ['yes', 'no']) {
    await saveValue(teammate, 'doors', value, checklistId);
    await syncUntilIdle(teammate);
  }

  await waitFor(() => expect(onMemberEvent).toHaveBeenCalledTimes(3));
  expect(onRemovedMemberEvent).toHaveBeenCalledOnce();
});
