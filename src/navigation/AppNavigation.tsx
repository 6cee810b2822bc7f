import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashFallback } from '~/components/app/CrashFallback';
import { useAutoSync } from '~/hooks/useAutoSync';
import { useIsAppActive } from '~/hooks/useIsAppActive';
import { useActiveScheme } from '~/hooks/useTheme';
import { refreshClock } from '~/stores/clockStore';
import type { FormDraft } from '~/stores/formDraft';
import { PALETTES, type ColorScheme } from '~/theme/colors';

import { RootStack } from './RootStack';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

/** Mount it once the stores are loaded. With a `formDraft`, it opens on that form. */
export function AppNavigation({ formDraft }: { formDraft: FormDraft | null }): ReactNode {
  const [initialForm, setInitialForm] = useState(formDraft);
  const scheme = useActiveScheme();
  const isAppActive = useIsAppActive();

  useAutoSync();
  useEffect(refreshClock, [isAppActive]);

  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onReset={() => setInitialForm(null)}>
      <NavigationContainer
        theme={createNavigationTheme(scheme)}
        initialState={initialForm ? { routes: [{ name: 'Tabs' }, initialForm] } : undefined}
        onStateChange={refreshClock}
      >
        <RootStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
