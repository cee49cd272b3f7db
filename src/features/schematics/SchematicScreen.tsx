import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SchematicScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Schematic" breadcrumb="Home" />}>{null}</Screen>;
}
