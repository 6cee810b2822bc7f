import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, use, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BlockTapsContext } from '~/components/ui/TapGuard';
import { ShareCareSheetScreen } from '~/screens/catalog/ShareCareSheetScreen';
import { SpeciesSheetScreen } from '~/screens/catalog/SpeciesSheetScreen';
import { ColonyDetailScreen } from '~/screens/colonies/ColonyDetailScreen';
import { ColonyFormScreen } from '~/screens/colonies/ColonyFormScreen';
import { EntryFormScreen } from '~/screens/colonies/EntryFormScreen';
import { PhotoScreen } from '~/screens/colonies/PhotoScreen';
import { RoundScreen } from '~/screens/colonies/RoundScreen';
import { AnatomyScreen } from '~/screens/guides/AnatomyScreen';
import { ArticleScreen } from '~/screens/guides/ArticleScreen';
import { GlossaryScreen } from '~/screens/guides/GlossaryScreen';
import { WaistComparisonScreen } from '~/screens/guides/WaistComparisonScreen';
import { AboutAppScreen } from '~/screens/settings/AboutAppScreen';
import { LicensesScreen } from '~/screens/settings/LicensesScreen';

import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// On iOS 26 the back swipe starts anywhere, and would take over a drag on a chart or picture.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

/** `navigate` to the top screen's name only replaces its params, which would keep the old state. */
function renderKeyedScreen({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}): ReactElement {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

export function RootStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  const blockTaps = use(BlockTapsContext);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenListeners={{ focus: blockTaps }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="SpeciesSheet" component={SpeciesSheetScreen} />
      <Stack.Screen
        name="ShareCareSheet"
        component={ShareCareSheetScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="ColonyForm" component={ColonyFormScreen} />
      <Stack.Screen name="ColonyDetail" component={ColonyDetailScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="EntryForm" component={EntryFormScreen} layout={renderKeyedScreen} />
      <Stack.Screen name="Round" component={RoundScreen} />
      <Stack.Screen
        name="Photo"
        component={PhotoScreen}
        options={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}
      />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Anatomy" component={AnatomyScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="WaistComparison" component={WaistComparisonScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="About" component={AboutAppScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
