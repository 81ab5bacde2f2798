import { pick } from 'es-toolkit';
import { expect } from 'vitest';

import { ResponseError } from '@/lib/api/errors';
import { getChecklist } from '@/lib/checklists/getChecklist';
import type { Progress } from '@/lib/checklists/progress';
import { listPendingChanges } from '@/lib/outbox/listPendingChanges';
import { listPhotos } from '@/lib/photos/photoRows';
import { getSyncCounts } from '@/lib/sync/syncStatus';
import { getAnswer, listOutboxItems } from '@/tests/support/session/sessionActions';

import { readDisplayedChange } from '../actions/answerActions';
import { listCards, readOutboxChanges } from '../changes';
import { includesChange } from '../EditLog';
import { ProcessKilledError, type SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

/** `requiredValue` is the value of the template's only required, and only Yes/No, question. */
export function getExpectedProgress(requiredValue: string | null | undefined): Progress {
  return {
    requiredCount: 1,
    answeredCount: requiredValue ? 1 : 0,
    noCount: requiredValue === 'no' ? 1 : 0,
  };
}

/** The Sync screen lists each pending item's checklist, and has a card for each rejected item. */
export async function assertOutboxIsListed({ session }: SimulatedDevice): Promise<void> {
  const cardItems = (await listCards(session)).flatMap((card) => card.items);
  const pendingChanges = await listPendingChanges(session.database);
  const pendingChecklistIds = pendingChanges.map(({ checklistId }) => checklistId);

  for (const { id, kind, state, payload } of await listOutboxItems(session)) {
    if (state === 'pending') {
      expect(pendingChecklistIds, 'pending checklist ids').toContain(payload.checklistId);
      continue;
    }
    const localValue = kind === 'answer_upsert' ? pick(payload, ['content', 'capturedAt']) : {};
    const cardItem = cardItems.find(({ itemId }) => itemId === id);
    expect(cardItem, 'card of a rejected item').toMatchObject({ kind, ...localValue });
  }
  const { attentionCount } = await getSyncCounts(session.database);
  expect(attentionCount, 'attentionCount').toBe(cardItems.length);
}

export async function assertEachChangeCountsOnce({ session }: SimulatedDevice): Promise<void> {
  const changes = await session.database.query('SELECT DISTINCT changeKey FROM outbox');
  const { unsyncedCount } = await getSyncCounts(session.database);
  expect(unsyncedCount, 'unsyncedCount').toBe(changes.length);
}

/** Until a checklist is recorded, it shows the user's unsynced answers and photos. */
export async function assertUnsyncedEditsAreDisplayed(
  system: SimulatedSystem,
  device: SimulatedDevice,
) {
  const { database } = device.session;
  const outboxChanges = [...(await readOutboxChanges(device.session)).values()];

  for (const { change } of system.log.listCurrentEdits(device)) {
    if (change.kind === 'submit' || !includesChange(outboxChanges, change)) continue;
    const checklist = await getChecklist(database, change.checklistId);
    if (checklist?.recordedAtServer) continue;

    if (change.kind === 'answer_upsert') {
      expect(await readDisplayedChange(device, change), 'displayed answer').toEqual(change);
      continue;
    }
    const photos = await listPhotos(database, change.checklistId);
    const photo = photos.find(({ id }) => id === change.photoId);
    if (change.kind === 'photo_meta') expect(photo, 'added photo').toBeDefined();
    else if (photo) expect(photo.rejectReason, 'rejectReason of a deleted photo').not.toBeNull();
  }
}

export async function assertProgressMatchesAnswers(
  system: SimulatedSystem,
  { session }: SimulatedDevice,
) {
  for (const checklistId of system.project.checklistIds) {
    const checklist = await getChecklist(session.database, checklistId);
    if (!checklist) continue;
    const answer = await getAnswer(session, 'doors', checklistId);
    expect(checklist, 'stored counts').toMatchObject(getExpectedProgress(answer?.value));
  }
}

/** The sync engine catches every error, so an exception in lib/ shows only in its reports. */
export function assertOnlyInjectedErrors({ host }: SimulatedDevice): void {
  const injectedErrorNames = [ResponseError.name, ProcessKilledError.name];
  const unexpectedReports = host.errorReports.filter(
    ({ attributes }) => !injectedErrorNames.includes(attributes.errorName!),
  );
  expect(unexpectedReports, 'error reports').toEqual([]);
}
