import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label="Torch"
      icon={isOn ? 'flashlight' : 'flashlight-off'}
      variant="outlined"
      size="large"
      tone={isOn ? 'warning' : 'surface'}
      onPress={() => onChange(!isOn)}
    />
  );
}
