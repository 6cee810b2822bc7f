import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createCloudKitStore } from './cloud/cloudKitStore';
import { createDeviceAnalytics } from './deviceAnalytics';
import { deviceDialogService } from './deviceDialogService';
import { deviceExportService } from './deviceExportService';
import { deviceInputService } from './deviceInputService';
import { deviceLogger } from './deviceLogger';
import { devicePhotoService } from './devicePhotoService';
import { devicePreviewStore } from './devicePreviewStore';
import type { Services } from './services';
import { createStoreKitTipStore } from './storeKitTipStore';
import appJson from '../../app.json';

/** The services that need no account and no store, so that they also run in Expo Go. */
export const LOCAL_SERVICES = {
  keyValueStore: AsyncStorage,
  photoService: devicePhotoService,
  exportService: deviceExportService,
  dialogService: deviceDialogService,
  inputService: deviceInputService,
  logger: deviceLogger,
  createId: randomUUID,
  locale: getLocales()[0],
  appVersion: appJson.expo.version,
} satisfies Partial<Services>;

/** The date picker is a component, so the entry point adds it. */
export function createDeviceServices(): Omit<Services, 'DatePicker'> {
  const isIos = Platform.OS === 'ios';
  return {
    ...LOCAL_SERVICES,
    cloudStore: isIos ? createCloudKitStore(requireNativeModule('CloudStore')) : null,
    previewStore: isIos ? null : devicePreviewStore,
    tipStore: isIos ? createStoreKitTipStore(requireNativeModule('TipStore'), deviceLogger) : null,
    analytics: createDeviceAnalytics(AsyncStorage, deviceLogger),
  };
}
