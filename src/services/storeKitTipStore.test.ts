import { requireNativeModule } from 'expo';

import { TIP_TIER_IDS } from '~/types/tips';

import { createStoreKitTipStore, type NativeTipStore } from './storeKitTipStore';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const importCallCount = jest.mocked(requireNativeModule).mock.calls.length;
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
  jest.mocked(requireNativeModule).mockReset().mockReturnValue(nativeStore);
});

describe('createStoreKitTipStore', () => {
  it('requires the native module when it is called, not at import', () => {
    createStoreKitTipStore();
    expect(importCallCount).toBe(0);
    expect(jest.mocked(requireNativeModule).mock.calls).toEqual([['TipStore']]);
  });
});

describe('getTiers', () => {
  it('requests the three product ids', async () => {
    await createStoreKitTipStore().getTiers();
    expect(nativeStore.getProducts).toHaveBeenCalledWith([
      'app.nanitic.mobile.tip.small',
      'app.nanitic.mobile.tip.medium',
      'app.nanitic.mobile.tip.large',
    ]);
  });

  it('returns localized prices in tier order', async () => {
    await expect(createStoreKitTipStore().getTiers()).resolves.toEqual([
      { id: 'small', displayPrice: '0,99 €' },
      { id: 'medium', displayPrice: '2,99 €' },
      { id: 'large', displayPrice: '9,99 €' },
    ]);
  });

  it('omits a tier that the store does not offer', async () => {
    nativeStore.getProducts.mockResolvedValue([
      { id: 'app.nanitic.mobile.tip.medium', displayPrice: '$2.99' },
    ]);
    await expect(createStoreKitTipStore().getTiers()).resolves.toEqual([
      { id: 'medium', displayPrice: '$2.99' },
    ]);
  });

  it('rejects when the store offers no tier', async () => {
    nativeStore.getProducts.mockResolvedValue([]);
    await expect(createStoreKitTipStore().getTiers()).rejects.toThrow('none of productIds');
  });

  it('rejects when the request fails', async () => {
    nativeStore.getProducts.mockRejectedValue(new Error('networkError'));
    await expect(createStoreKitTipStore().getTiers()).rejects.toThrow('networkError');
  });
});

describe('purchase', () => {
  it.each(TIP_TIER_IDS)('passes the product id of tier %s', async (tierId) => {
    await createStoreKitTipStore().purchase(tierId);
    expect(nativeStore.purchaseProduct.mock.calls).toEqual([[`app.nanitic.mobile.tip.${tierId}`]]);
  });

  it.each([
    ['success', 'ok'],
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'failed'],
  ] as const)('maps StoreKit result %s to %s', async (storeKitResult, expectedResult) => {
    nativeStore.purchaseProduct.mockResolvedValue(storeKitResult);
    await expect(createStoreKitTipStore().purchase('small')).resolves.toBe(expectedResult);
  });

  it('resolves to failed when StoreKit throws', async () => {
    nativeStore.purchaseProduct.mockRejectedValue(new Error('purchaseNotAllowed'));
    await expect(createStoreKitTipStore().purchase('small')).resolves.toBe('failed');
  });
});
