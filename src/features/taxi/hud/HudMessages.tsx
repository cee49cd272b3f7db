import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Advisories, selectHasAdvisoryMessage } from './Advisories';
import { QualityOffer } from './QualityOffer';
import { useControllerMessage } from './useControllerMessage';
import { SPACING } from '../../../ui/tokens';
import type { TaxiSession } from '../createTaxiSession';

interface HudMessagesProps {
  session: TaxiSession;
  controlMessage: ReactElement | undefined;
}

/**
 * Shows one message, since two overflow a small screen: an advisory, `controlMessage`, a message about the
 * controller or the quality offer.
 */
export function HudMessages({ session, controlMessage }: HudMessagesProps): ReactElement {
  const hasAdvisoryMessage = useStore(session.hudStore, selectHasAdvisoryMessage);
  const controllerMessage = useControllerMessage(session);
  const message = controlMessage ?? controllerMessage;
  return (
    <View style={styles.messages}>
      <Advisories session={session} />
      {!hasAdvisoryMessage && message}
      <QualityOffer session={session} isHidden={hasAdvisoryMessage || message !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  messages: { pointerEvents: 'box-none', alignItems: 'center', gap: SPACING.sm },
});
