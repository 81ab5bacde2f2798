import { range } from 'es-toolkit';

import { createFakeServerWithProject } from './fakeServer';
import { buildQuestion, buildTemplate } from './records';

export const NEWER_ANSWER = { code: 'newer_answer', reason: 'Newer answer by another team member' };
export const ANSWERS_CHANGED = {
  code: 'answers_changed',
  reason: 'Answers changed before your sign-off was recorded',
};

/** The teammate's values for the default template's required questions. */
export const COMPLETE_ANSWERS = { doors: 'yes', filters: 'yes', guard: 'na', amps: '12.4 A' };

export function createServerWithAnswers(valuesByQuestionId: Record<string, string>) {
  const server = createFakeServerWithProject();
  for (const [questionId, content] of Object.entries(valuesByQuestionId)) {
    server.addAnswer({ questionId, content });
  }
  return server;
}

/** The template has one section with the questions q1 to q`questionCount`. */
export function createServerWithQuestions(questionCount: number, overrides = {}) {
  const questions = range(questionCount).map((index) => buildQuestion(`q${index + 1}`, overrides));
  return createFakeServerWithProject(buildTemplate({}, { Checks: questions }));
}
