import { TIP_TIER_IDS } from '~/types/tips';

import { createStoreKitTipStore, type NativeTipStore } from './storeKitTipStore';
import { FakeLogger } from '../../dev/fakes/FakeLogger';

let tipStore;
let nativeStore: jest.Mocked<NativeTipStore>;

beforeEach(() => {
  nativeStore = {
    getProducts: jest.fn().mockResolvedValue([
      { id: 'app.nanitic.mobile.tip.large', displayPrice: '9,99 €' },
      { id: 'app.nanitic.mobile.tip.small', displayPrice: '0,99 €' },
      { id: 'app.nanitic.mobile.tip.medium', displayPrice: '2,99 €' },
    ]),
    purchaseProduct: jest.fn().mockResolvedValue('success'),
  };
  tipStore = createStoreKitTipStore(nativeStore, new FakeLogger());
});

describe('getTiers', () => {
  test('requests the three product ids', async () => {
    await tipStore.getTiers();
    expect(nativeStore.getProducts).toHaveBeenCalledWith([
      'app.nanitic.mobile.tip.small',
      'app.nanitic.mobile.tip.medium',
      'app.nanitic.mobile.tip.large',
    ]);
  });

  test('returns localized prices in tier order', async () => {
    await expect(tipStore.getTiers()).resolves.toEqual([
      { id: 'small', displayPrice: '0,99 €' },
      { id: 'medium', displayPrice: '2,99 €' },
      { id: 'large', displayPrice: '9,99 €' },
    ]);
  });

  test('omits a tier that the store does not offer', async () => {
    nativeStore.getProducts.mockResolvedValue([
      { id: 'app.nanitic.mobile.tip.medium', displayPrice: '$2.99' },
    ]);
    await expect(tipStore.getTiers()).resolves.toEqual([{ id: 'medium', displayPrice: '$2.99' }]);
  });

  test('rejects when the store offers no tier', async () => {
    nativeStore.getProducts.mockResolvedValue([]);
    await expect(tipStore.getTiers()).rejects.toThrow('none of productIds');
  });

  test('rejects when the request fails', async () => {
    nativeStore.getProducts.mockRejectedValue(new Error('networkError'));
    await expect(tipStore.getTiers()).rejects.toThrow('networkError');
  });
});

describe('purchase', () => {
  test.each(TIP_TIER_IDS)('passes the product id of tier %s', async (tierId) => {
    await tipStore.purchase(tierId);
    expect(nativeStore.purchaseProduct.mock.calls).toEqual([[`app.nanitic.mobile.tip.${tierId}`]]);
  });

  test.each([
    ['success', 'ok'],
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'failed'],
  ] as const)('maps StoreKit result %s to %s', async (storeKitResult, expectedResult) => {
    nativeStore.purchaseProduct.mockResolvedValue(storeKitResult);
    await expect(tipStore.purchase('small')).resolves.toBe(expectedResult);
  });

  test('resolves to failed when StoreKit throws', async () => {
    nativeStore.purchaseProduct.mockRejectedValue(new Error('purchaseNotAllowed'));
    await expect(tipStore.purchase('small')).resolves.toBe('failed');
  });
});
