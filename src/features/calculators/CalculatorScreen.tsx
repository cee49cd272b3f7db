import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function CalculatorScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Calculator" breadcrumb="Home" />}>{null}</Screen>;
}
