import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';

import { ScreenColumn } from '~/components/ui/ScreenColumn';
import { SystemBars } from '~/components/ui/SystemBars';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { useAppearanceScheme } from '~/hooks/useAppearanceScheme';
import { useSettingsStore } from '~/hooks/useStores';
import { PALETTES } from '~/theme/colors';

/** Applies the appearance setting to the app, the system bars and the system's own dialogs. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = useAppearanceScheme();

  useEffect(() => {
    colorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <SystemBars scheme={scheme} />
      <ScreenColumn>{children}</ScreenColumn>
    </ThemeScope>
  );
}
