import { isEqual, uniqWith } from 'es-toolkit';
import { expect } from 'vitest';

import { fetchHistory } from '@/tests/support/stack/serverState';

import { listStoredChanges, readOutboxChanges } from '../changes';
import { type Change, type ConfirmedEdit, includesChange } from '../EditLog';
import type { SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

export async function refreshHistories(
  { stack, histories }: SimulatedSystem,
  checklistIds: string[],
) {
  for (const checklistId of new Set(checklistIds)) {
    histories.set(checklistId, await fetchHistory(stack, checklistId));
  }
}

/** Each confirmed edit is pending, rejected or stored, unless its author replaced or dismissed it. */
export async function assertNoEditIsLost(
  system: SimulatedSystem,
  device: SimulatedDevice,
): Promise<void> {
  const outboxChanges = await readOutboxChanges(device.session);

  function listLostChanges(): Change[] {
    const storedChanges = [...system.histories.values()].flatMap(listStoredChanges);
    const keptChanges = [...outboxChanges.values(), ...storedChanges];
    return system.log
      .listCurrentEdits(device)
      .filter((edit) => !includesChange(keptChanges, edit.change))
      .filter((edit) => !isLocalCancellation(edit, keptChanges))
      .map((edit) => edit.change);
  }

  // A history only grows, so it is fetched again only if the cached one lacks a change.
  const checklistIds = listLostChanges().map(({ checklistId }) => checklistId);
  await refreshHistories(system, checklistIds);
  expect(listLostChanges(), 'lost changes').toEqual([]);
}

/** Changes are compared whole, so this also fails for a changed author or capture time. */
export function assertServerHoldsOnlyConfirmedEdits({ log, histories }: SimulatedSystem): void {
  const storedChanges = [...histories.values()].flatMap(listStoredChanges);
  const allowedChanges = log.edits
    .filter((edit) => edit.state !== 'dismissed')
    .map((edit) => edit.change);

  const unexpectedChanges = storedChanges.filter((item) => !includesChange(allowedChanges, item));
  expect(unexpectedChanges, 'stored changes that were dismissed or never made').toEqual([]);
  expect(storedChanges, 'stored changes without duplicates').toEqual(
    uniqWith(storedChanges, isEqual),
  );
}

/** Clearing an answer or deleting a photo needs no item if its target never reaches the server. */
function isLocalCancellation(edit: ConfirmedEdit, keptChanges: Change[]): boolean {
  const targets = edit.previousChanges.filter((change) => !isRemoval(change));
  return isRemoval(edit.change) && !targets.some((target) => includesChange(keptChanges, target));
}

function isRemoval(change: Change): boolean {
  return change.kind === 'answer_upsert' ? change.content === null : change.kind === 'photo_delete';
}
