import type { ReactElement } from 'react';

import { DISCLAIMER_SECTIONS } from '../../components/disclaimerText';
import { InfoSections } from '../../components/InfoSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, ScreenScrollView } from '../../ui/Screen';

export function DisclaimerScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Disclaimer" breadcrumb="Settings" />}>
      <ScreenScrollView>
        <InfoSections sections={DISCLAIMER_SECTIONS} />
      </ScreenScrollView>
    </Screen>
  );
}
