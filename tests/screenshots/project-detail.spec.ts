import { expect } from '@playwright/test';

import { submitChecklist } from '@/tests/support/browser/checklistActions';
import {
  getChecklistRow,
  openChecklist,
  openProject,
  signIn,
} from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';
import { createProject, removeMember } from '@/tests/support/stack/projects';

test.describe(() => {
  test.use({ hasAllProjects: true });

  test('segments, search and filters', async ({ app, page, captureState }) => {
    await openProject(app);
    await captureState('checklists', getChecklistRow(app, 'AHU-01'));

    await app
      .getButton(/^Air handling units/)
      .first()
      .tap();
    await expect(getChecklistRow(app, 'AHU-01')).toBeHidden();
    await captureState('collapsed-group', app.getButton(/^Chillers/));

    await app.tapTab('Functional Tests');
    await captureState('functional-tests', app.getText('Sequence of operation').first());

    await app.tapTab('Checklists');
    await app.getField('Search').fill('vav 3 1');
    await captureState('search-results', getChecklistRow(app, 'VAV-3-1'));

    await app.getField('Search').fill('FCU-9');
    await captureState('no-match', app.getText('No checklists match'));

    await app.tapButton('Clear search');
    await app.getControl('radio', 'Has a No').tap();
    await captureState('active-filter', app.getButton('Clear filters'));

    await app.tapButton('Clear filters');
    await app.tapButton('Filter by location');
    await captureState('location-sheet', app.getText('All locations'));

    await page.getByRole('dialog').getByText('Central plant').tap();
    await captureState('location-filter', app.getButton('Clear filters'));
  });
});

test('badges of unsynced checklists', async ({ app, stack, demo, captureState }) => {
  await openChecklist(app, 'AHU-03');
  await app.setOnline(false);
  await submitChecklist(app);
  await app.tapButton('Done');
  await app.getField('Search').fill('AHU');
  await captureState('badge-not-sent', app.getButton(/Not sent yet/));

  await removeMember(stack, demo.projectId, demo.contractor);
  await app.setOnline(true);
  await captureState('access-removed', app.getText('Your access was removed'));

  await app.getField('Search').fill('AHU-03');
  await captureState('badge-needs-attention', app.getButton(/, Needs attention,/));

  await app.getField('Search').fill('AHU-02');
  await captureState('badge-read-only', app.getButton(/^AHU-02.*Read-only/));
});

test('imported equipment', async ({ signedOutApp: app, stack, captureState }) => {
  const tag = 'BLDG-04_LEVEL-03_EAST-WING_MECH-ROOM-3120_AHU-02_SUPPLY-FAN-ARRAY_VFD1';
  const { id, checklistIds, members } = await createProject(stack, { memberCount: 1 });
  const equipment = { id: `${checklistIds[0]}-equipment`, equipmentType: 'Air handlers' };
  await stack.integration.PUT('/integration/projects/{project_id}/equipment', {
    params: { path: { project_id: id } },
    body: { items: [{ ...equipment, tag, name: 'Supply fan drive', location: 'Mech 3120' }] },
  });
  await signIn(app, members[0]!.email);
  await openProject(app, 'Harbor Clinic');
  await captureState('70-character-tag', getChecklistRow(app, tag));

  await app.tapTab('Functional Tests');
  await captureState('empty-segment', app.getText('No functional tests yet'));
});
