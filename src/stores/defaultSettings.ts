import { getRegionHemisphere } from '~/lib/time/seasons';
import type { DeviceLocale, Settings } from '~/types/settings';

export function getDefaultSettings({ regionCode, temperatureUnit }: DeviceLocale): Settings {
  return {
    appearance: 'system',
    hemisphere: getRegionHemisphere(regionCode),
    temperatureUnit: temperatureUnit ?? 'celsius',
    exportFormat: 'image',
    imageLayout: 'whole',
    shareNote: '',
    roundCare: 'feeding',
    roundExcludedColonyIds: {},
    lastBackupAt: null,
  };
}
