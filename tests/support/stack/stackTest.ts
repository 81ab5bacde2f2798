import { test as baseTest } from 'vitest';

import { startTemporaryStack } from '@/dev/stack';
import { createDatabaseClient } from '@/dev/stack/postgres';
import type { Account } from '@/lib/api/types';

import { addMember, createProject } from './projects';
import { createStackDevice, type StackDevice, type StackDeviceOptions } from './stackDevice';
import { syncUntilIdle } from '../session/sessionActions';

/**
 * Vitest's `test` with fixtures. With `--no-isolate`, the files that one worker runs share its
 * stack. Every test has its own project, users and devices.
 */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructured first parameter.
  .extend('stack', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const stack = await startTemporaryStack();
    onCleanup(stack.stop);
    return stack;
  })
  .extend('proxy', ({ stack }, { onCleanup }) => {
    stack.proxy.clearRequests();
    onCleanup(stack.proxy.clearRules);
    return stack.proxy;
  })
  .extend('serverDatabase', async ({ stack }, { onCleanup }) => {
    const client = createDatabaseClient(stack.settings.DATABASE_URL!);
    await client.connect();
    onCleanup(() => client.end());
    return client;
  })
  .extend('project', ({ stack }) => createProject(stack))
  .extend('checklistId', ({ project }) => project.checklistIds[0]!)
  .extend('otherChecklistId', ({ project }) => project.checklistIds[1]!)
  .extend('createDevice', ({ stack }, { onCleanup }) => {
    const devices: StackDevice[] = [];
    onCleanup(async () => {
      for (const device of devices) await device.dispose();
    });
    return (options?: StackDeviceOptions) => {
      const device = createStackDevice(stack, options);
      devices.push(device);
      return device;
    };
  })
  .extend('createSyncedSession', ({ createDevice }) => {
    return async (user: Account, options?: StackDeviceOptions) => {
      const session = await createDevice(options).signIn(user.email);
      await syncUntilIdle(session);
      return session;
    };
  })
  .extend('session', async ({ stack, project, createSyncedSession }) =>
    createSyncedSession(await addMember(stack, project.id)),
  )
  .extend('teammate', async ({ stack, project, createSyncedSession }) =>
    createSyncedSession(await addMember(stack, project.id)),
  );
