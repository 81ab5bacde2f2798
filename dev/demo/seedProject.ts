import type { ApiClient, TestLogin } from '../stack';
import { type DemoProject, getChecklistId, getEquipmentId } from './projects';

const MEMBER_ROUTE = '/integration/projects/{project_id}/members/{email}';

async function addMember(
  integration: ApiClient,
  projectId: string,
  login: TestLogin,
): Promise<void> {
  await integration.PUT(MEMBER_ROUTE, {
    params: { path: { project_id: projectId, email: login.email } },
    body: { displayName: login.displayName },
  });
}

/** Only an invitation creates an account, so this adds a membership and then removes it. */
export async function createAccountWithoutProject(
  integration: ApiClient,
  projectId: string,
  login: TestLogin,
): Promise<void> {
  await addMember(integration, projectId, login);
  await integration.DELETE(MEMBER_ROUTE, {
    params: { path: { project_id: projectId, email: login.email } },
  });
}

export async function seedProject(integration: ApiClient, project: DemoProject): Promise<void> {
  const equipment = project.equipment.map(({ tag, name, equipmentType, location }) => ({
    id: getEquipmentId(project.id, tag),
    tag,
    name,
    equipmentType,
    location,
  }));
  const checklists = project.equipment.flatMap(({ tag, templates }) =>
    templates.map((template) => ({
      id: getChecklistId(project.id, tag, template.id),
      equipmentId: getEquipmentId(project.id, tag),
      templateId: template.id,
    })),
  );

  const params = { path: { project_id: project.id } };
  await integration.PUT('/integration/projects/{project_id}', {
    params,
    body: { name: project.name, site: project.site },
  });
  await integration.PUT('/integration/projects/{project_id}/equipment', {
    params,
    body: { items: equipment },
  });
  await integration.PUT('/integration/projects/{project_id}/checklists', {
    params,
    body: { items: checklists },
  });
  for (const member of project.members) await addMember(integration, project.id, member);
}
