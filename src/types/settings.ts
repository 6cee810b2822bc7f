import type { Hemisphere } from './time';

export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const SHEET_FORMATS = ['image', 'pdf'] as const;
export const IMAGE_LAYOUTS = ['whole', 'summary'] as const;
export const ROUND_CARES = ['feeding', 'watering', 'both'] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type SheetFormat = (typeof SHEET_FORMATS)[number];
export type ImageLayout = (typeof IMAGE_LAYOUTS)[number];
export type RoundCare = (typeof ROUND_CARES)[number];

export interface Settings {
  appearance: Appearance;
  hemisphere: Hemisphere;
  temperatureUnit: TemperatureUnit;
  exportFormat: SheetFormat;
  imageLayout: ImageLayout;
  /** The optional note on every shared care sheet. */
  shareNote: string;
  roundCare: RoundCare;
  /** The colonies that the user deselected in a round, by its care. */
  roundExcludedColonyIds: Partial<Record<RoundCare, string[]>>;
  lastBackupAt: string | null;
}

export interface DeviceLocale {
  regionCode: string | null;
  temperatureUnit: TemperatureUnit | null;
}
