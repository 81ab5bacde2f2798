import { fetchProjectResults, type Stack } from '../stack';
import { CONTRACTOR, NEWCOMER, TEAMMATE } from './logins';
import { ALDER_STREET, DEMO_PROJECTS } from './projects';
import { createAccountWithoutProject, seedProject } from './seedProject';
import { seedTemplate } from './seedTemplate';
import { seedWork } from './seedWork';
import { scheduleWork } from './workSchedule';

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

  for (const author of [TEAMMATE, CONTRACTOR]) {
    const entries = scheduleWork(author).filter(
      (entry) => !answeredChecklistIds.has(entry.checklistId),
    );
    if (entries.length > 0) await seedWork(stack, author.email, entries);
  }
}
