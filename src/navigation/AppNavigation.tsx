import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashFallback } from '~/components/app/CrashFallback';
import { useAutoSync } from '~/hooks/useAutoSync';
import { useServices } from '~/hooks/useServices';
import { useActiveScheme } from '~/hooks/useTheme';
import { PALETTES, type ColorScheme } from '~/theme/colors';
import type { FormDraft } from '~/types/formDraft';

import { RootStack } from './RootStack';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

function createDraftState(draft: FormDraft): InitialState {
  const { colonyId } = draft.params;
  const colonyRoutes = colonyId ? [{ name: 'ColonyDetail', params: { colonyId } }] : [];
  return { routes: [{ name: 'Tabs' }, ...colonyRoutes, draft] };
}

/** Mount it once the stores are loaded. With a `formDraft`, it opens on that form. */
export function AppNavigation({ formDraft }: { formDraft: FormDraft | null }): ReactNode {
  const [initialForm, setInitialForm] = useState(formDraft);
  const scheme = useActiveScheme();
  const { logger } = useServices();

  useAutoSync();

  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => logger.logError('renderScreen', error)}
      onReset={() => setInitialForm(null)}
    >
      <NavigationContainer
        theme={createNavigationTheme(scheme)}
        initialState={initialForm ? createDraftState(initialForm) : undefined}
      >
        <RootStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
