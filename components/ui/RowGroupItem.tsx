import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTHS, RADII } from '@/constants/theme';

import { Divider } from './Divider';
import { useAppTheme } from './useAppTheme';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's share of a group's border, so that a virtualized list can show a group. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    overflow: 'hidden',
    borderLeftWidth: BORDER_WIDTHS.outline,
    borderRightWidth: BORDER_WIDTHS.outline,
  },
  first: {
    borderTopWidth: BORDER_WIDTHS.outline,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // Equal heights keep a recycled row from leaving a gap in the border.
  following: { paddingTop: BORDER_WIDTHS.outline - BORDER_WIDTHS.divider },
  last: {
    borderBottomWidth: BORDER_WIDTHS.outline,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
