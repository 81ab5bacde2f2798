import { writeSync } from 'node:fs';

import { saveAnswer } from '@/lib/answers/saveAnswer';
import { createSessionManager } from '@/lib/session/SessionManager';

import { createFakeDevice } from '../support/device/fakeDevice';

const STDOUT_DESCRIPTOR = 1;

/**
 * Saves the numbers from `firstIndex` upwards as answers, cycling through `questionIds`, and prints
 * each one after its save has resolved. It runs until crash.test.ts kills it.
 */
async function saveAnswers({ directory, apiUrl, checklistId, questionIds, firstIndex }) {
  const device = createFakeDevice({ directory, apiUrl, fetch });
  const session = await createSessionManager(device).getSession();
  for (let index = firstIndex; ; index += 1) {
    const questionId = questionIds[index % questionIds.length];
    await saveAnswer(session, { checklistId, questionId, field: 'value', content: String(index) });
    writeSync(STDOUT_DESCRIPTOR, `${index}\n`);
  }
}

void saveAnswers(JSON.parse(process.argv[2]));
