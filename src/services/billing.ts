import type { Ownership, Product } from '../domain/billing/purchase';

/** The platform store, for the Pro product. Each call rejects with a `BillingError`, and has no timeout. */
export interface BillingService {
  fetchProduct: () => Promise<Product>;
  /** Shows the store's payment sheet. Resolves when the product is owned or its payment is pending. */
  purchase: () => Promise<Ownership>;
  /** Can prompt for the account's password, so only a tap may call it. */
  restore: () => Promise<Ownership>;
  /** Reads the current purchases without a prompt. On iOS a failure can also resolve as not owned. */
  getPurchases: () => Promise<Ownership>;
  /** Reports each completed purchase, such as an approved pending one. Returns the function that unsubscribes. */
  subscribeToPurchases: (listener: () => void) => () => void;
}
