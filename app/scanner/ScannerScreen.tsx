import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { CameraAccessNotice } from '@/components/camera/CameraAccessNotice';
import { TorchButton } from '@/components/camera/TorchButton';
import { useCameraAccess } from '@/components/camera/useCameraAccess';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';

import { ChecklistChoiceSheet } from './ChecklistChoiceSheet';
import { ScanFrame } from './ScanFrame';
import { ScanMessage } from './ScanMessage';
import { useScanLookup } from './useScanLookup';

export function ScannerScreen({
  route,
  navigation,
}: RootStackScreenProps<'Scanner'>): ReactElement {
  const { projectId } = route.params;
  const { BarcodeScanner } = useServices().adapters.camera;
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);

  function openChecklist(checklistId: string): void {
    // The user can close the scanner during the lookup.
    if (navigation.isFocused()) navigation.replace('Checklist', { checklistId });
  }

  const { result, handleScan, resumeScanning } = useScanLookup(projectId, openChecklist);
  const header = <ScreenHeader title="Scan a tag" onClose={navigation.goBack} />;

  if (access.status !== 'granted') {
    return (
      <Screen header={header}>
        <CameraAccessNotice
          access={access}
          purpose="scan equipment tags"
          alternative="You can still search for a tag."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ScreenFooter>
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          <Button
            label="Search instead"
            icon="magnify"
            variant="secondary"
            onPress={navigation.goBack}
            style={styles.fill}
          />
        </ScreenFooter>
      }
    >
      {isFocused && (
        <BarcodeScanner isTorchOn={isTorchOn} onScan={handleScan} onError={access.reportFailure} />
      )}
      <ScanFrame>
        <ScanMessage result={result} />
      </ScanFrame>
      {result?.kind === 'several_matches' && (
        <ChecklistChoiceSheet
          checklists={result.checklists}
          onSelect={openChecklist}
          onDismiss={resumeScanning}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
