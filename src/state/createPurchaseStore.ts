import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppContext } from './createAppContext';
import { BillingError, type BillingFailure } from '../domain/billing/billingError';
import type { Ownership } from '../domain/billing/purchase';
import type { Entitlement } from '../domain/userData/userData';

export const STORE_TIMEOUT_MS = 10_000;

export type PurchaseOutcome =
  | BillingFailure
  | 'timeout'
  | 'purchaseTimeout'
  | 'pending'
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'notSaved';

export type PurchaseRequest = 'load' | 'purchase' | 'restore';

interface RequestResult {
  /** Of the last request. Undefined while one is active, and after a load that has nothing to report. */
  outcome: PurchaseOutcome | undefined;
  /** The store's own text for a failure. */
  storeMessage?: string;
}

export interface PurchaseState extends RequestResult {
  activeRequest: PurchaseRequest | undefined;
  displayPrice: string | undefined;
  /** Fetches the price, and finds a purchase that is already owned or pending. */
  load: () => void;
  purchase: () => void;
  restore: () => void;
}

function getFailureResult(error: unknown): RequestResult {
  return error instanceof BillingError
    ? { outcome: error.reason, storeMessage: error.message }
    : { outcome: 'unknown' };
}

/** One screen's requests to the store. A request outlives its timeout and its screen, and still unlocks Pro. */
export function createPurchaseStore({ services: { billing }, actions }: AppContext): StoreApi<PurchaseState> {
  let requestCount = 0;

  async function saveOwnership(
    { owned, isPending }: Ownership,
    source: Entitlement['source'],
    outcomes: { owned?: PurchaseOutcome; notOwned?: PurchaseOutcome } = {},
  ): Promise<PurchaseOutcome | undefined> {
    if (!owned) return isPending ? 'pending' : outcomes.notOwned;
    return (await actions.saveEntitlement({ pro: true, source })) ? outcomes.owned : 'notSaved';
  }

  return createStore((set, get) => {
    async function runRequest(
      request: PurchaseRequest,
      getOutcome: () => Promise<PurchaseOutcome | undefined>,
    ): Promise<void> {
      if (get().activeRequest) return;
      const requestNumber = ++requestCount;
      set({ activeRequest: request, outcome: undefined, storeMessage: undefined });
      const timeoutId = setTimeout(
        () =>
          set({ activeRequest: undefined, outcome: request === 'purchase' ? 'purchaseTimeout' : 'timeout' }),
        STORE_TIMEOUT_MS,
      );
      const result = await getOutcome().then((outcome) => ({ outcome }), getFailureResult);
      clearTimeout(timeoutId);
      if (requestNumber === requestCount) set({ activeRequest: undefined, ...result });
    }

    return {
      activeRequest: undefined,
      outcome: undefined,
      displayPrice: undefined,
      load: () =>
        void runRequest('load', async () => {
          set({ displayPrice: (await billing.fetchProduct()).displayPrice });
          return saveOwnership(await billing.getPurchases(), 'store');
        }),
      purchase: () =>
        void runRequest('purchase', async () =>
          saveOwnership(await billing.purchase(), 'store', { owned: 'purchased', notOwned: 'unknown' }),
        ),
      restore: () =>
        void runRequest('restore', async () =>
          saveOwnership(await billing.restore(), 'restore', {
            owned: 'restored',
            notOwned: 'nothingToRestore',
          }),
        ),
    };
  });
}
