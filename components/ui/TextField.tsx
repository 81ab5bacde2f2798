import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {
  BORDER_WIDTHS,
  getHardShadow,
  RADII,
  SPACING,
  type TextVariant,
  TOUCH_TARGETS,
  TYPOGRAPHY,
} from '@/constants/theme';

import { ErrorMessage } from './ErrorMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  trailing?: ReactNode;
  size?: 'large' | 'medium';
  textVariant?: TextVariant;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  trailing,
  size = 'large',
  textVariant = 'body',
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[textVariant];
  const hasError = error !== undefined;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: isFocused ? colors.primary : colors.outline,
          },
          hasError && { backgroundColor: colors.errorContainer, borderColor: colors.error },
          isFocused && { boxShadow: getHardShadow(hasError ? colors.error : colors.cardShadow) },
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[size],
            { fontFamily, fontSize, color: colors.text },
            icon && styles.inputAfterIcon,
            inputProps.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...inputProps}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {trailing}
      </View>
      {hasError && <ErrorMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.control,
  },
  // The box's border and shadow show the focus, so the input draws no outline of its own.
  input: { flex: 1, minWidth: 0, padding: SPACING.md, outlineWidth: 0, outlineStyle: 'solid' },
  large: { minHeight: TOUCH_TARGETS.large - 2 * BORDER_WIDTHS.outline },
  medium: { minHeight: TOUCH_TARGETS.medium },
  multiline: { textAlignVertical: 'top' },
  inputAfterIcon: { paddingLeft: SPACING.md + SPACING.xxl },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
});
