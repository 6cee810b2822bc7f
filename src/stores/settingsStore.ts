import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { SETTINGS_KEY } from '~/db/keys';
import { enqueueWrite } from '~/db/storage';
import { getRegionHemisphere } from '~/lib/time/hemisphere';
import type { Settings } from '~/types/settings';

import { loadValue, persistValue } from './persistence';

function getDefaultSettings(): Settings {
  const [{ regionCode, temperatureUnit }] = getLocales();
  return {
    appearance: 'system',
    hemisphere: getRegionHemisphere(regionCode),
    temperatureUnit: temperatureUnit ?? 'celsius',
    exportFormat: 'image',
    imageLayout: 'whole',
    shareNote: '',
    lastBackupAt: null,
  };
}

export const useSettingsStore = create<Settings>(getDefaultSettings);

export async function loadSettings(): Promise<void> {
  const storedSettings = await loadValue<Partial<Settings>>(SETTINGS_KEY, {});
  useSettingsStore.setState({ ...getDefaultSettings(), ...storedSettings });
}

export function updateSettings(changes: Partial<Settings>): Promise<void> {
  return enqueueWrite(async () => {
    const settings = { ...useSettingsStore.getState(), ...changes };
    await persistValue(SETTINGS_KEY, settings);
    useSettingsStore.setState(settings);
  });
}
