import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SlidingPill } from '@/components/ui/SlidingPill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTabBarOffset } from '@/hooks/common/useBottomClearance';
import { useTheme } from '@/theme/theme';
import { TAB_BAR_HEIGHT } from '@/theme/tokens';

import { CreateMenu } from './CreateMenu';

/** In the navigator's order. Slot 2 holds the Create button. */
const TABS = [
  { labelKey: 'discover', icon: Compass, slotIndex: 0 },
  { labelKey: 'map', icon: MapIcon, slotIndex: 1 },
  { labelKey: 'community', icon: Users, slotIndex: 3 },
  { labelKey: 'profile', icon: User, slotIndex: 4 },
] as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const bottom = useTabBarOffset();
  const [isCreateMenuOpen, setIsCreateMenuOpen] = useState(false);

  function selectTab(tabIndex: number): void {
    const route = state.routes[tabIndex];
    if (!route) return;
    // Lists listen for this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const tabs = TABS.map(({ labelKey, icon }, tabIndex) => {
    const isSelected = tabIndex === state.index;
    const color = isSelected ? 'accentText' : 'textMuted';
    return (
      <Touchable
        key={labelKey}
        role="tab"
        aria-selected={isSelected}
        className="flex-1 items-center justify-center gap-1"
        onPress={() => selectTab(tabIndex)}
      >
        <Icon icon={icon} size={21} color={color} />
        <Text
          variant="tab"
          color={color}
          className="w-20 max-w-none text-center"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(`common.tabs.${labelKey}`)}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      className="absolute inset-x-4 overflow-hidden rounded-full border border-border"
      style={{ bottom, height: TAB_BAR_HEIGHT }}
    >
      <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View className="flex-1 bg-glass p-1">
        <View className="flex-1 flex-row">
          <SlidingPill
            slotCount={TABS.length + 1}
            slotIndex={TABS[state.index]?.slotIndex ?? 0}
            color={colors.accentSoft}
          />
          <View role="tablist" className="flex-[2] flex-row">
            {tabs.slice(0, 2)}
          </View>
          <View className="flex-1 items-center justify-center">
            <IconButton
              icon={Plus}
              label={t('common.create')}
              variant="accent"
              onPress={() => setIsCreateMenuOpen(true)}
            />
          </View>
          <View role="tablist" className="flex-[2] flex-row">
            {tabs.slice(2)}
          </View>
        </View>
      </View>
      {isCreateMenuOpen && <CreateMenu onClose={() => setIsCreateMenuOpen(false)} />}
    </View>
  );
}
