import { createApiClient, type SignInResult, type Stack } from '@/dev/stack';
import { buildQuestion } from '@/tests/support/fakeServer/records';
import {
  addMember,
  createProject,
  removeMember,
  type TestProject,
} from '@/tests/support/stack/projects';
import { createTemplate } from '@/tests/support/stack/templates';

import { createSimulatedDevice, type SimulatedDevice } from './SimulatedDevice';
import type { ChecklistHistory } from '../changes';
import { createEditLog, type EditLog } from '../EditLog';
import type { EventCounter } from '../eventCounts';

/** With only two questions, conflicts and submits are frequent. */
export const QUESTIONS = [
  buildQuestion('doors'),
  buildQuestion('amps', { type: 'text', required: false }),
];

/** What all runs share. No run changes it. */
export interface SharedFixture {
  stack: Stack;
  templateId: string;
  signInResults: SignInResult[];
}

/** The state of one run: a new project, two users and three new devices. */
export interface SimulatedSystem extends AsyncDisposable {
  stack: Stack;
  project: TestProject;
  memberIds: Set<string>;
  deletedChecklistIds: Set<string>;
  devices: SimulatedDevice[];
  log: EditLog;
  /** The server's histories as last fetched, by checklist id. */
  histories: Map<string, ChecklistHistory>;
  events: EventCounter;
}

export async function createSharedFixture(stack: Stack): Promise<SharedFixture> {
  const templateId = await createTemplate(stack, QUESTIONS);
  const project = await createProject(stack, { templateId, memberCount: 2 });
  const signInResults = await Promise.all(project.members.map(({ email }) => stack.signIn(email)));
  for (const user of project.members) await removeMember(stack, project.id, user);
  return { stack, templateId, signInResults };
}

export async function createSimulatedSystem(
  fixture: SharedFixture,
  events: EventCounter,
): Promise<SimulatedSystem> {
  const { stack, templateId, signInResults } = fixture;
  const project = await createProject(stack, { templateId });
  const users = signInResults.map(({ user }) => user);
  for (const user of users) await addMember(stack, project.id, user);

  const [firstSignIn, secondSignIn] = await Promise.all(
    signInResults.map((signInResult) => renewTokens(stack, signInResult)),
  );
  const devices = [firstSignIn!, secondSignIn!, firstSignIn!].map((signInResult) =>
    createSimulatedDevice(stack.apiUrl, signInResult, events),
  );

  return {
    stack,
    project,
    memberIds: new Set(users.map(({ id }) => id)),
    deletedChecklistIds: new Set(),
    devices,
    log: createEditLog(),
    histories: new Map(),
    events,
    async [Symbol.asyncDispose]() {
      for (const device of devices) {
        await device.closeApp();
        device.host.deleteAllFiles();
      }
      // The next run's devices must not pull this project.
      for (const user of users) await removeMember(stack, project.id, user);
    },
  };
}

/** A new access token for each run cannot expire in real time. */
async function renewTokens(stack: Stack, signInResult: SignInResult): Promise<SignInResult> {
  const client = createApiClient(stack.apiUrl, signInResult.refreshToken);
  const { data: tokens } = await client.POST('/auth/refresh');
  return { ...signInResult, ...tokens };
}
