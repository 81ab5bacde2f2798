import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';

import { type Stack, startTemporaryStack } from '@/dev/stack';

import { createEventCounter, EXPECTED_EVENTS } from './eventCounts';
import { runSimulation } from './runSimulation';
import { SCENARIOS } from './scenarios';
import { stepsArbitrary } from './steps';
import { installDeviceTimers } from './system/deviceTimers';
import {
  createSharedFixture,
  createSimulatedSystem,
  type SharedFixture,
} from './system/SimulatedSystem';

const DEFAULT_RUN_COUNT = 40;

// Runs have consecutive seeds. SIMULATION_SEED=17 SIMULATION_RUN_COUNT=1 repeats seed 17 exactly.
const { SIMULATION_SEED: firstSeed, SIMULATION_RUN_COUNT: runCount } = z
  .object({
    SIMULATION_SEED: z.coerce.number().int().default(1),
    SIMULATION_RUN_COUNT: z.coerce.number().int().positive().default(DEFAULT_RUN_COUNT),
  })
  .parse(process.env);

const events = createEventCounter();
let stack: Stack | undefined;
let fixture: SharedFixture;

beforeAll(async () => {
  installDeviceTimers();
  stack = await startTemporaryStack();
  fixture = await createSharedFixture(stack);
});

afterAll(async () => {
  console.table(Object.fromEntries(Object.entries(events.counts).sort()));
  await stack?.stop();
});

test.for(range(firstSeed, firstSeed + runCount))(
  'three devices lose no edit and converge with seed %i',
  async (seed) => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      await using system = await createSimulatedSystem(fixture, events);
      await runSimulation(system, steps);
    });

    await fc.assert(property, { seed, numRuns: 1 });
  },
);

test.for(Object.entries(SCENARIOS))('no edit is lost when %s', async ([, steps]) => {
  await using system = await createSimulatedSystem(fixture, events);

  await runSimulation(system, steps);
});

if (runCount >= DEFAULT_RUN_COUNT) {
  test('the runs include every action, fault and outcome', () => {
    expect(EXPECTED_EVENTS.filter((name) => !events.counts[name])).toEqual([]);
  });
}
