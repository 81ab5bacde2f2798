import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playLightHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { BORDER_WIDTHS, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Projects: 'office-building',
  Sync: 'sync',
  Account: 'account-hard-hat',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();

  function handlePress(route: { key: string; name: string }): void {
    playLightHaptic();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.primary,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <PressableSurface
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[route.name as keyof TabParamList]} size={26} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
              {route.name}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTHS.rule },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 0,
  },
});
