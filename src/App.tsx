import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LaunchOverlay } from '~/components/app/LaunchOverlay';
import { ThemeProvider } from '~/components/app/ThemeProvider';
import { ToastLayer } from '~/components/app/ToastLayer';
import { useLaunch } from '~/hooks/useLaunch';
import { ServicesContext } from '~/hooks/useServices';
import { AppNavigation } from '~/navigation/AppNavigation';
import type { Services } from '~/services/services';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const launch = useLaunch(services);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            {launch && (
              <ThemeProvider>
                <AppNavigation formDraft={launch.formDraft} />
                <ToastLayer />
              </ThemeProvider>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
        <LaunchOverlay isAppReady={launch !== null} />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
