import { expect } from '@playwright/test';

import { MAX_NOTE_LENGTH, MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import {
  answerQuestion,
  attachPhoto,
  getChoice,
  getProgress,
  getQuestion,
  getThumbnails,
  scrollToQuestion,
  submitChecklist,
} from '@/tests/support/browser/checklistActions';
import { openChecklist, selectChecklist } from '@/tests/support/browser/navigationActions';
import {
  createAnswerConflict,
  createFailedPhoto,
  createRejectedSubmit,
} from '@/tests/support/browser/rejectionActions';
import { test } from '@/tests/support/browser/screenshotTest';
import { saveValue, syncUntilIdle } from '@/tests/support/session/sessionActions';

test('answers', async ({ app, captureState }) => {
  await openChecklist(app, 'VAV-3-5');
  await captureState('untouched', getProgress(app));

  await app.setOnline(false);
  await answerQuestion(app, '1.1', 'No');
  await captureState('answered-no', app.getText('Saved on this phone'));

  await getChoice(app, '1.1', 'No').tap();
  await captureState('undo-cleared-answer', app.getButton('Undo'));

  await answerQuestion(app, '1.1', 'Yes');
  await app.tapButton(/^Next/);
  await captureState('next-question', getChoice(app, '1.2', 'Yes'));

  await scrollToQuestion(app, '1.4');
  await captureState('mark-the-rest', app.getButton(/^Mark the rest N\/A in Box/));

  await app.tapButton(/^Mark the rest N\/A in Box/);
  await captureState('undo-mark-the-rest', app.getText('3 questions marked N/A'));

  await app.updateSettings({ shouldFailDatabaseWrites: true });
  await scrollToQuestion(app, '2.1');
  await getChoice(app, '2.1', 'Yes').tap();
  await captureState('failed-save', app.getText('Could not save.'));
});

test('text and notes', async ({ app, captureState }) => {
  await openChecklist(app, 'AHU-02');
  await captureState('partly-answered', getProgress(app));

  await scrollToQuestion(app, '2.1');
  await app.getField(/^Record the trap depth/).tap();
  await captureState('text-focused', app.getField(/^Record the trap depth/));

  await scrollToQuestion(app, '3.2');
  await captureState('note-open', app.getField('Note on 3.2'));

  await app.getField('Note on 3.2').fill(''.padEnd(MAX_NOTE_LENGTH, 'Two bolts are missing. '));
  await expect(app.getText('Saving…')).toBeHidden();
  await captureState('note-at-limit', app.getText('Limit reached'));

  await scrollToQuestion(app, '3.6');
  await captureState('optional-question', getQuestion(app, '3.6').getByText('Optional'));

  await scrollToQuestion(app, '4.1');
  await captureState('teammate-answer', getQuestion(app, '4.1').getByText('Demo Teammate'));
});

test('photos', async ({ app, faultProxy, captureState }) => {
  await openChecklist(app, 'VAV-3-5');
  await app.setOnline(false);
  await attachPhoto(app, '1.1');
  await captureState('photo-queued', getThumbnails(app, 'waiting to upload'));

  await app.updateSettings({ isAirplaneModeOn: false, uploadPauseFraction: 0.6 });
  await captureState('photo-uploading', getThumbnails(app, 'uploading'));

  await app.updateSettings({ uploadPauseFraction: null });
  await expect(app.getButton('All synced')).toBeVisible();
  await captureState('photo-uploaded', getThumbnails(app, 'uploaded'));

  await createFailedPhoto(app, faultProxy);
  await captureState('photo-failed', getThumbnails(app, 'upload failed'));

  await app.setOnline(false);
  for (let photoCount = 2; photoCount < MAX_PHOTOS_PER_QUESTION; photoCount += 1) {
    await attachPhoto(app, '1.1');
  }
  await captureState('ten-photos', app.getButton('10 of 10 photos'));
});

test('submit', async ({ app, captureState }) => {
  await openChecklist(app, 'AHU-03');
  await captureState('complete', getProgress(app));

  await app.setOnline(false);
  await submitChecklist(app);
  await app.tapButton('Done');
  await selectChecklist(app, 'AHU-03');
  await captureState('waiting-banner', app.getText('Submitted — waiting to be recorded'));

  await app.setOnline(true);
  await captureState('recorded-banner', app.getText('Submitted and recorded'));
});

test('conflicts', async ({ app, demo, teammate, captureState }) => {
  await createAnswerConflict(app, demo, teammate);
  await scrollToQuestion(app, '1.3');
  await captureState('rejected-answer', app.getText('Newer answer by another team member'));

  await app.setOnline(false);
  await saveValue(teammate, 'q2-2', 'no', demo.getChecklistId('AHU-03'));
  await syncUntilIdle(teammate);
  await scrollToQuestion(app, '2.2');
  await answerQuestion(app, '2.2', 'N/A');
  await app.setOnline(true);
  await captureState('replaced-answer', app.getText('Replaced No by'));
});

test('rejected submit and removed access', async ({ app, demo, teammate, captureState }) => {
  await createRejectedSubmit(app, demo, teammate);
  await app.tapButton('Open checklist');
  await expect(getProgress(app)).toBeVisible();
  await captureState('reopened-after-rejection', app.getText('Sign-off not accepted'));

  await demo.removeMembers();
  await app.triggerSync();
  await captureState('access-removed', app.getText('This project is no longer shared with you'));
});
