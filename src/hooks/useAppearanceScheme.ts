import { useColorScheme } from 'react-native';

import type { ColorScheme } from '~/theme/colors';

import { useSettingsStore } from './useStores';

/** The scheme that the appearance setting selects. It is the system's until the settings load. */
export function useAppearanceScheme(): ColorScheme {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
