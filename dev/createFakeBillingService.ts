import { createStore, type StoreApi } from 'zustand/vanilla';

import { BillingError, type BillingFailure } from '../src/domain/billing/billingError';
import { PRO_PRODUCT_ID, type Ownership } from '../src/domain/billing/purchase';
import type { BillingService } from '../src/services/billing';

export interface FakeBillingSettings {
  /** 'slow' holds each call until the setting changes. */
  connection: 'online' | 'slow' | 'offline' | 'unavailable';
  /** A change to 'owned' emits a purchase. A change away from it is a refund, which emits nothing. */
  account: 'notOwned' | 'pending' | 'owned';
  purchaseResult: 'owned' | 'pending' | Exclude<BillingFailure, 'offline' | 'unavailable'>;
}

export interface FakeBillingService extends BillingService {
  settings: StoreApi<FakeBillingSettings>;
}

const DEFAULT_SETTINGS: FakeBillingSettings = {
  connection: 'online',
  account: 'notOwned',
  purchaseResult: 'owned',
};

export function createFakeBillingService(
  initialSettings: Partial<FakeBillingSettings> = {},
): FakeBillingService {
  const settings = createStore(() => ({ ...DEFAULT_SETTINGS, ...initialSettings }));

  function waitForSettingsChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = settings.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connect(): Promise<void> {
    while (settings.getState().connection === 'slow') await waitForSettingsChange();
    const { connection } = settings.getState();
    if (connection === 'offline' || connection === 'unavailable') {
      throw new BillingError(connection, `The fake store's connection is "${connection}"`);
    }
  }

  async function getPurchases(): Promise<Ownership> {
    await connect();
    const { account } = settings.getState();
    return { productId: PRO_PRODUCT_ID, owned: account === 'owned', isPending: account === 'pending' };
  }

  return {
    settings,
    getPurchases,
    restore: getPurchases,
    async fetchProduct() {
      await connect();
      return { productId: PRO_PRODUCT_ID, displayPrice: '€4.99' };
    },
    async purchase() {
      await connect();
      const { purchaseResult } = settings.getState();
      if (purchaseResult !== 'owned' && purchaseResult !== 'pending') {
        throw new BillingError(purchaseResult, 'The purchase could not be completed.');
      }
      settings.setState({ account: purchaseResult });
      return getPurchases();
    },
    subscribeToPurchases: (listener) =>
      settings.subscribe(({ account, connection }, previous) => {
        if (account === 'owned' && previous.account !== 'owned' && connection === 'online') listener();
      }),
  };
}
