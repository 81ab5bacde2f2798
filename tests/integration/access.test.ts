import { describe, expect } from 'vitest';

import { getChecklist } from '@/lib/checklists/getChecklist';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { dismissItems, retryItems } from '@/lib/outbox/resolveRejections';
import { listPhotos } from '@/lib/photos/photoRows';
import { listNotices } from '@/lib/projects/notices';

import {
  getAnswer,
  readSyncStatus,
  saveValue,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { attachJpeg, listMediaFiles, readPhotoHash } from '../support/stack/photos';
import { addMember, deleteChecklist, putChecklists, removeMember } from '../support/stack/projects';
import { fetchHistory } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import { selectRejectedItems } from '../support/stack/syncActions';

describe.for([
  {
    name: 'an unshared project',
    removeAccess: (stack, project, user) => removeMember(stack, project.id, user),
    restoreAccess: (stack, project, user) => addMember(stack, project.id, user),
    rejectionCode: 'access_removed',
    noticeKind: 'project_removed',
  },
  {
    name: 'a deleted checklist',
    removeAccess: (stack, project) => deleteChecklist(stack, project.checklistIds[0]),
    restoreAccess: (stack, project) => putChecklists(stack, project),
    rejectionCode: 'checklist_deleted',
    noticeKind: 'checklist_deleted',
  },
])('$name', ({ removeAccess, restoreAccess, rejectionCode, noticeKind }) => {
  test('is removed from the device with a notice', async ({
    stack,
    project,
    checklistId,
    session,
  }) => {
    await removeAccess(stack, project, session.user);

    await syncUntilIdle(session);

    expect(await getChecklist(session.database, checklistId)).toBeNull();
    expect(await listNotices(session.database)).toMatchObject([{ kind: noticeKind }]);
  });

  test('returns with its answers and photos when it is restored', async ({
    stack,
    project,
    checklistId,
    session,
  }) => {
    await saveValue(session, 'doors', 'no', checklistId);
    const photo = await attachJpeg(session, 'doors', checklistId);
    await syncUntilIdle(session);
    const expected = await getChecklist(session.database, checklistId);
    await removeAccess(stack, project, session.user);
    await syncUntilIdle(session);

    await restoreAccess(stack, project, session.user);
    await syncUntilIdle(session);

    expect(await getChecklist(session.database, checklistId)).toEqual(expected);
    expect(await getAnswer(session, 'doors', checklistId)).toMatchObject({ value: 'no' });
    expect(await listPhotos(session.database, checklistId)).toMatchObject([{ id: photo.id }]);
  });

  describe('with a pending answer and a queued photo', () => {
    let photo;

    test.beforeEach(async ({ stack, project, checklistId, session }) => {
      await saveValue(session, 'amps', '12.4 A', checklistId);
      photo = await attachJpeg(session, 'doors', checklistId);
      await removeAccess(stack, project, session.user);
      await syncUntilIdle(session);
    });

    test('keeps both readable as rejected changes', async ({ session }) => {
      expect(await listAttentionGroups(session.database)).toMatchObject([
        {
          rejection: { code: rejectionCode },
          items: [{ content: '12.4 A' }, { photo: { id: photo.id } }],
        },
      ]);
      expect(await readPhotoHash(session, photo.id)).toBe(photo.sha256);
    });

    test('is removed once both are dismissed', async ({ checklistId, session }) => {
      await dismissItems(session, await selectRejectedItems(session, checklistId));

      expect(await getChecklist(session.database, checklistId)).toBeNull();
      expect(await listNotices(session.database)).toMatchObject([{ kind: noticeKind }]);
      expect(listMediaFiles(session, 'photos')).toEqual([]);
    });

    test('accepts a retry of both after it is restored', async ({
      stack,
      project,
      checklistId,
      session,
    }) => {
      await restoreAccess(stack, project, session.user);

      await retryItems(session, await selectRejectedItems(session, checklistId));
      await syncUntilIdle(session);

      expect(await fetchHistory(stack, checklistId)).toMatchObject({
        revisions: [{ content: '12.4 A' }],
        photos: [{ id: photo.id }],
      });
      expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
    });
  });
});
