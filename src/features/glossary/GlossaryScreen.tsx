import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function GlossaryScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Glossary" breadcrumb="Home" />}>{null}</Screen>;
}
