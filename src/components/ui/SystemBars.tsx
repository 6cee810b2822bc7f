import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { ColorScheme } from '~/theme/colors';

/** Colors the icons of the status bar and Android's navigation bar for a `scheme` background. */
export function SystemBars({ scheme }: { scheme: ColorScheme }): ReactNode {
  const iconStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    // A recreated activity has light buttons, but the library skips a style that equals its cached
    // one. This resets the cache before <NavigationBar> applies `iconStyle` in a setImmediate.
    if (Platform.OS === 'android') NavigationBar.setStyle('light');
  }, []);

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
