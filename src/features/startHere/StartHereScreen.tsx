import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function StartHereScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="StartHere" breadcrumb="Home" />}>{null}</Screen>;
}
