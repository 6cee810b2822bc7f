import { Platform } from 'react-native';

import { createCloudKitStore } from './cloud/cloudKitStore';
import { deviceAnalytics } from './deviceAnalytics';
import { deviceDialogService } from './deviceDialogService';
import { deviceExportService } from './deviceExportService';
import { deviceLogger } from './deviceLogger';
import { devicePhotoService } from './devicePhotoService';
import type { Services } from './services';
import { createStoreKitTipStore } from './storeKitTipStore';

/** The date picker is a component, so the entry point adds it. */
export function createDeviceServices(): Omit<Services, 'DatePicker'> {
  const isIos = Platform.OS === 'ios';
  return {
    photoService: devicePhotoService,
    exportService: deviceExportService,
    dialogService: deviceDialogService,
    cloudStore: isIos ? createCloudKitStore() : null,
    tipStore: isIos ? createStoreKitTipStore() : null,
    analytics: deviceAnalytics,
    logger: deviceLogger,
  };
}
