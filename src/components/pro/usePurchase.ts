import { useState } from 'react';
import { useStore } from 'zustand';

import { createPurchaseStore, type PurchaseState } from '../../state/createPurchaseStore';
import { useAppContext } from '../../state/hooks';

export function usePurchase(): PurchaseState {
  const context = useAppContext();
  const [store] = useState(() => createPurchaseStore(context));
  return useStore(store);
}
