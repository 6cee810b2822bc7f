import { DeviceDatePicker } from '~/components/forms/DeviceDatePicker';
import { deviceDialogService } from '~/services/deviceDialogService';
import { deviceExportService } from '~/services/deviceExportService';
import { deviceLogger } from '~/services/deviceLogger';
import { devicePhotoService } from '~/services/devicePhotoService';
import type { Services } from '~/services/services';

import { FakeAnalytics } from './fakes/FakeAnalytics';
import { FakeCloudStore } from './fakes/FakeCloudStore';
import { FakeTipStore } from './fakes/FakeTipStore';

/** The phone's own services, except for those that need an account or a store. */
export function createDevServices(): Services {
  return {
    photoService: devicePhotoService,
    exportService: deviceExportService,
    dialogService: deviceDialogService,
    DatePicker: DeviceDatePicker,
    cloudStore: new FakeCloudStore(),
    tipStore: new FakeTipStore(),
    analytics: new FakeAnalytics(),
    logger: deviceLogger,
  };
}
