import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';

import { expoBilling } from '../../src/platform/billing/expoBilling';
import { createNativeError, createPurchase, nativeStore, PRODUCT } from '../fixtures/nativeStore';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), isAirplaneModeEnabledAsync: jest.fn() }));
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const getStore = () => jest.requireActual('../fixtures/nativeStore').nativeStore;
  return {
    ...core,
    requireNativeModule: (name) => (name === 'ExpoIap' ? getStore() : core.requireNativeModule(name)),
  };
});

const IS_IOS = Platform.OS === 'ios';

beforeEach(() => {
  nativeStore.reset();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  isAirplaneModeEnabledAsync.mockResolvedValue(false);
});

/** Both platforms emit the purchase and also return it. */
function completeNextPurchase(purchase = createPurchase()) {
  nativeStore.requestPurchase.mockImplementation(async () => {
    nativeStore.emit('purchase-updated', purchase);
    return IS_IOS ? purchase : [purchase];
  });
}

/** Both platforms emit the error and also reject with it. */
function failNextPurchase(fields) {
  const error = { productId: 'pro_unlock', message: 'Store text', ...fields };
  nativeStore.requestPurchase.mockImplementation(async () => {
    nativeStore.emit('purchase-error', error);
    throw createNativeError(error);
  });
}

describe('fetchProduct', () => {
  it("returns the store's localised price", async () => {
    await expect(expoBilling.fetchProduct()).resolves.toEqual({
      productId: 'pro_unlock',
      displayPrice: '4,99 €',
    });
  });

  it('rejects as unavailable when the store does not have the product', async () => {
    nativeStore.fetchProducts.mockResolvedValue(IS_IOS ? [] : [{ ...PRODUCT, displayPrice: '' }]);
    await expect(expoBilling.fetchProduct()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('rejects as unavailable when the query fails', async () => {
    nativeStore.fetchProducts.mockRejectedValue(createNativeError({ code: 'query-product' }));
    await expect(expoBilling.fetchProduct()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('connects again after a failed connection', async () => {
    nativeStore.initConnection.mockRejectedValueOnce(createNativeError({ code: 'init-connection' }));
    await expect(expoBilling.fetchProduct()).rejects.toMatchObject({ reason: 'unavailable' });
    await expect(expoBilling.fetchProduct()).resolves.toBeDefined();
  });
});

describe('purchase', () => {
  it('resolves as owned', async () => {
    completeNextPurchase();
    await expect(expoBilling.purchase()).resolves.toMatchObject({ productId: 'pro_unlock', owned: true });
  });

  it('finishes the transaction without consuming it', async () => {
    const purchase = createPurchase();
    completeNextPurchase(purchase);
    await expoBilling.purchase();
    expect(nativeStore.finish.mock.calls).toEqual([IS_IOS ? [purchase, false] : ['token']]);
  });

  it('resolves as owned when finishing the transaction fails', async () => {
    completeNextPurchase();
    nativeStore.finish.mockRejectedValue(createNativeError({ code: 'service-error' }));
    await expect(expoBilling.purchase()).resolves.toMatchObject({ owned: true });
  });

  it('resolves as pending, and finishes nothing, while the payment awaits approval', async () => {
    if (IS_IOS) failNextPurchase({ code: 'deferred-payment' });
    else completeNextPurchase(createPurchase({ purchaseState: 'pending' }));
    await expect(expoBilling.purchase()).resolves.toMatchObject({ owned: false, isPending: true });
    expect(nativeStore.finish).not.toHaveBeenCalled();
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['network-error', 'offline'],
    ['already-owned', 'duplicate'],
    ['billing-unavailable', 'notAllowed'],
    ['item-unavailable', 'unavailable'],
    ['transaction-validation-failed', 'unknown'],
  ])('rejects the error %s as %s', async (code, reason) => {
    failNextPurchase({ code });
    await expect(expoBilling.purchase()).rejects.toMatchObject({ reason, message: 'Store text' });
  });

  it('rejects an error whose event has no productId', async () => {
    failNextPurchase({ code: 'not-prepared', productId: undefined });
    await expect(expoBilling.purchase()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('removes its listeners when it ends', async () => {
    failNextPurchase({ code: 'user-cancelled' });
    await expoBilling.purchase().catch(() => undefined);
    expect(nativeStore.getListenerCount()).toBe(0);
  });
});

describe('getPurchases', () => {
  it('finishes a purchase that an earlier launch left unfinished', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase()]);
    await expect(expoBilling.getPurchases()).resolves.toMatchObject({ owned: true });
    expect(nativeStore.finish).toHaveBeenCalledTimes(1);
  });

  it('ignores another product', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase({ productId: 'other' })]);
    await expect(expoBilling.getPurchases()).resolves.toMatchObject({ owned: false, isPending: false });
  });

  it('rejects when the query fails', async () => {
    nativeStore.getAvailableItems.mockRejectedValue(createNativeError({ code: 'service-error' }));
    await expect(expoBilling.getPurchases()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('does not prompt for a password', async () => {
    await expoBilling.getPurchases();
    expect(nativeStore.syncIOS).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('returns the purchase of the account', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase()]);
    await expect(expoBilling.restore()).resolves.toMatchObject({ owned: true });
  });
});

describe('subscribeToPurchases', () => {
  it.each([
    ['purchased', 1],
    ['pending', 0],
  ])('reports and finishes a %s purchase %i times', (purchaseState, expectedCount) => {
    const listener = jest.fn();
    expoBilling.subscribeToPurchases(listener);
    nativeStore.emit('purchase-updated', createPurchase({ purchaseState }));
    expect([listener.mock.calls.length, nativeStore.finish.mock.calls.length]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });
});

if (IS_IOS) {
  describe('on iOS', () => {
    it('rejects as offline without calling the store', async () => {
      getNetworkStateAsync.mockResolvedValue({ isConnected: false });
      await expect(expoBilling.getPurchases()).rejects.toMatchObject({ reason: 'offline' });
      expect(nativeStore.initConnection).not.toHaveBeenCalled();
    });

    it('rejects as not allowed when the device restricts payments', async () => {
      nativeStore.initConnection.mockResolvedValue(false);
      await expect(expoBilling.fetchProduct()).rejects.toMatchObject({ reason: 'notAllowed' });
    });

    it('resolves a repeated purchase, which has no event', async () => {
      nativeStore.requestPurchase.mockResolvedValue(createPurchase());
      await expect(expoBilling.purchase()).resolves.toMatchObject({ owned: true });
    });

    it("ignores another call's error event during a purchase", async () => {
      nativeStore.requestPurchase.mockImplementation(async () => {
        nativeStore.emit('purchase-error', { code: 'query-product', message: 'Store text' });
        return createPurchase();
      });
      await expect(expoBilling.purchase()).resolves.toMatchObject({ owned: true });
    });

    it('rejects a restore as cancelled when the password prompt is dismissed', async () => {
      nativeStore.syncIOS.mockRejectedValue(createNativeError({ code: 'user-cancelled' }));
      await expect(expoBilling.restore()).rejects.toMatchObject({ reason: 'cancelled' });
    });
  });
} else {
  describe('on Android', () => {
    it('reaches the store although the app itself has no network', async () => {
      getNetworkStateAsync.mockResolvedValue({ isConnected: false });
      isAirplaneModeEnabledAsync.mockResolvedValue(true);
      await expect(expoBilling.fetchProduct()).resolves.toBeDefined();
    });

    it('rejects an unavailable store as offline in airplane mode', async () => {
      isAirplaneModeEnabledAsync.mockResolvedValue(true);
      nativeStore.fetchProducts.mockRejectedValue(createNativeError({ code: 'service-error' }));
      await expect(expoBilling.fetchProduct()).rejects.toMatchObject({ reason: 'offline' });
    });

    it('rejects insufficient funds as declined', async () => {
      failNextPurchase({
        code: 'billing-unavailable',
        subResponseCodeAndroid: 'payment-declined-due-to-insufficient-funds',
      });
      await expect(expoBilling.purchase()).rejects.toMatchObject({ reason: 'declined' });
    });

    it('waits for the event after the request has returned no purchase', async () => {
      nativeStore.requestPurchase.mockImplementation(async () => {
        setImmediate(() => nativeStore.emit('purchase-updated', createPurchase()));
        return [];
      });
      await expect(expoBilling.purchase()).resolves.toMatchObject({ owned: true });
    });

    it('does not acknowledge a purchase twice', async () => {
      nativeStore.getAvailableItems.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: true })]);
      await expoBilling.getPurchases();
      expect(nativeStore.finish).not.toHaveBeenCalled();
    });
  });
}
