import { describe, expect } from 'vitest';

import { queryOne } from '@/lib/database/Database';

import { syncUntilIdle } from '../support/session/sessionActions';
import { listMediaFiles } from '../support/stack/photos';
import { addMember } from '../support/stack/projects';
import { test } from '../support/stack/stackTest';

function readImageRow(session) {
  return queryOne(session.database, 'SELECT downloadState, localUri, sha256 FROM reference_images');
}

describe.for([
  {
    name: '404',
    fault: {
      kind: 'json_response',
      status: 404,
      json: { code: 'not_found', reason: 'no such image' },
    },
  },
  { name: 'HTML', fault: { kind: 'html_response', status: 200 } },
  { name: 'half a body', fault: { kind: 'truncate_response', byteCount: 10_000 } },
] as const)('a reference image download that returns $name', ({ fault }) => {
  let session;

  test.beforeEach(async ({ stack, proxy, project, createSyncedSession }) => {
    proxy.addRule({ pathPrefix: '/reference-images', fault });
    session = await createSyncedSession(await addMember(stack, project.id));
  });

  test('is marked as failed', async () => {
    expect(await readImageRow(session)).toMatchObject({ downloadState: 'failed', localUri: null });
  });

  test('leaves no file', () => {
    expect(listMediaFiles(session, 'reference-images')).toEqual([]);
  });

  test('is retried by the next sync', async ({ proxy }) => {
    proxy.clearRules();

    await syncUntilIdle(session);

    const { downloadState, localUri, sha256 } = await readImageRow(session);
    expect(downloadState).toBe('done');
    expect(await session.device.fileStore.getFileInfo(localUri)).toMatchObject({ sha256 });
  });
});
