import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function ReferenceScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Reference" breadcrumb="Home" />}>{null}</Screen>;
}
