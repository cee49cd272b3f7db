import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function UpgradeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Upgrade" breadcrumb="Home" />}>{null}</Screen>;
}
