import { type DemoProject, type DemoTemplate, getEquipmentId } from '@/dev/demo';
import type { Stack, TestLogin } from '@/dev/stack';

// Names only gain a suffix, so a locator that matches the start of a demo name matches both forms.

export function lengthenLogin(login: TestLogin): TestLogin {
  return {
    ...login,
    email: login.email.replace('@', '.fernandez-whitcombe@mechanical-services.'),
    displayName: `${login.displayName} Fernández-Whitcombe`,
  };
}

export function lengthenTemplate(template: DemoTemplate): DemoTemplate {
  return {
    ...template,
    title: `${template.title} to specification 23 08 00, revision C`,
    sections: template.sections.map((section) => ({
      ...section,
      title: `${section.title}, including accessories`,
      questions: section.questions.map((question) => ({
        ...question,
        text: `${question.text}, as the approved submittal requires`,
      })),
    })),
  };
}

/** Renames a seeded project and its equipment on the server. Every id stays the same. */
export async function lengthenProject({ integration }: Stack, project: DemoProject): Promise<void> {
  const params = { path: { project_id: project.id } };
  const items = project.equipment.map(({ tag, name, equipmentType, location }) => ({
    id: getEquipmentId(project.id, tag),
    tag: `${tag}_EAST_WING_PHASE_2B`,
    name: `${name}, owner-furnished replacement`,
    equipmentType: `${equipmentType} and associated controls`,
    location: `${location}, above the service corridor`,
  }));
  await integration.PUT('/integration/projects/{project_id}', {
    params,
    body: {
      name: `${project.name} Renovation and Central Plant Expansion`,
      site: `${project.site}, contractor entrance at Gate 14`,
    },
  });
  await integration.PUT('/integration/projects/{project_id}/equipment', {
    params,
    body: { items },
  });
}
