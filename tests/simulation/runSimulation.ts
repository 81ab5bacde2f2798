import { expect } from 'vitest';

import { fetchProjectResults } from '@/dev/stack';
import { queryOne } from '@/lib/database/Database';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';

import { dismissCard } from './actions/cardActions';
import { runSync, signInIfExpired } from './actions/deviceActions';
import { runStep } from './actions/runStep';
import { assertDeviceEqualsServer } from './assertions/assertDeviceEqualsServer';
import {
  assertEachChangeCountsOnce,
  assertOnlyInjectedErrors,
  assertOutboxIsListed,
  assertProgressMatchesAnswers,
  assertUnsyncedEditsAreDisplayed,
} from './assertions/displayAssertions';
import {
  assertNoEditIsLost,
  assertServerHoldsOnlyConfirmedEdits,
  refreshHistories,
} from './assertions/editAssertions';
import {
  assertAnswersMatchHistory,
  assertSubmitsHoldSignedAnswers,
} from './assertions/serverAssertions';
import { listCards } from './changes';
import type { Step } from './steps';
import type { SimulatedDevice } from './system/SimulatedDevice';
import type { SimulatedSystem } from './system/SimulatedSystem';

// Device times are years before or after the server's, so the real time decides no conflict.
const START_TIME_MS = Date.parse('2020-03-02T09:00:00.000Z');
const STEP_DURATION_MS = 1000;
const MAX_RECOVERY_TIMER_COUNT = 20;

/** Runs `steps`, then stops the faults and dismisses every rejection. Throws on a violation. */
export async function runSimulation(
  system: SimulatedSystem,
  steps: (Step | null)[],
): Promise<void> {
  const { devices } = system;
  for (const device of devices) {
    await device.signIn();
    await device.network.completeAllRequests();
  }

  for (const [index, step] of steps.entries()) {
    if (!step) continue;
    const device = devices[step.deviceIndex]!;
    // Each step has its own time, so no two edits are equal.
    const timeMs = START_TIME_MS + index * STEP_DURATION_MS + device.clockOffsetMs;
    device.host.setTime(new Date(timeMs).toISOString());
    const writeCount = await countRowWrites(device);
    await runStep(system, device, step);
    if ((await countRowWrites(device)) !== writeCount) await assertInvariants(system, device);
  }

  for (const device of devices) {
    await recoverFromFaults(system, device);
    await assertInvariants(system, device);
    const pendingItems = await selectOutboxItems(device.session.database, "state = 'pending'");
    expect(pendingItems, 'pending items after the faults stopped').toEqual([]);
  }
  for (const device of devices) await dismissAllAndSync(system, device);
  await assertFinalState(system);
}

async function countRowWrites({ session }: SimulatedDevice): Promise<number> {
  const sql = 'SELECT total_changes() AS count';
  return (await queryOne<{ count: number }>(session.database, sql)).count;
}

/** The user only reconnects and signs in. Without Sync Now, a missing retry leaves items pending. */
async function recoverFromFaults(system: SimulatedSystem, device: SimulatedDevice): Promise<void> {
  const { host, clock, network } = device;
  await device.runAction(() => host.setOnline(true));
  await network.completeAllRequests();
  for (let count = 0; clock.countTimers() > 0; count++) {
    expect(count, 'retry count without faults').toBeLessThan(MAX_RECOVERY_TIMER_COUNT);
    await device.runAction(() => clock.next());
    await signInIfExpired(system, device);
    await network.completeAllRequests();
  }
}

async function dismissAllAndSync(system: SimulatedSystem, device: SimulatedDevice): Promise<void> {
  for (const card of await listCards(device.session)) {
    await device.runAction(() => dismissCard(system, device, card));
  }
  await runSync(device);
  // A device that was idle learns only from this sync that its session has expired.
  await recoverFromFaults(system, device);
}

async function assertInvariants(system: SimulatedSystem, device: SimulatedDevice): Promise<void> {
  assertOnlyInjectedErrors(device);
  await assertNoEditIsLost(system, device);
  await assertOutboxIsListed(device);
  await assertEachChangeCountsOnce(device);
  await assertUnsyncedEditsAreDisplayed(system, device);
  await assertProgressMatchesAnswers(system, device);
}

async function assertFinalState(system: SimulatedSystem): Promise<void> {
  const results = await fetchProjectResults(system.stack.integration, system.project.id);
  await refreshHistories(system, system.project.checklistIds);
  assertServerHoldsOnlyConfirmedEdits(system);
  for (const history of system.histories.values()) {
    assertSubmitsHoldSignedAnswers(history);
    assertAnswersMatchHistory(history, results);
    for (const { kind } of history.events) system.events.increment(`checklist:${kind}`);
  }
  for (const device of system.devices) {
    await assertInvariants(system, device);
    await assertDeviceEqualsServer(system, device, results);
  }
}
