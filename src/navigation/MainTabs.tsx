import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { CatalogScreen } from '~/screens/catalog/CatalogScreen';
import { ColoniesScreen } from '~/screens/colonies/ColoniesScreen';
import { GuidesScreen } from '~/screens/guides/GuidesScreen';
import { SettingsTabScreen } from '~/screens/settings/SettingsTabScreen';
import { playLightHaptic } from '~/services/feedback';
import type { ColorToken } from '~/theme/colors';
import { TAB_BAR_HEIGHT } from '~/theme/layout';

import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Colonies: 'home',
  Catalog: 'search',
  Guides: 'book',
  Settings: 'settings',
} as const;

const MAX_TAB_FONT_SCALE = 1.5;

const Tabs = createBottomTabNavigator<TabRoutes>();

function getTabColor(isFocused: boolean): ColorToken {
  return isFocused ? 'accent' : 'textSecondary';
}

function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
  const label = t(`tabs.${name}`);
  const icon = TAB_ICONS[name];
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={getTabColor(focused)} size={24} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="badge"
        color={getTabColor(focused)}
        maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
      >
        {label}
      </AppText>
    ),
    tabBarButton: ({ role, 'aria-selected': isSelected, onPress, children }) => (
      <TouchTarget
        label={label}
        role={role === 'tab' ? 'tab' : 'button'}
        isSelected={isSelected}
        // The tab bar's handler ignores the event that its type declares.
        onPress={onPress as () => void}
        className="flex-1 items-center justify-center"
      >
        {children}
      </TouchTarget>
    ),
  };
}

export function MainTabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopWidth: 1, elevation: 0 },
        ...getTabOptions(route.name),
      })}
      screenListeners={({ navigation }) => ({
        tabPress() {
          if (!navigation.isFocused()) playLightHaptic();
        },
      })}
    >
      <Tabs.Screen name="Colonies" component={ColoniesScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="Guides" component={GuidesScreen} />
      <Tabs.Screen name="Settings" component={SettingsTabScreen} />
    </Tabs.Navigator>
  );
}
