import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SearchScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Search" breadcrumb="Home" />}>{null}</Screen>;
}
