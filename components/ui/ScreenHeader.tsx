import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BORDER_WIDTHS,
  MAX_FIXED_TEXT_SCALE,
  SPACING,
  type TextVariant,
  TOUCH_TARGETS,
} from '@/constants/theme';

import { IconButton } from './IconButton';
import { MaxTextScaleContext } from './MaxTextScaleContext';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface ScreenHeaderProps {
  /** A string is set as the screen's heading; elements are laid out in a row. */
  title: ReactNode;
  titleVariant?: TextVariant;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
  /** Further lines, between the title and the rule. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  titleVariant = 'title',
  onBack,
  onClose,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <MaxTextScaleContext value={MAX_FIXED_TEXT_SCALE}>
      <View
        style={[
          styles.header,
          {
            paddingTop: Math.max(insets.top, SPACING.md),
            backgroundColor: colors.surface,
            borderColor: colors.primary,
          },
        ]}
      >
        <View style={styles.row}>
          {onBack && (
            <IconButton icon="arrow-left" label="Back" onPress={onBack} style={styles.leading} />
          )}
          {onClose && (
            <IconButton icon="close" label="Close" onPress={onClose} style={styles.leading} />
          )}
          <View style={[styles.row, styles.title, (onBack ?? onClose) && styles.shrinkable]}>
            {typeof title === 'string' ? (
              <Text
                role="heading"
                variant={titleVariant}
                maxFontSizeMultiplier={titleVariant === 'title' ? 1 : MAX_FIXED_TEXT_SCALE}
                numberOfLines={2}
                style={styles.heading}
              >
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: BORDER_WIDTHS.rule,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  // A tab's one-word title keeps its width, and `trailing` shrinks. Other titles hold user data.
  title: { flexGrow: 1, minHeight: TOUCH_TARGETS.medium },
  shrinkable: { flexBasis: 0, flexShrink: 1 },
  heading: { flexShrink: 1 },
});
