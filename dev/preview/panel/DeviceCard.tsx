import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { CameraPermission } from '@/contexts/DeviceAdapters';

import { previewControls } from '../previewControls';
import { subscribeToEvent } from '../previewEvents';
import { getSettings, updateSettings } from '../previewSettings';
import { PanelCard } from './PanelCard';
import { ScanField } from './ScanField';
import { SwitchRow } from './SwitchRow';

const CAMERA_PERMISSIONS: { value: CameraPermission; label: string }[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
];

export function DeviceCard(): ReactElement {
  const [settings, setSettings] = useState(getSettings);
  useEffect(() => subscribeToEvent('settingsChange', () => setSettings(getSettings())), []);

  return (
    <PanelCard title="Phone">
      <RowGroup>
        <SwitchRow
          icon="airplane"
          label="Airplane mode"
          isOn={settings.isAirplaneModeOn}
          onChange={(isAirplaneModeOn) => updateSettings({ isAirplaneModeOn })}
        />
        <SwitchRow
          icon="harddisk"
          label="Low storage"
          isOn={settings.isStorageLow}
          onChange={(isStorageLow) => updateSettings({ isStorageLow })}
        />
      </RowGroup>
      <SectionLabel label="Camera permission" />
      <SegmentedControl
        segments={CAMERA_PERMISSIONS}
        value={settings.cameraPermission}
        onChange={(cameraPermission) => updateSettings({ cameraPermission })}
      />
      <Text variant="secondary">This replaces the phone’s Settings.</Text>
      <ScanField />
      <Button
        label="Run background sync"
        variant="secondary"
        size="medium"
        icon="sync"
        onPress={previewControls.runBackgroundTask}
      />
    </PanelCard>
  );
}
