import { hash } from 'node:crypto';

import { omit } from 'es-toolkit';

import type { ApiClient } from '../stack';
import { type DiagramName, renderDiagram } from './renderDiagram';
import type { DemoTemplate } from './templates';

/** Uploads a diagram as a reference image and returns its id. */
async function uploadDiagram(integration: ApiClient, name: DiagramName): Promise<string> {
  const png = await renderDiagram(name);
  // Reference images are immutable, so an edited diagram needs a different id.
  const imageId = `${name}-${hash('sha256', png).slice(0, 8)}`;
  await integration.PUT('/integration/reference-images/{image_id}', {
    params: { path: { image_id: imageId } },
    headers: { 'Content-Type': 'image/png' },
    // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
    body: '',
    bodySerializer: () => png,
  });
  return imageId;
}

export async function seedTemplate(integration: ApiClient, template: DemoTemplate): Promise<void> {
  const sections = [];
  for (const section of template.sections) {
    const questions = [];
    for (const question of section.questions) {
      const referenceImageIds = await Promise.all(
        question.diagramNames.map((name) => uploadDiagram(integration, name)),
      );
      questions.push({ ...omit(question, ['diagramNames', 'sampleValues']), referenceImageIds });
    }
    sections.push({ ...section, questions });
  }
  await integration.PUT('/integration/templates/{template_id}', {
    params: { path: { template_id: template.id } },
    body: { ...omit(template, ['id']), sections },
  });
}
