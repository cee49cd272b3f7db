import { setImmediate as flushPromises } from 'node:timers/promises';

import { monitorEntitlement } from '../../src/state/entitlement';
import { createBillingContext } from '../fixtures/billingContext';

const RESTORED_PRO = { pro: true, source: 'restore' };

async function startMonitor(context) {
  const stopMonitoring = monitorEntitlement(context);
  await flushPromises();
  return { ...context, stopMonitoring };
}

describe('the first check', () => {
  it.each(['offline', 'unavailable', 'slow'])('keeps Pro while the store is %s', async (connection) => {
    const { getEntitlement } = await startMonitor(createBillingContext({ connection }, RESTORED_PRO));
    expect(getEntitlement()).toBe(RESTORED_PRO);
  });

  it('removes Pro after a confirmed refund', async () => {
    const { getEntitlement } = await startMonitor(createBillingContext({}, RESTORED_PRO));
    expect(getEntitlement().pro).toBe(false);
  });

  it('keeps Pro when the purchase list is empty and the product query fails', async () => {
    const context = createBillingContext({}, RESTORED_PRO);
    jest.spyOn(context.billing, 'fetchProduct').mockRejectedValue(new Error('Simulated store failure'));
    expect((await startMonitor(context)).getEntitlement()).toBe(RESTORED_PRO);
  });

  it('keeps Pro that is verified again while the check runs', async () => {
    const context = createBillingContext({}, RESTORED_PRO);
    monitorEntitlement(context);
    await context.actions.saveEntitlement({ pro: true, source: 'store' });
    await flushPromises();
    expect(context.getEntitlement().pro).toBe(true);
  });

  it('keeps the source of a verified entitlement', async () => {
    const { getEntitlement } = await startMonitor(createBillingContext({ account: 'owned' }, RESTORED_PRO));
    expect(getEntitlement()).toEqual(RESTORED_PRO);
  });

  it.each(['notOwned', 'pending'])('writes nothing for a new user whose account is %s', async (account) => {
    const { getEntitlement } = await startMonitor(createBillingContext({ account }));
    expect(getEntitlement()).toBeNull();
  });
});

describe('after the first check', () => {
  it('a purchase event unlocks Pro', async () => {
    const { billing, getEntitlement } = await startMonitor(createBillingContext({ account: 'pending' }));
    billing.settings.setState({ account: 'owned' });
    expect(getEntitlement().pro).toBe(true);
  });

  it('a return to the foreground finds a purchase that sent no event', async () => {
    const context = await startMonitor(createBillingContext({ connection: 'offline', account: 'owned' }));
    context.billing.settings.setState({ connection: 'online' });
    context.services.lifecycle.moveToForeground();
    await flushPromises();
    expect(context.getEntitlement().pro).toBe(true);
  });

  it('a return to the foreground does not remove Pro', async () => {
    const context = await startMonitor(createBillingContext({ account: 'owned' }));
    context.billing.settings.setState({ account: 'notOwned' });
    context.services.lifecycle.moveToForeground();
    await flushPromises();
    expect(context.getEntitlement().pro).toBe(true);
  });

  it('a return to the foreground reads the purchases of a Pro user, which finishes an unfinished one', async () => {
    const context = await startMonitor(createBillingContext({ account: 'owned' }));
    const getPurchases = jest.spyOn(context.billing, 'getPurchases');
    context.services.lifecycle.moveToForeground();
    expect(getPurchases).toHaveBeenCalledTimes(1);
  });

  it('a stopped monitor ignores purchases', async () => {
    const { billing, getEntitlement, stopMonitoring } = await startMonitor(createBillingContext());
    stopMonitoring();
    billing.settings.setState({ account: 'owned' });
    expect(getEntitlement()).toBeNull();
  });
});
