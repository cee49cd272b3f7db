import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { PurchaseNotice } from './PurchaseNotice';
import { useIsPro } from './useIsPro';
import { usePurchase } from './usePurchase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

/** The Pro section of Settings. */
export function ProSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isPro = useIsPro();
  const { activeRequest, outcome, storeMessage, restore } = usePurchase();
  return (
    <>
      <ListCard>
        <ListRow
          icon={isPro ? 'badge-check' : 'sparkles'}
          title={isPro ? 'Pro' : 'Upgrade to Pro'}
          description={isPro ? 'Unlocked' : 'Taxi and run checklists with a controller'}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          icon="gamepad-2"
          title="Controller"
          description="What each button does"
          onPress={() => navigation.navigate('Controller')}
        />
        <ListRow
          icon="history"
          title="Restore purchases"
          accessory={
            activeRequest ? <ActivityIndicator aria-label="Restoring" color={colors.accent} /> : null
          }
          onPress={restore}
        />
      </ListCard>
      {outcome && <PurchaseNotice status={outcome} storeMessage={storeMessage} />}
    </>
  );
}
