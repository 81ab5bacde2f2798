import { getEquipmentId } from '@/dev/demo';
import { openProject } from '@/tests/support/browser/navigationActions';
import { test } from '@/tests/support/browser/screenshotTest';

test('scan results', async ({ app, demo, captureState }) => {
  await app.updateSettings({ cameraPermission: 'granted' });
  await openProject(app);
  await app.tapButton('Scan a tag');
  await captureState('viewfinder', app.getText('Point the camera'));

  await app.scanBarcode('https://assets.example.com/equipment/FCU-9');
  await captureState('no-match', app.getText('No match in this project'));

  await app.scanBarcode(getEquipmentId(demo.projectId, 'AHU-02'));
  await captureState('several-matches', app.getText('Pre-start checks'));
});
