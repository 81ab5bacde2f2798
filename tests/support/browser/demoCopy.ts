import { randomUUID } from 'node:crypto';

import {
  CONTRACTOR,
  DEMO_PROJECTS,
  type DemoProject,
  getChecklistId,
  RIVERSIDE,
  TEAMMATE,
} from '@/dev/demo';
import { seedProject } from '@/dev/demo/seedProject';
import { seedTemplate } from '@/dev/demo/seedTemplate';
import { seedWork } from '@/dev/demo/seedWork';
import { scheduleWork } from '@/dev/demo/workSchedule';
import { type Stack, type TestLogin } from '@/dev/stack';
import type { Account } from '@/lib/api/types';

import { lengthenLogin, lengthenProject, lengthenTemplate } from './longText';
import { removeMember } from '../stack/projects';

/**
 * The part of Riverside that most tests need. AHU-01 is recorded, AHU-02 is partly answered,
 * AHU-03 is complete, and VAV-3-5 to VAV-3-12 are unanswered.
 */
export const RIVERSIDE_SUBSET: DemoProject = {
  ...RIVERSIDE,
  equipment: RIVERSIDE.equipment.filter(({ tag }) => /^(AHU-|CH-|VAV-3-(\d|1[0-2])$)/.test(tag)),
};

export interface DemoCopy {
  contractor: Account;
  teammate: Account;
  /** The id of the copy of Riverside. */
  projectId: string;
  /** Returns the id of the first checklist of a Riverside unit. */
  getChecklistId(tag: string): string;
  removeMembers(): Promise<void>;
}

export async function seedDemoTemplates(stack: Stack, hasLongText: boolean): Promise<void> {
  const equipment = DEMO_PROJECTS.flatMap((project) => project.equipment);
  for (const template of new Set(equipment.flatMap(({ templates }) => templates))) {
    await seedTemplate(stack.integration, hasLongText ? lengthenTemplate(template) : template);
  }
}

/** Seeds `projects` and their answers under unique ids, so that a test can change them. */
export async function createDemoCopy(
  stack: Stack,
  projects: DemoProject[],
  hasLongText: boolean,
): Promise<DemoCopy> {
  const idPrefix = randomUUID().slice(0, 8);
  const getLogin = (login: TestLogin) => (hasLongText ? lengthenLogin(login) : login);
  const copies = projects.map((project) => ({
    ...project,
    id: idPrefix + project.id,
    members: project.members.map(getLogin),
  }));
  const checklistIds = new Set(copies.flatMap(listChecklistIds));
  const projectId = idPrefix + RIVERSIDE.id;

  function seedCopiedWork(author: TestLogin): Promise<Account> {
    const entries = scheduleWork(author)
      .map((entry) => ({ ...entry, checklistId: idPrefix + entry.checklistId }))
      .filter((entry) => checklistIds.has(entry.checklistId));
    return seedWork(stack, getLogin(author).email, entries);
  }

  for (const copy of copies) {
    await seedProject(stack.integration, copy);
    if (hasLongText) await lengthenProject(stack, copy);
  }
  const teammate = await seedCopiedWork(TEAMMATE);
  const contractor = await seedCopiedWork(CONTRACTOR);

  return {
    contractor,
    teammate,
    projectId,
    getChecklistId(tag) {
      const { templates } = RIVERSIDE.equipment.find((equipment) => equipment.tag === tag)!;
      return getChecklistId(projectId, tag, templates[0]!.id);
    },
    async removeMembers() {
      await removeMember(stack, projectId, teammate);
      for (const copy of copies) await removeMember(stack, copy.id, contractor);
    },
  };
}

function listChecklistIds({ id, equipment }: DemoProject): string[] {
  return equipment.flatMap(({ tag, templates }) =>
    templates.map((template) => getChecklistId(id, tag, template.id)),
  );
}
