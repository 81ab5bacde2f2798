import { test as baseTest, expect } from '@playwright/test';

import { DEMO_PROJECTS } from '@/dev/demo';
import { type FaultProxy, type Stack, startTemporaryStack } from '@/dev/stack';
import type { Account } from '@/lib/api/types';

import { AppDriver } from './AppDriver';
import { createDemoCopy, type DemoCopy, RIVERSIDE_SUBSET, seedDemoTemplates } from './demoCopy';
import { signIn } from './navigationActions';
import { syncUntilIdle } from '../session/sessionActions';
import { createStackDevice, type StackSession } from '../stack/stackDevice';

export interface WorkerOptions {
  hasLongText: boolean;
}

export interface TestOptions {
  /** Copies all of the demo data instead of RIVERSIDE_SUBSET. */
  hasAllProjects: boolean;
  /** Matches the console errors that a test's own faults cause. Any other error fails the test. */
  expectedErrorPattern: RegExp | null;
}

interface TestFixtures {
  faultProxy: FaultProxy;
  demo: DemoCopy;
  /** A new installation that has not been launched. */
  signedOutApp: AppDriver;
  /** The demo contractor's device, synced and on Projects. */
  app: AppDriver;
  /** Signs in on another device, which runs lib/ without a user interface. */
  createSyncedSession: (user: Account) => Promise<StackSession>;
  teammate: StackSession;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerOptions & { stack: Stack }>({
  hasLongText: [false, { option: true, scope: 'worker' }],
  hasAllProjects: [false, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  stack: [
    async ({ hasLongText }, provide) => {
      const stack = await startTemporaryStack();
      try {
        await seedDemoTemplates(stack, hasLongText);
        await provide(stack);
      } finally {
        await stack.stop();
      }
    },
    { scope: 'worker' },
  ],

  async context({ context, expectedErrorPattern }, provide) {
    const errors: string[] = [];
    context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
    context.on('console', (message) => {
      const isExpected = expectedErrorPattern?.test(message.text());
      if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    await provide(context);
    expect(errors, 'page errors and console errors').toEqual([]);
  },

  async faultProxy({ stack }, provide) {
    await provide(stack.proxy);
    stack.proxy.clearRules();
  },

  async demo({ stack, hasAllProjects, hasLongText }, provide) {
    const projects = hasAllProjects ? DEMO_PROJECTS : [RIVERSIDE_SUBSET];
    const demo = await createDemoCopy(stack, projects, hasLongText);
    await provide(demo);
    await demo.removeMembers();
  },

  async signedOutApp({ page, stack }, provide) {
    await provide(new AppDriver(page, stack));
  },

  async app({ demo, signedOutApp }, provide) {
    await signIn(signedOutApp, demo.contractor.email);
    await provide(signedOutApp);
  },

  async createSyncedSession({ stack }, provide) {
    await using cleanup = new AsyncDisposableStack();
    await provide(async ({ email }) => {
      const device = createStackDevice(stack, { apiUrl: stack.apiUrl });
      cleanup.defer(device.dispose);
      const session = await device.signIn(email);
      await syncUntilIdle(session);
      return session;
    });
  },

  async teammate({ demo, createSyncedSession }, provide) {
    await provide(await createSyncedSession(demo.teammate));
  },
});
