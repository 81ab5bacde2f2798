import { expect } from '@playwright/test';

import type { FaultProxy } from '@/dev/stack';

import type { AppDriver } from './AppDriver';
import { answerQuestion, attachPhoto, submitChecklist } from './checklistActions';
import type { DemoCopy } from './demoCopy';
import { openChecklist } from './navigationActions';
import { saveValue, syncUntilIdle } from '../session/sessionActions';
import type { StackSession } from '../stack/stackDevice';

/** Starts on Projects. Ends on AHU-03, whose answer 1.3 lost to the teammate's newer one. */
export async function createAnswerConflict(
  app: AppDriver,
  demo: DemoCopy,
  teammate: StackSession,
): Promise<void> {
  await openChecklist(app, 'AHU-03');
  await app.setOnline(false);
  await answerQuestion(app, '1.3', 'No');
  await saveValue(teammate, 'q1-3', 'yes', demo.getChecklistId('AHU-03'));
  await syncUntilIdle(teammate);
  await app.setOnline(true);
  await expect(app.getButton('Needs attention (1)')).toBeVisible();
}

/** Starts on Projects. Ends on the receipt of AHU-03, which the teammate edited in the meantime. */
export async function createRejectedSubmit(
  app: AppDriver,
  demo: DemoCopy,
  teammate: StackSession,
): Promise<void> {
  await openChecklist(app, 'AHU-03');
  await app.setOnline(false);
  await submitChecklist(app);
  await saveValue(teammate, 'q1-3', 'no', demo.getChecklistId('AHU-03'));
  await syncUntilIdle(teammate);
  await app.setOnline(true);
  await expect(app.getButton('Open checklist')).toBeVisible();
}

/** Attaches a photo to question 1.1, and fails its upload until it needs attention. */
export async function createFailedPhoto(app: AppDriver, faultProxy: FaultProxy): Promise<void> {
  faultProxy.addRule({ method: 'PUT', fault: { kind: 'html_response', status: 502 } });
  await attachPhoto(app, '1.1');
  // Each sync skips the retry delay, and so adds one failed attempt.
  await expect(async () => {
    await app.triggerSync();
    expect(await app.getButton('Needs attention (1)').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}
