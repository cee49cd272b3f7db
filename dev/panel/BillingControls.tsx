import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceRow } from './PanelRow';
import type { FakeBillingService } from '../createFakeBillingService';

export function BillingControls({ billing: { settings } }: { billing: FakeBillingService }): ReactElement {
  const state = useStore(settings);
  return (
    <>
      <ChoiceRow
        label="Store"
        values={['online', 'slow', 'offline', 'unavailable'] as const}
        value={state.connection}
        onChange={(connection) => settings.setState({ connection })}
      />
      <ChoiceRow
        label="Account"
        values={['notOwned', 'pending', 'owned'] as const}
        value={state.account}
        onChange={(account) => settings.setState({ account })}
      />
      <ChoiceRow
        label="Buy result"
        values={['owned', 'pending', 'cancelled', 'declined', 'notAllowed', 'duplicate', 'unknown'] as const}
        value={state.purchaseResult}
        onChange={(purchaseResult) => settings.setState({ purchaseResult })}
      />
    </>
  );
}
