import { expect } from '@playwright/test';

import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import type { AppDriver } from '@/tests/support/browser/AppDriver';
import { attachPhoto, queueOfflineAnswers } from '@/tests/support/browser/checklistActions';
import { openChecklist, openSync } from '@/tests/support/browser/navigationActions';
import {
  createAnswerConflict,
  createRejectedSubmit,
} from '@/tests/support/browser/rejectionActions';
import { test } from '@/tests/support/browser/screenshotTest';
import {
  completeAndSubmit,
  saveValue,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { attachJpegs } from '@/tests/support/stack/photos';
import { deleteChecklist } from '@/tests/support/stack/projects';

async function syncUntilRejected(app: AppDriver) {
  await app.setOnline(true);
  await expect(app.getHeading(/^Needs attention/)).toBeVisible();
  await expect(app.getText('Syncing…')).toBeHidden();
}

test('newer answer', async ({ app, demo, teammate, captureState }) => {
  await createAnswerConflict(app, demo, teammate);
  await openSync(app);
  await captureState('newer-answer', app.getButton('Use mine'));

  await app.tapButton('Keep theirs');
  await captureState('discard-confirmation', app.getHeading('Discard your change?'));
});

test('answers changed before a submit', async ({ app, demo, teammate, captureState }) => {
  await createRejectedSubmit(app, demo, teammate);
  await app.tapButton('Open checklist');
  await openSync(app);
  await captureState('answers-changed', app.getText('You saw'));
});

test.describe('rejected offline answers', () => {
  test.beforeEach(async ({ app }) => {
    await queueOfflineAnswers(app);
    await openSync(app);
  });

  test('invalid change', async ({ app, faultProxy, captureState }) => {
    faultProxy.addRule({ fault: { kind: 'reject_item' } });
    await syncUntilRejected(app);
    await captureState('invalid-change', app.getButton('Copy to a new answer'));
  });

  test('newer answer from another device', async ({
    app,
    demo,
    createSyncedSession,
    captureState,
  }) => {
    const otherSession = await createSyncedSession(demo.contractor);
    await saveValue(otherSession, 'q1-1', 'yes', demo.getChecklistId('VAV-3-5'));
    await syncUntilIdle(otherSession);
    await syncUntilRejected(app);
    await captureState('other-device', app.getText('Newer answer from your other device'));
  });

  test('already submitted', async ({ app, demo, teammate, captureState }) => {
    await completeAndSubmit(teammate, demo.getChecklistId('VAV-3-5'));
    await syncUntilIdle(teammate);
    await syncUntilRejected(app);
    await captureState('already-submitted', app.getText('was already submitted'));
  });

  test('deleted checklist', async ({ app, stack, demo, captureState }) => {
    await deleteChecklist(stack, demo.getChecklistId('VAV-3-5'));
    await syncUntilRejected(app);
    await captureState('checklist-deleted', app.getText('removed this checklist'));
  });

  test('removed access', async ({ app, demo, captureState }) => {
    await demo.removeMembers();
    await syncUntilRejected(app);
    await captureState('access-removed', app.getText('You no longer have access'));
  });
});

test('photo limit', async ({ app, demo, teammate, captureState }) => {
  await openChecklist(app, 'VAV-3-5');
  await app.setOnline(false);
  await attachPhoto(app, '1.1');
  await attachJpegs(teammate, 'q1-1', demo.getChecklistId('VAV-3-5'), MAX_PHOTOS_PER_QUESTION);
  await syncUntilIdle(teammate);
  await openSync(app);
  await syncUntilRejected(app);
  await captureState('photo-limit', app.getText('Your photo was not added'));
});
