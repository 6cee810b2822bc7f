import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from '~/components/app/DataProvider';
import { LaunchOverlay } from '~/components/app/LaunchOverlay';
import { ThemeProvider } from '~/components/app/ThemeProvider';
import { ToastLayer } from '~/components/app/ToastLayer';
import { TapGuardProvider } from '~/components/ui/TapGuard';
import { useLaunch } from '~/hooks/useLaunch';
import { AppNavigation } from '~/navigation/AppNavigation';
import type { Services } from '~/services/services';

void preventAutoHideAsync();

function AppContent(): ReactNode {
  const launch = useLaunch();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {launch && (
            <ThemeProvider>
              <TapGuardProvider>
                <AppNavigation formDraft={launch.formDraft} />
                <ToastLayer />
              </TapGuardProvider>
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
      <LaunchOverlay isAppReady={launch !== null} />
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <DataProvider services={services}>
      <AppContent />
    </DataProvider>
  );
}
