import { expect } from '@playwright/test';
import dayjs from 'dayjs';

import { fetchProjectResults } from '@/dev/stack';
import { formatDateTime } from '@/lib/formatting';
import { test } from '@/tests/support/browser/browserTest';
import {
  answerQuestion,
  attachPhoto,
  getChoice,
  getProgress,
  getQuestion,
  getThumbnails,
  submitChecklist,
  tapQuestionButton,
} from '@/tests/support/browser/checklistActions';
import {
  openChecklist,
  openProject,
  openSync,
  selectChecklist,
  signIn,
} from '@/tests/support/browser/navigationActions';
import { createProject } from '@/tests/support/stack/projects';
import { fetchHistory, hasPhotoFile } from '@/tests/support/stack/serverState';

test('1. an invited user signs in, sees the shared project and is all synced', async ({
  signedOutApp: app,
  demo,
}) => {
  await signIn(app, demo.contractor.email);

  await expect(app.getButton(/^Riverside Medical, East Wing, 400 Harbor Road/)).toBeVisible();
  await app.tapTab('Sync');
  await expect(app.getHeading('All synced')).toBeVisible();
});

test('2. equipment, questions and reference images display in airplane mode', async ({ app }) => {
  await app.setOnline(false);
  await app.launch();

  await openChecklist(app, 'AHU-02');

  await expect(app.getText('Surgery air handler')).toBeVisible();
  await expect(app.getText('Unit tag matches the drawings')).toBeVisible();
  await tapQuestionButton(app, '1.1', 'Reference');
  const image = app.page.getByRole('img', { name: 'Reference 1 of 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
});

test('3. an offline answer survives a force-quit and waits to sync', async ({ app }) => {
  await app.setOnline(false);
  await openChecklist(app, 'VAV-3-5');
  await answerQuestion(app, '1.1', 'Yes');

  await app.launch();

  await openChecklist(app, 'VAV-3-5');
  await expect(getChoice(app, '1.1', 'Yes')).toBeChecked();
  await openSync(app);
  await expect(app.getHeading('1 changes waiting')).toBeVisible();
});

test('4. a note stops at 1,000 characters', async ({ app, page, stack, demo }) => {
  const expected = 'a'.repeat(1000);
  await openChecklist(app, 'VAV-3-5');
  await tapQuestionButton(app, '1.1', 'Note');
  await expect(app.getField('Note on 1.1')).toBeFocused();

  await page.keyboard.insertText(`${expected}b`);

  await expect(app.getField('Note on 1.1')).toHaveValue(expected);
  await expect
    .poll(() => fetchHistory(stack, demo.getChecklistId('VAV-3-5')))
    .toMatchObject({ revisions: [{ field: 'note', content: expected }] });
});

test('5. a photo attached offline uploads by itself after reconnecting', async ({
  app,
  stack,
  demo,
}) => {
  await app.setOnline(false);
  await openChecklist(app, 'VAV-3-5');
  await attachPhoto(app, '1.1');
  await expect(getThumbnails(app, 'waiting to upload')).toBeVisible();

  await app.setOnline(true);

  await expect(getThumbnails(app, 'uploaded')).toBeVisible();
  await expect(app.getButton('All synced')).toBeVisible();
  const { photos } = await fetchProjectResults(stack.integration, demo.projectId);
  expect(photos).toMatchObject([{ questionId: 'q1-1', takenBy: demo.contractor.id }]);
  expect(hasPhotoFile(stack, photos[0]!.id)).toBe(true);
});

test('6. with 2 of 4 answered, progress reads 2/4 and Submit lists the other two', async ({
  signedOutApp: app,
  stack,
}) => {
  const { members } = await createProject(stack, { memberCount: 1 });
  await signIn(app, members[0]!.email);
  await openProject(app, 'Harbor Clinic');
  await selectChecklist(app, 'AHU-1');

  await answerQuestion(app, '1.1', 'Yes');
  await answerQuestion(app, '1.2', 'N/A');

  await expect(getProgress(app)).toHaveText('2/4');
  await app.tapButton('Submit');
  await expect(app.getButton(/Question /)).toHaveText([/Question guard/, /Question amps/]);
  await expect(app.getButton('Sign off and submit')).toBeDisabled();
});

test('7. an offline submit waits, then is recorded and read-only', async ({
  app,
  page,
  stack,
  demo,
}) => {
  await app.setOnline(false);
  await openChecklist(app, 'AHU-03');
  await submitChecklist(app);
  await app.tapButton('Done');
  await selectChecklist(app, 'AHU-03');
  await expect(app.getText('Submitted — waiting to be recorded')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getButton('All synced')).toBeVisible();
  const { checklist } = await fetchHistory(stack, demo.getChecklistId('AHU-03'));
  expect(checklist).toMatchObject({
    status: 'submitted_recorded',
    submittedBy: demo.contractor.id,
  });
  const recordedTime = formatDateTime(checklist.recordedAtServer!, new Date().toISOString());
  await expect(app.getText(`Submitted and recorded ${recordedTime}`)).toBeVisible();
  await expect(getQuestion(app, '1.1')).toContainText('Yes');
  await expect(page.getByRole('radio').or(page.getByRole('textbox'))).toHaveCount(0);
  await expect(app.getButton(/^(Note|Photo|Submit)$/)).toHaveCount(0);
});

test('8. a search for a tag fragment leaves the matching rows under their types', async ({
  app,
  page,
}) => {
  await openProject(app);

  await app.getField('Search').fill('-2');

  const headersAndRows = page.getByTestId('checklist-list').getByRole('button', { name: /,/ });
  await expect(headersAndRows).toContainText(['Chillers', 'CH-2', 'VAV boxes', 'VAV-3-2']);
  await expect(headersAndRows).toHaveCount(4);
});

test.describe(() => {
  test.use({ expectedErrorPattern: /^Failed to load resource/ });

  test('9. a rejected answer needs attention and shows its value and reason', async ({
    app,
    faultProxy,
  }) => {
    const outage = faultProxy.addRule({ pathPrefix: '/outbox', fault: { kind: 'drop_request' } });
    await openChecklist(app, 'VAV-3-5');
    await answerQuestion(app, '1.1', 'No');
    await openSync(app);
    await expect(app.getText('Trying again at')).toBeVisible();
    faultProxy.addRule({ fault: { kind: 'reject_item', reason: 'This unit is on hold' } });
    outage.remove();

    await app.tapButton('Sync Now');

    await expect(app.getHeading('Needs attention (1)')).toBeVisible();
    await expect(app.getText('Box tag and inlet size match the schedule')).toBeVisible();
    await expect(app.getText(/^No$/)).toBeVisible();
    await expect(app.getText('This unit is on hold')).toBeVisible();
  });
});

test('10. an answer made at 09:00 and synced at 14:00 keeps its time and author', async ({
  app,
  page,
  stack,
  demo,
}) => {
  const captureTime = dayjs().subtract(1, 'day').hour(9).startOf('hour');
  await app.setOnline(false);
  await openChecklist(app, 'VAV-3-5');
  await page.clock.setFixedTime(captureTime.toDate());
  await answerQuestion(app, '1.1', 'Yes');

  await page.clock.setFixedTime(captureTime.hour(14).toDate());
  await app.setOnline(true);

  await expect(getQuestion(app, '1.1')).toContainText('You, 9:00 AM · Synced');
  const { answers } = await fetchProjectResults(stack.integration, demo.projectId);
  const answer = answers.find(({ checklistId }) => checklistId === demo.getChecklistId('VAV-3-5'))!;
  expect(new Date(answer.capturedAt!)).toEqual(captureTime.toDate());
  expect(answer.answeredBy).toBe(demo.contractor.id);
});

test('11. signing out with unsynced changes is blocked until DISCARD is typed', async ({
  app,
  page,
}) => {
  await app.setOnline(false);
  await openChecklist(app, 'VAV-3-5');
  await answerQuestion(app, '1.1', 'Yes');
  await openSync(app);
  await app.tapTab('Account');

  await app.tapButton('Sign out');

  await expect(page.getByRole('dialog')).toContainText('type DISCARD');
  await expect(app.getButton('Discard and sign out')).toBeDisabled();
  await app.getField('Type DISCARD to confirm').fill('DISCARD');
  await app.tapButton('Discard and sign out');
  await expect(app.getField('Work email')).toBeVisible();
});

test('12. a denied camera permission shows an explanation and a Settings link', async ({
  app,
  page,
}) => {
  await app.updateSettings({ cameraPermission: 'denied' });
  await openChecklist(app, 'VAV-3-5');

  await tapQuestionButton(app, '1.1', 'Photo');

  await expect(app.getText('Turn it on in Settings to add photos')).toBeVisible();
  await app.tapButton('Open Settings');
  await expect
    .poll(() => page.evaluate(() => window.previewControls.getSettings()))
    .toMatchObject({ openSettingsCallCount: 1 });
});
