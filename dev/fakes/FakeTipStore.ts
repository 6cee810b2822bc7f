import type { PurchaseResult, TipStore, TipTier } from '~/types/tips';

export class FakeTipStore implements TipStore {
  purchaseResult: PurchaseResult = 'ok';

  async getTiers(): Promise<TipTier[]> {
    return [
      { id: 'small', displayPrice: '$0.99' },
      { id: 'medium', displayPrice: '$2.99' },
      { id: 'large', displayPrice: '$9.99' },
    ];
  }

  async purchase(): Promise<PurchaseResult> {
    return this.purchaseResult;
  }
}
