import type { ReactElement } from 'react';

import { DisclaimerSections } from './DisclaimerSections';
import { AppTitle } from '../../components/AppTitle';
import { useAppContext, useSetting } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function DisclaimerGateScreen(): ReactElement {
  const { actions } = useAppContext();
  const isFirstLaunch = useSetting('disclaimerAcceptedVersion') === 0;
  const footer = (
    <BottomBar>
      <Button label="Accept" icon="check" onPress={actions.acceptDisclaimer} />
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
        <DisclaimerSections />
      </ScreenScrollView>
    </Screen>
  );
}
