import { Platform } from 'react-native';

import { createDeviceServices } from './deviceServices';

jest.mock('./cloud/cloudKitStore', () => ({ createCloudKitStore: () => 'CloudKit' }));
jest.mock('./storeKitTipStore', () => ({ createStoreKitTipStore: () => 'StoreKit' }));

test('only iOS gets a cloud store and a tip store', () => {
  const expectedStores = {
    ios: { cloudStore: 'CloudKit', tipStore: 'StoreKit' },
    android: { cloudStore: null, tipStore: null },
  };

  expect(createDeviceServices()).toMatchObject(expectedStores[Platform.OS]);
});
