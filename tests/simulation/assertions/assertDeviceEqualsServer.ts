import { join } from 'node:path';

import { keyBy, omit, pick, sortBy } from 'es-toolkit';
import { expect } from 'vitest';

import type { ProjectResults } from '@/dev/stack';
import { getAnswers } from '@/lib/answers/answerRows';
import type { ChecklistRecord } from '@/lib/api/types';
import { getChecklist } from '@/lib/checklists/getChecklist';
import { listPhotos, selectPhotos } from '@/lib/photos/photoRows';
import { listFiles } from '@/tests/support/device/nodeFileStore';
import { readSyncStatus } from '@/tests/support/session/sessionActions';

import { getExpectedProgress } from './displayAssertions';
import type { SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

const REMOVED_CHECKLIST_CONTENT = { checklist: null, answers: {}, photos: [] };

export async function assertDeviceEqualsServer(
  { memberIds }: SimulatedSystem,
  device: SimulatedDevice,
  results: ProjectResults,
): Promise<void> {
  const { database, user } = device.session;
  expect(await readSyncStatus(device.session), 'sync status').toEqual({ kind: 'synced' });

  for (const record of results.checklists) {
    const content = {
      checklist: await getChecklist(database, record.id),
      answers: await getAnswers(database, record.id),
      photos: sortBy(await listPhotos(database, record.id), ['id']),
    };
    const isAccessible = memberIds.has(user.id) && !record.deleted;
    expect(content, 'checklist content on the device').toEqual(
      isAccessible ? getExpectedContent(record, results) : REMOVED_CHECKLIST_CONTENT,
    );
  }
  await assertFilesMatchPhotos(device);
}

function getExpectedContent(record: ChecklistRecord, results: ProjectResults) {
  const answers = results.answers
    .filter(({ checklistId }) => checklistId === record.id)
    .map((answer) => ({
      ...omit(answer, ['id', 'checklistId', 'receivedAt']),
      syncState: 'synced',
      rejectReason: null,
      rejectedFields: [],
      serverContent: null,
    }));
  const answersByQuestionId = keyBy(answers, ({ questionId }) => questionId);
  const photos = results.photos.filter(
    (photo) => photo.checklistId === record.id && !photo.deleted,
  );

  return {
    checklist: expect.objectContaining({
      ...pick(record, ['status', 'submittedBy', 'submittedAtLocal', 'recordedAtServer']),
      ...getExpectedProgress(answersByQuestionId.doors?.value),
      lock: record.status === 'open' ? null : record.status,
    }),
    answers: answersByQuestionId,
    photos: sortBy(photos, ['id']).map((photo) =>
      expect.objectContaining({ ...omit(photo, ['deleted']), uploadState: 'uploaded' }),
    ),
  };
}

async function assertFilesMatchPhotos({ session, host }: SimulatedDevice): Promise<void> {
  const photos = await selectPhotos(session.database, 'localUri IS NOT NULL', []);
  const expectedPaths = photos.map(({ localUri }) => join(host.documentDirectory, localUri!));
  expect(listFiles(host.documentDirectory).sort(), 'photo files').toEqual(expectedPaths.sort());
}
