import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SightLiveScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SightLive" breadcrumb="Home" />}>{null}</Screen>;
}
