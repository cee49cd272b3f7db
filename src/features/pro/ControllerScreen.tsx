import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function ControllerScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Controller" breadcrumb="Home" />}>{null}</Screen>;
}
