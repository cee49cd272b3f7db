import { createPurchaseStore, STORE_TIMEOUT_MS } from '../../src/state/createPurchaseStore';
import { createBillingContext } from '../fixtures/billingContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

function createStoreWith(settings, entitlement) {
  const context = createBillingContext(settings, entitlement);
  return { ...context, getState: createPurchaseStore(context).getState };
}

describe('createPurchaseStore', () => {
  it('keeps a request active until the timeout', () => {
    const { getState } = createStoreWith({ connection: 'slow' });
    getState().restore();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS - 1);
    expect(getState().activeRequest).toBe('restore');
  });

  it('does not report a timeout after the store has answered', async () => {
    const { getState } = createStoreWith();
    getState().restore();
    await flushPromises();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    expect(getState().outcome).toBe('nothingToRestore');
  });

  it('replaces the timeout by the late result', async () => {
    const { getState, billing } = createStoreWith({ connection: 'slow', purchaseResult: 'cancelled' });
    getState().purchase();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    billing.settings.setState({ connection: 'online' });
    await flushPromises();
    expect(getState().outcome).toBe('cancelled');
  });

  it('keeps the outcome of a newer request when an older one answers', async () => {
    const { getState, billing } = createStoreWith();
    const slowCall = Promise.withResolvers();
    jest.spyOn(billing, 'purchase').mockReturnValue(slowCall.promise);
    getState().purchase();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    getState().restore();
    await flushPromises();
    slowCall.reject(new Error('Simulated store failure'));
    await flushPromises();
    expect(getState().outcome).toBe('nothingToRestore');
  });

  it('starts one purchase for a double tap', () => {
    const { getState, billing } = createStoreWith();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    getState().purchase();
    getState().purchase();
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('keeps Pro when a restore finds nothing', async () => {
    const { getState, getEntitlement } = createStoreWith({}, { pro: true, source: 'store' });
    getState().restore();
    await flushPromises();
    expect(getEntitlement().pro).toBe(true);
  });
});
