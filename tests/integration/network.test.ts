import { describe, expect } from 'vitest';

import { readSyncStatus, saveValue, syncUntilIdle } from '../support/session/sessionActions';
import { test } from '../support/stack/stackTest';

function readPullState(session) {
  return session.database.query('SELECT * FROM pull_state');
}

describe.for([200, 401, 422])('an HTML page with status %i on every route', (status) => {
  const rule = { fault: { kind: 'html_response', status } } as const;

  test.for([
    { route: '/outbox', questionIds: ['doors'] },
    { route: '/outbox/batch', questionIds: ['doors', 'filters'] },
  ])(
    'leaves the items for $route pending',
    async ({ questionIds }, { proxy, checklistId, session }) => {
      for (const questionId of questionIds)
        await saveValue(session, questionId, 'yes', checklistId);
      proxy.addRule(rule);

      await syncUntilIdle(session);

      expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: questionIds.length });
      expect(session.sync.getState().failure).toBe('network');
    },
  );

  test('keeps the cursor', async ({ proxy, session }) => {
    const expected = await readPullState(session);
    proxy.addRule(rule);

    await syncUntilIdle(session);

    expect(await readPullState(session)).toEqual(expected);
  });

  test('fails the pull as a network error', async ({ proxy, session }) => {
    proxy.addRule(rule);

    await syncUntilIdle(session);

    expect(session.sync.getState().failure).toBe('network');
  });
});
