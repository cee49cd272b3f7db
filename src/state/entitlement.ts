import type { AppContext } from './createAppContext';
import type { UserData } from '../domain/userData/userData';

export function selectIsPro({ entitlement }: UserData): boolean {
  return entitlement?.pro === true;
}

/** Rejects if the store does not answer, and the stored entitlement then stays. */
async function recheckEntitlement({
  services: { billing },
  userDataStore,
  actions,
}: AppContext): Promise<void> {
  const { entitlement } = userDataStore.getState();
  const { owned } = await billing.getPurchases();
  if (owned) {
    await actions.saveEntitlement({ pro: true, source: entitlement?.pro ? entitlement.source : 'store' });
  } else if (entitlement?.pro) {
    // An empty list proves a refund only if the store is reachable.
    await billing.fetchProduct();
    const isUnchanged = userDataStore.getState().entitlement === entitlement;
    if (isUnchanged) await actions.saveEntitlement({ pro: false, source: 'store' });
  }
}

/**
 * Re-checks the entitlement now, then unlocks Pro for each purchase that completes until the returned function
 * is called. Only the first check can remove Pro.
 */
export function monitorEntitlement(context: AppContext): () => void {
  const { services, userDataStore, actions } = context;
  const unlockPro = (): void => void actions.saveEntitlement({ pro: true, source: 'store' });

  async function unlockIfOwned(): Promise<void> {
    const { owned } = await services.billing.getPurchases();
    if (owned && !selectIsPro(userDataStore.getState())) unlockPro();
  }

  const unsubscribeFromPurchases = services.billing.subscribeToPurchases(unlockPro);
  // Google Play sends no event for a payment that completes while the app is in the background. With Pro, the
  // call retries a failed acknowledgement, because the process can outlive Google's limit of 3 days.
  const unsubscribeFromActivity = services.lifecycle.subscribeToActivity((isActive) => {
    if (isActive) unlockIfOwned().catch(() => undefined);
  });
  recheckEntitlement(context).catch(() => undefined);

  return () => {
    unsubscribeFromPurchases();
    unsubscribeFromActivity();
  };
}
