import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../ui/Screen';

export function SightPictureScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SightPicture" breadcrumb="Home" />}>{null}</Screen>;
}
