import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import type { Stack } from '@/dev/stack';
import type { Account } from '@/lib/api/types';

import { createDefaultTemplate } from './templates';

const MEMBER_ROUTE = '/integration/projects/{project_id}/members/{email}';

interface ProjectOptions {
  /** Defaults to a new template from createDefaultTemplate. */
  templateId?: string;
  checklistCount?: number;
  memberCount?: number;
}

export interface TestProject {
  id: string;
  templateId: string;
  checklistIds: string[];
  members: Account[];
}

/** Creates a project with unique ids. Each checklist has its own equipment: AHU-1, AHU-2, ... */
export async function createProject(
  stack: Stack,
  { templateId, checklistCount = 2, memberCount = 0 }: ProjectOptions = {},
): Promise<TestProject> {
  const id = randomUUID();
  const project: TestProject = {
    id,
    templateId: templateId ?? (await createDefaultTemplate(stack)),
    checklistIds: range(checklistCount).map((index) => `${id}-${index + 1}`),
    members: [],
  };
  const equipment = project.checklistIds.map((checklistId, index) => ({
    id: getEquipmentId(checklistId),
    tag: `AHU-${index + 1}`,
    name: `Air handler ${index + 1}`,
    equipmentType: 'Air handlers',
    location: 'Roof',
  }));

  const params = { path: { project_id: id } };
  await stack.integration.PUT('/integration/projects/{project_id}', {
    params,
    body: { name: 'Harbor Clinic', site: '12 Dock Street' },
  });
  await stack.integration.PUT('/integration/projects/{project_id}/equipment', {
    params,
    body: { items: equipment },
  });
  await putChecklists(stack, project);
  project.members = await Promise.all(range(memberCount).map(() => addMember(stack, id)));
  return project;
}

/** Creates the project's checklists, and restores those that were deleted. */
export async function putChecklists(stack: Stack, project: TestProject): Promise<void> {
  const { templateId, checklistIds } = project;
  await stack.integration.PUT('/integration/projects/{project_id}/checklists', {
    params: { path: { project_id: project.id } },
    body: {
      items: checklistIds.map((id) => ({ id, equipmentId: getEquipmentId(id), templateId })),
    },
  });
}

/** Shares a project with `user`, who defaults to a new account. */
export async function addMember(
  stack: Stack,
  projectId: string,
  user: Omit<Account, 'id'> = generateUser(),
): Promise<Account> {
  const { data } = await stack.integration.PUT(MEMBER_ROUTE, {
    params: { path: { project_id: projectId, email: user.email } },
    body: { displayName: user.displayName },
  });
  return data!;
}

export async function removeMember(stack: Stack, projectId: string, user: Account): Promise<void> {
  await stack.integration.DELETE(MEMBER_ROUTE, {
    params: { path: { project_id: projectId, email: user.email } },
  });
}

export async function deleteChecklist(stack: Stack, checklistId: string): Promise<void> {
  await stack.integration.DELETE('/integration/checklists/{checklist_id}', {
    params: { path: { checklist_id: checklistId } },
  });
}

export async function reopenChecklist(stack: Stack, checklistId: string): Promise<void> {
  await stack.integration.POST('/integration/checklists/{checklist_id}/reopen', {
    params: { path: { checklist_id: checklistId } },
  });
}

function getEquipmentId(checklistId: string): string {
  return `${checklistId}-equipment`;
}

function generateUser(): Omit<Account, 'id'> {
  const suffix = randomUUID().slice(-12);
  return { email: `user-${suffix}@example.com`, displayName: `User ${suffix}` };
}
