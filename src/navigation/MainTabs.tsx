import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CatalogScreen } from '~/screens/catalog/CatalogScreen';
import { ColoniesScreen } from '~/screens/colonies/ColoniesScreen';
import { GuidesScreen } from '~/screens/guides/GuidesScreen';
import { SettingsTabScreen } from '~/screens/settings/SettingsTabScreen';

import { MainTabBar } from './MainTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Colonies" component={ColoniesScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="Guides" component={GuidesScreen} />
      <Tabs.Screen name="Settings" component={SettingsTabScreen} />
    </Tabs.Navigator>
  );
}
