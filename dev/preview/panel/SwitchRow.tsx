import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      leading={<Icon name={icon} />}
      trailing={
        <Icon
          name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
          color={isOn ? 'primary' : 'textSecondary'}
          size={44}
        />
      }
      onPress={() => onChange(!isOn)}
    >
      <Text variant="bodyStrong">{label}</Text>
    </Row>
  );
}
