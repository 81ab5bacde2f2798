import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONES, TOUCH_TARGETS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { type ControlProps, PressableSurface } from './PressableSurface';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  /** The name that screen readers speak. */
  label: string;
  variant?: 'plain' | 'outlined';
  size?: 'large' | 'medium';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  tone = 'surface',
  style,
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      tone={tone}
      style={[
        styles.button,
        { width: TOUCH_TARGETS[size], minHeight: TOUCH_TARGETS[size] },
        variant === 'plain' && styles.plain,
        style,
      ]}
      {...controlProps}
    >
      <Icon name={icon} color={TONES[tone].content} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { borderWidth: 0, backgroundColor: 'transparent' },
});
