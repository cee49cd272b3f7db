import type { ReactElement } from 'react';

import { AppTitle } from '../../components/AppTitle';
import { DISCLAIMER_SECTIONS } from '../../components/disclaimerText';
import { InfoSections } from '../../components/InfoSections';
import { useAppContext, useSetting } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function DisclaimerGateScreen(): ReactElement {
  const { actions, disclaimerStore } = useAppContext();
  const isFirstLaunch = useSetting('disclaimerAcceptedVersion') === 0;

  function accept(): void {
    disclaimerStore.setState({ isAccepted: true });
    void actions.acceptDisclaimer();
  }

  const footer = (
    <BottomBar>
      <Button label="Accept" icon="check" onPress={accept} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <AppTitle />
        <Text color="textSecondary">
          {isFirstLaunch
            ? 'Three things to know before your first flight.'
            : 'The content has been updated. Please read this again.'}
        </Text>
        <InfoSections sections={DISCLAIMER_SECTIONS} />
      </ScreenScrollView>
    </Screen>
  );
}
