import type { ReactElement } from 'react';

import { DisclaimerSections } from './DisclaimerSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, ScreenScrollView } from '../../ui/Screen';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Disclaimer" breadcrumb="Settings" />}>
      <ScreenScrollView>
        <DisclaimerSections />
      </ScreenScrollView>
    </Screen>
  );
}
