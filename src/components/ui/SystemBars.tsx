import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { ColorScheme } from '~/theme/colors';

/** Colors the icons of the status bar and Android's navigation bar for a `scheme` background. */
export function SystemBars({ scheme }: { scheme: ColorScheme }): ReactNode {
  const iconStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
