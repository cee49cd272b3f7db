import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseError,
} from 'expo-iap';

import { callStore } from './callStore';
import { BillingError } from '../../domain/billing/billingError';
import { PRO_PRODUCT_ID, type Ownership, type Product } from '../../domain/billing/purchase';
import type { BillingService } from '../../services/billing';

function isProPurchase(purchase: Purchase): boolean {
  return purchase.productId === PRO_PRODUCT_ID;
}

/** Google refunds a purchase that is unfinished after 3 days. Each `getPurchases` retries a failure. */
function finishPurchase(purchase: Purchase): void {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

/** Finishes the paid Pro purchases among `purchases`, and returns the ownership that they give. */
function acceptPurchases(purchases: Purchase[]): Ownership {
  const proPurchases = purchases.filter(isProPurchase);
  const paidPurchases = proPurchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  paidPurchases.forEach(finishPurchase);
  const owned = paidPurchases.length > 0;
  const isPending = !owned && proPurchases.some(({ purchaseState }) => purchaseState === 'pending');
  return { productId: PRO_PRODUCT_ID, owned, isPending };
}

async function fetchProduct(): Promise<Product> {
  const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' })) ?? [];
  // Google Play lists a product that it has not found, with an empty price.
  if (!product?.displayPrice) throw new BillingError('unavailable', `No product "${PRO_PRODUCT_ID}"`);
  return { productId: product.id, displayPrice: product.displayPrice };
}

/** Settles on the first of the events and the call's own result: iOS omits the event of a repeated purchase. */
function requestProPurchase(): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function handlePurchase(purchase: Purchase | null): void {
      if (purchase && isProPurchase(purchase)) resolve(purchase);
    }
    subscriptions.push(
      purchaseUpdatedListener(handlePurchase),
      // iOS also emits the errors of other calls, which have no productId.
      purchaseErrorListener((error) => error.productId === PRO_PRODUCT_ID && reject(error)),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).then((result) => [result].flat().forEach(handlePurchase), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchasePro(): Promise<Ownership> {
  try {
    return acceptPurchases([await requestProPurchase()]);
  } catch (error) {
    // iOS reports a pending payment, such as Ask to Buy, as an error.
    if ((error as PurchaseError).code !== ErrorCode.DeferredPayment) throw error;
    return { productId: PRO_PRODUCT_ID, owned: false, isPending: true };
  }
}

async function getPurchases(): Promise<Ownership> {
  return acceptPurchases(await getAvailablePurchases());
}

// With Metro's inline requires, expo-iap is evaluated at the first call.
export const expoBilling: BillingService = {
  fetchProduct: () => callStore(fetchProduct),
  purchase: () => callStore(purchasePro),
  restore: () => callStore(() => restorePurchases().then(getPurchases)),
  getPurchases: () => callStore(getPurchases),
  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (acceptPurchases([purchase]).owned) listener();
    });
    return () => subscription.remove();
  },
};
