import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function LimitTableScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="LimitTable" breadcrumb="Home" />}>{null}</Screen>;
}
