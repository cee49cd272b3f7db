import { useState } from 'react';
import { useStore } from 'zustand';

import { useIsPro } from './useIsPro';
import { createPurchaseStore, type PurchaseState } from '../../state/createPurchaseStore';
import { useAppContext } from '../../state/hooks';

export function usePurchase(): PurchaseState {
  const context = useAppContext();
  const [store] = useState(() => createPurchaseStore(context));
  const state = useStore(store);
  // monitorEntitlement receives a payment that completes after its request.
  const isPaidLate = useIsPro() && (state.outcome === 'pending' || state.outcome === 'purchaseTimeout');
  return isPaidLate ? { ...state, outcome: 'purchased' } : state;
}
