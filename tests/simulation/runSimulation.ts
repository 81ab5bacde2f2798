import { expect } from 'vitest';

import { fetchProjectResults } from '@/dev/stack';
import { queryOne } from '@/lib/database/Database';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';

import { dismissCard } from './actions/cardActions';
import { runSync, signInIfExpired } from './actions/deviceActions';
import { runStep } from './actions/runStep';
import { assertDeviceEqualsServer } from './assertions/assertDeviceEqualsServer';
import {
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
import type { SimulatedDevice } from './world/SimulatedDevice';
import type { World } from './world/World';

// Device times are years before or after the server's, so the real time decides no conflict.
const START_TIME_MS = Date.parse('2020-03-02T09:00:00.000Z');
const STEP_DURATION_MS = 1000;
const MAX_RECOVERY_TIMER_COUNT = 20;

/** Runs `steps`, then stops the faults and dismisses every rejection. Throws on a violation. */
export async function runSimulation(world: World, steps: (Step | null)[]): Promise<void> {
  const { devices } = world;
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
    await runStep(world, device, step);
    if ((await countRowWrites(device)) !== writeCount) await assertInvariants(world, device);
  }

  for (const device of devices) {
    await recoverFromFaults(world, device);
    await assertInvariants(world, device);
    const pendingItems = await selectOutboxItems(device.session.database, "state = 'pending'");
    expect(pendingItems, 'pending items after the faults stopped').toEqual([]);
  }
  for (const device of devices) await dismissAllAndSync(world, device);
  await assertFinalState(world);
}

async function countRowWrites({ session }: SimulatedDevice): Promise<number> {
  const sql = 'SELECT total_changes() AS count';
  return (await queryOne<{ count: number }>(session.database, sql)).count;
}

/** The user only reconnects and signs in. Without Sync Now, a missing retry leaves items pending. */
async function recoverFromFaults(world: World, device: SimulatedDevice): Promise<void> {
  const { host, clock, network } = device;
  await device.runAction(() => host.setOnline(true));
  await network.completeAllRequests();
  for (let count = 0; clock.countTimers() > 0; count++) {
    expect(count, 'retry count without faults').toBeLessThan(MAX_RECOVERY_TIMER_COUNT);
    await device.runAction(() => clock.next());
    await signInIfExpired(world, device);
    await network.completeAllRequests();
  }
}

async function dismissAllAndSync(world: World, device: SimulatedDevice): Promise<void> {
  for (const card of await listCards(device.session)) {
    await device.runAction(() => dismissCard(world, device, card));
  }
  await runSync(device);
  // A device that was idle learns only from this sync that its session has expired.
  await recoverFromFaults(world, device);
}

async function assertInvariants(world: World, device: SimulatedDevice): Promise<void> {
  assertOnlyInjectedErrors(device);
  await assertNoEditIsLost(world, device);
  await assertOutboxIsListed(device);
  await assertUnsyncedEditsAreDisplayed(world, device);
  await assertProgressMatchesAnswers(world, device);
}

async function assertFinalState(world: World): Promise<void> {
  const results = await fetchProjectResults(world.stack.integration, world.project.id);
  await refreshHistories(world, world.project.checklistIds);
  assertServerHoldsOnlyConfirmedEdits(world);
  for (const history of world.histories.values()) {
    assertSubmitsHoldSignedAnswers(history);
    assertAnswersMatchHistory(history, results);
    for (const { kind } of history.events) world.events.increment(`checklist:${kind}`);
  }
  for (const device of world.devices) {
    await assertInvariants(world, device);
    await assertDeviceEqualsServer(world, device, results);
  }
}
