import { DeviceDatePicker } from '~/components/forms/DeviceDatePicker';
import { createCloudKitStore } from '~/services/cloud/cloudKitStore';
import { LOCAL_SERVICES } from '~/services/deviceServices';
import type { Services } from '~/services/services';

import { FakeAnalytics } from './fakes/FakeAnalytics';
import { FakeCloudKit } from './fakes/FakeCloudKit';
import { FakeTipStore } from './fakes/FakeTipStore';

/** The device services, with fakes for CloudKit, StoreKit and analytics. */
export function createDevServices(): Services {
  return {
    ...LOCAL_SERVICES,
    DatePicker: DeviceDatePicker,
    cloudStore: createCloudKitStore(new FakeCloudKit()),
    previewStore: null,
    tipStore: new FakeTipStore(),
    analytics: new FakeAnalytics(),
  };
}
