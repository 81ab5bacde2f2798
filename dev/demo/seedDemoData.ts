import { chunk } from 'es-toolkit';

import { createApiClient, fetchProjectResults, type Stack, type TestLogin } from '../stack';
import { CONTRACTOR, NEWCOMER, TEAMMATE } from './logins';
import { ALDER_STREET, DEMO_PROJECTS } from './projects';
import { createAccountWithoutProject, seedProject } from './seedProject';
import { seedTemplate } from './seedTemplate';
import { buildOutboxItems, scheduleWork } from './workItems';

const MAX_BATCH_ITEM_COUNT = 200;

async function seedWork(
  stack: Stack,
  author: TestLogin,
  skippedChecklistIds: Set<string>,
): Promise<void> {
  const entries = scheduleWork(author).filter(
    (entry) => !skippedChecklistIds.has(entry.checklistId),
  );
  if (entries.length === 0) return;

  const { accessToken, user } = await stack.signIn(author.email);
  const client = createApiClient(stack.apiUrl, accessToken);
  const allItems = entries.flatMap((entry) => buildOutboxItems(entry, user.id));
  for (const items of chunk(allItems, MAX_BATCH_ITEM_COUNT)) {
    const { data } = await client.POST('/outbox/batch', { body: { items } });
    const rejection = data?.results.find((result) => result.status !== 200);
    if (rejection) throw new Error(`The server rejected a demo item: ${JSON.stringify(rejection)}`);
  }
}

/**
 * Creates the demo projects, logins and answers through the server's HTTP APIs. It writes no answer
 * to a checklist that already has one, so repeating it keeps everything that was entered since.
 */
export async function seedDemoData(stack: Stack): Promise<void> {
  const { integration } = stack;
  const allEquipment = DEMO_PROJECTS.flatMap((project) => project.equipment);
  for (const template of new Set(allEquipment.flatMap((equipment) => equipment.templates))) {
    await seedTemplate(integration, template);
  }

  const answeredChecklistIds = new Set<string>();
  for (const project of DEMO_PROJECTS) {
    await seedProject(integration, project);
    const { answers } = await fetchProjectResults(integration, project.id);
    for (const answer of answers) answeredChecklistIds.add(answer.checklistId);
  }

  const isFirstRun = answeredChecklistIds.size === 0;
  if (isFirstRun) await createAccountWithoutProject(integration, ALDER_STREET.id, NEWCOMER);

  await seedWork(stack, TEAMMATE, answeredChecklistIds);
  await seedWork(stack, CONTRACTOR, answeredChecklistIds);
}
