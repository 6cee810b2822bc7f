export const TIP_TIER_IDS = ['small', 'medium', 'large'] as const;

export type TipTierId = (typeof TIP_TIER_IDS)[number];

export interface TipTier {
  id: TipTierId;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
}

/** `pending` is a purchase that awaits approval, such as Ask to Buy. */
export type PurchaseResult = 'ok' | 'cancelled' | 'failed' | 'pending';

export interface TipStore {
  /** Resolves to the tiers in `TIP_TIER_IDS` order. Rejects when the store offers none. */
  getTiers(): Promise<TipTier[]>;
  /** Never rejects: an error resolves to `failed`. */
  purchase(tierId: TipTierId): Promise<PurchaseResult>;
}
