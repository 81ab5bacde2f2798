import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTHS, SPACING, TOUCH_TARGETS } from '@/constants/theme';

import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { type Option, OptionRow } from './OptionRow';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

interface OptionSheetProps<Value> {
  /** Keeps a search field in one position while the options change. */
  isFullHeight?: boolean;
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
  /** Content between the title and the options, such as a search field. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  isFullHeight = false,
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isVisible
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { marginTop: insets.top }]}
    >
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.surface, borderColor: colors.primary },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        </View>
        {children !== undefined && <View style={styles.content}>{children}</View>}
        <Divider />
        <FlatList
          data={options}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.sm }}
          renderItem={({ item }) => (
            <OptionRow
              option={item}
              isSelected={item.value === selectedValue}
              onPress={() => onSelect(item.value)}
            />
          )}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', paddingTop: TOUCH_TARGETS.large },
  sheet: { flexShrink: 1, borderTopWidth: BORDER_WIDTHS.rule },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
