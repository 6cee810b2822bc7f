import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { playLightHaptic } from '~/services/feedback';

import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Colonies: 'home',
  Catalog: 'search',
  Guides: 'book',
  Settings: 'settings',
} as const;

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function selectTab(index: number): void {
    const route = state.routes[index];
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index) return;
    playLightHaptic();
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <TouchTarget
            key={route.key}
            role={TAB_ROLE}
            label={t(`tabs.${name}`)}
            isSelected={isSelected}
            onPress={() => selectTab(index)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={color}
              size={24}
            />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.5}>
              {t(`tabs.${name}`)}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}
