import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import type { Stack } from '@/dev/stack';
import type { QuestionRecord } from '@/lib/api/types';

import { createJpegBytes } from './jpeg';
import { buildQuestion } from '../fakeServer/records';

/** Returns required questions with the ids question-0, question-1, ... */
export function buildQuestions(
  count: number,
  overrides: Partial<QuestionRecord> = {},
): QuestionRecord[] {
  return range(count).map((index) => buildQuestion(`question-${index}`, overrides));
}

/** Creates a template with one section, and returns its id. */
export async function createTemplate(stack: Stack, questions: QuestionRecord[]): Promise<string> {
  const templateId = randomUUID();
  await stack.integration.PUT('/integration/templates/{template_id}', {
    params: { path: { template_id: templateId } },
    body: {
      title: 'Pre-start checks',
      kind: 'checklist',
      equipmentType: 'Air handlers',
      sections: [{ id: 'general', title: 'General', questions }],
    },
  });
  return templateId;
}

export async function createDefaultTemplate(stack: Stack): Promise<string> {
  return createTemplate(stack, [
    buildQuestion('doors', { referenceImageIds: [await createReferenceImage(stack)] }),
    buildQuestion('filters'),
    buildQuestion('guard'),
    buildQuestion('amps', { type: 'text' }),
    buildQuestion('spare', { required: false }),
  ]);
}

/** Uploads a JPEG as a reference image, and returns its id. */
export async function createReferenceImage(stack: Stack): Promise<string> {
  const imageId = randomUUID();
  await stack.integration.PUT('/integration/reference-images/{image_id}', {
    params: { path: { image_id: imageId } },
    headers: { 'Content-Type': 'image/jpeg' },
    body: '',
    bodySerializer: () => createJpegBytes(),
  });
  return imageId;
}
