import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startTemporaryStack } from '@/dev/stack';
import { LOCAL_POSTGRES_URL, LOCAL_REDIS_URL } from '@/dev/stack/addresses';
import { generateSecret } from '@/dev/stack/startStack';

import {
  completeAndSubmit,
  getAnswer,
  readSyncStatus,
  saveValue,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { attachJpeg } from '../support/stack/photos';
import { startLiveUpdates, waitFor } from '../support/stack/polling';
import { createProject } from '../support/stack/projects';
import { fetchHistory, fetchPhotoHash } from '../support/stack/serverState';
import { createStackDevice } from '../support/stack/stackDevice';
import { startTcpRelay } from '../support/stack/tcpRelay';
import { buildQuestions, createTemplate } from '../support/stack/templates';

// These tests break the server, so they share a stack of their own, behind relays.
let stack;
let postgresRelay;
let redisRelay;

beforeAll(async () => {
  postgresRelay = await startTcpRelay(process.env.TEST_DATABASE_URL ?? LOCAL_POSTGRES_URL, 5432);
  redisRelay = await startTcpRelay(process.env.TEST_REDIS_URL ?? LOCAL_REDIS_URL, 6379);
  vi.stubEnv('TEST_DATABASE_URL', postgresRelay.url);
  vi.stubEnv('TEST_REDIS_URL', redisRelay.url);
  // Without TLS, the relay can recognize statements.
  stack = await startTemporaryStack({ PGSSLMODE: 'disable' }).finally(vi.unstubAllEnvs);
});

afterEach(allowAllConnections);

afterAll(async () => {
  await stack?.stop();
  await postgresRelay.stop();
  await redisRelay.stop();
});

function allowAllConnections() {
  postgresRelay.allowConnections();
  redisRelay.allowConnections();
}

/** The newest child of the gunicorn master is its only worker. The master replaces it. */
function killApiWorker() {
  const processId = execFileSync('pgrep', ['-n', '-P', String(stack.getApiProcessId())]);
  process.kill(Number.parseInt(processId.toString()), 'SIGKILL');
}

async function createSyncedSession(user, options = {}) {
  const device = createStackDevice(stack, options);
  onTestFinished(device.dispose);
  const session = await device.signIn(user.email);
  await syncUntilIdle(session);
  return session;
}

/** Returns a session that has not yet sent a photo, 20 answers and their submit. */
async function createSessionWithBacklog() {
  const templateId = await createTemplate(stack, buildQuestions(20));
  const project = await createProject(stack, { templateId, memberCount: 1 });
  const [checklistId] = project.checklistIds;
  const session = await createSyncedSession(project.members[0]);
  const photo = await attachJpeg(session, 'question-0', checklistId);
  await completeAndSubmit(session, checklistId);
  return { session, checklistId, photo };
}

async function expectStoredOnce({ session, checklistId, photo }) {
  const { revisions, events, photos } = await fetchHistory(stack, checklistId);
  expect(revisions).toHaveLength(20);
  expect(events).toMatchObject([{ kind: 'submitted' }]);
  expect(photos).toMatchObject([{ id: photo.id }]);
  expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
}

describe.for([
  { name: 'a killed gunicorn worker', causeOutage: killApiWorker },
  {
    name: 'a dropped connection to PostgreSQL',
    causeOutage: () => postgresRelay.blockConnections(),
  },
])('$name loses and duplicates nothing', ({ causeOutage }) => {
  async function syncThroughOutage(scheduleOutage) {
    const backlog = await createSessionWithBacklog();
    stack.proxy.clearRequests();
    scheduleOutage();
    await syncUntilIdle(backlog.session);
    expect(stack.proxy.getRequests().some(({ status }) => status !== 200)).toBe(true);
    allowAllConnections();
    // A replacement worker can take longer to start than a device's request timeout.
    await waitFor(() => stack.integration.GET('/health'));
    await syncUntilIdle(backlog.session);
    return backlog;
  }

  test('before the answers are committed', async () => {
    const backlog = await syncThroughOutage(() =>
      postgresRelay.onNextMessage('INSERT INTO answers', causeOutage),
    );

    await expectStoredOnce(backlog);
  });

  test.for(['answers', 'photo_uploads', 'checklist_events'])(
    'during the commit of an insert into %s',
    async (table) => {
      const backlog = await syncThroughOutage(() =>
        postgresRelay.onNextMessage(`INSERT INTO ${table}`, () =>
          postgresRelay.onNextMessage('COMMIT', causeOutage),
        ),
      );

      await expectStoredOnce(backlog);
    },
  );
});

describe('a dropped connection to Redis', () => {
  test('does not fail the sync that it interrupts', async () => {
    const backlog = await createSessionWithBacklog();
    postgresRelay.onNextMessage('INSERT INTO answers', redisRelay.blockConnections);

    await syncUntilIdle(backlog.session);

    await expectStoredOnce(backlog);
    await waitFor(() => expect(stack.getServerOutput()).toContain('Redis is unavailable'));
  });

  test('stops live updates only until it is restored', async () => {
    const {
      members,
      checklistIds: [checklistId],
    } = await createProject(stack, { memberCount: 2 });
    const session = await createSyncedSession(members[0], { hasLiveUpdates: true });
    const teammate = await createSyncedSession(members[1]);
    await startLiveUpdates(stack.proxy, session);

    redisRelay.blockConnections();
    redisRelay.allowConnections();

    // Events are not replayed, so the teammate writes until the server has subscribed again.
    await waitFor(async () => {
      await saveValue(teammate, 'amps', randomUUID(), checklistId);
      await syncUntilIdle(teammate);
      expect(await getAnswer(session, 'amps', checklistId)).toBeDefined();
    });
  });
});

test('after JWT_SECRET_KEY is rotated, every item stays pending until the user signs in', async () => {
  const backlog = await createSessionWithBacklog();
  const { session } = backlog;

  await stack.restartServer({ JWT_SECRET_KEY: generateSecret() });
  await syncUntilIdle(session);

  expect(session.sync.getState().failure).toBe('session_expired');
  expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 22 });
  await syncUntilIdle(await session.device.signIn(session.user.email));
  await expectStoredOnce(backlog);
});
