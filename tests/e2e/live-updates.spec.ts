import { expect } from '@playwright/test';

import { test } from '@/tests/support/browser/browserTest';
import { getChoice, getQuestion } from '@/tests/support/browser/checklistActions';
import { openChecklist } from '@/tests/support/browser/navigationActions';
import { saveValue, syncUntilIdle } from '@/tests/support/session/sessionActions';

test('a teammate’s answers appear on the open checklist without a tap', async ({
  app,
  demo,
  teammate,
}) => {
  await openChecklist(app, 'VAV-3-5');

  // The sync that follows sign-in could fetch the first answer. Only an event can cause the second.
  for (const [questionId, number] of [
    ['q1-1', '1.1'],
    ['q1-2', '1.2'],
  ] as const) {
    await saveValue(teammate, questionId, 'no', demo.getChecklistId('VAV-3-5'));
    await syncUntilIdle(teammate);

    await expect(getChoice(app, number, 'No')).toBeChecked();
    await expect(getQuestion(app, number)).toContainText('Demo Teammate');
  }
});
