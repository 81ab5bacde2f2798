import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CameraBanner } from '@/components/camera/CameraBanner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_FIXED_TEXT_SCALE, RADII, SPACING } from '@/constants/theme';

import type { ScanResult } from './useScanLookup';

interface ScanMessageProps {
  result: ScanResult | null;
}

export function ScanMessage({ result }: ScanMessageProps): ReactElement {
  if (result?.kind === 'lookup_failed') {
    return <CameraBanner title="That scan didn’t work" message="Scan the tag again." />;
  }

  if (result?.kind === 'no_match') {
    return (
      <CameraBanner
        key={result.text}
        tone="warning"
        title="No match in this project"
        message="Try another tag. This one reads:"
      >
        <Card style={styles.scannedText}>
          <Text variant="monoSmall" numberOfLines={3}>
            {result.text}
          </Text>
        </Card>
      </CameraBanner>
    );
  }

  return (
    <Card style={styles.instruction}>
      <Icon name="qrcode-scan" size={30} color="primary" />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} style={styles.fill}>
        Point the camera at the QR code or barcode on the unit.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  scannedText: { padding: SPACING.sm, borderWidth: 0, borderRadius: RADII.control },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
