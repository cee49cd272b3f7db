import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PurchaseNotice } from '../../components/pro/PurchaseNotice';
import { useIsPro } from '../../components/pro/useIsPro';
import { usePurchase } from '../../components/pro/usePurchase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PurchaseState } from '../../state/createPurchaseStore';
import { BottomBar } from '../../ui/BottomBar';
import { Button, type ButtonProps } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

function getPrimaryAction(state: PurchaseState): Pick<ButtonProps, 'label' | 'onPress'> {
  const { activeRequest, outcome, displayPrice, load, purchase } = state;
  // Buy is withheld while a payment can still complete.
  if (outcome === 'pending' || outcome === 'purchaseTimeout') return { label: 'Check again', onPress: load };
  if (displayPrice) return { label: `Buy for ${displayPrice}`, onPress: purchase };
  return { label: activeRequest ? 'Buy' : 'Try again', onPress: load };
}

/** An owner's footer makes no request, so it also works offline. */
export function UpgradeFooter(): ReactElement {
  const navigation = useAppNavigation();
  const state = usePurchase();
  const { activeRequest, outcome, storeMessage, load, restore } = state;
  const isPro = useIsPro();
  const [isInitiallyPro] = useState(isPro);

  useLayoutEffect(() => {
    if (!isInitiallyPro) load();
  }, [isInitiallyPro, load]);

  if (isPro && !activeRequest) {
    return (
      <BottomBar>
        <PurchaseNotice status={outcome === 'purchased' || outcome === 'restored' ? outcome : 'owned'} />
        <Button
          label="See the controls"
          icon="gamepad-2"
          onPress={() => navigation.navigate('Controller', undefined, { pop: true })}
        />
      </BottomBar>
    );
  }

  const status = activeRequest ?? outcome;
  const disabled = activeRequest !== undefined;
  return (
    <BottomBar>
      {status && <PurchaseNotice status={status} storeMessage={storeMessage} />}
      <View style={styles.buttons}>
        <Button
          label="Restore"
          variant="secondary"
          disabled={disabled}
          onPress={restore}
          style={styles.restore}
        />
        <Button {...getPrimaryAction(state)} disabled={disabled} style={layout.fill} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  restore: { paddingHorizontal: SPACING.lg },
});
