import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ScreenColumn } from '~/components/ui/ScreenColumn';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useSettingsStore } from '~/hooks/useStores';
import { PALETTES } from '~/theme/colors';

/** Applies the appearance setting to the app, the status bar and the system's own dialogs. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenColumn>{children}</ScreenColumn>
    </ThemeScope>
  );
}
