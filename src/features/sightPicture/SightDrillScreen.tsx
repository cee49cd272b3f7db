import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SightDrillScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SightDrill" breadcrumb="Home" />}>{null}</Screen>;
}
