/** The one-time product in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'pro_unlock';

export interface Product {
  productId: string;
  /** In the currency and format of the user's store. */
  displayPrice: string;
}

/** What the user's store account holds. */
export interface Ownership {
  productId: string;
  owned: boolean;
  /** True while a payment awaits approval. */
  isPending: boolean;
}
