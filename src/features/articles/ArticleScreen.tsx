import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function ArticleScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Article" breadcrumb="Home" />}>{null}</Screen>;
}
