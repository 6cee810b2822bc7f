import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CloudStore } from '~/types/cloud';
import type { PhotoService, PreviewStore } from '~/types/photos';
import type { DeviceLocale } from '~/types/settings';
import type { TipStore } from '~/types/tips';

import type { ExportService } from './exportService';

/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Logger {
  /** `operation` is a constant name, such as `saveEntry`. It never contains user data. */
  logError(operation: string, cause: unknown): void;
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DialogService {
  /** Resolves to true when the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

/** Screen reader focus and back button handling, for a panel that is not a route. */
export interface InputService {
  moveScreenReaderFocus(view: View): void;
  /** Overrides Android's back button with `onPress`. Returns the unsubscribe function. */
  interceptBackButton(onPress: () => void): () => void;
}

export type AnalyticsEvent =
  | 'sheet_opened'
  | 'sheet_exported_image'
  | 'sheet_exported_pdf'
  | 'colony_created'
  | 'entry_created'
  | 'guide_opened'
  | 'tip_purchased';

export interface Analytics {
  track(name: AnalyticsEvent): void;
}

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'datetime';
  value: Date;
  onChange(value: Date): void;
}

/** The services that the repository is built from. */
export interface DataServices {
  keyValueStore: KeyValueStore;
  photoService: PhotoService;
  logger: Logger;
  /** Returns a new UUID. */
  createId(): string;
  locale: DeviceLocale;
  appVersion: string;
}

/** The device features that `App` receives from its entry point. */
export interface Services extends DataServices {
  exportService: ExportService;
  dialogService: DialogService;
  inputService: InputService;
  /** Null where the operating system runs the backup. */
  cloudStore: CloudStore | null;
  /** Null where the backup holds the original photos. */
  previewStore: PreviewStore | null;
  /** Null where the app cannot sell tips. */
  tipStore: TipStore | null;
  analytics: Analytics;
  DatePicker: ComponentType<DatePickerProps>;
}
