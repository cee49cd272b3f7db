import type { ReactElement } from 'react';

import { ControllerCommands } from './ControllerCommands';
import { ProBanner } from '../../../components/controller/ProBanner';
import { useControllerName } from '../../../components/controller/useControllerName';
import { useDismissibleProBanner } from '../../../components/controller/useDismissibleProBanner';

function ConnectedBar(): ReactElement {
  const proBanner = useDismissibleProBanner();
  return proBanner.isShown ? <ProBanner onDismiss={proBanner.dismiss} /> : <ControllerCommands />;
}

/** Without a controller, nothing here follows the run or the user data, so a tick costs no more. */
export function ControllerBar(): ReactElement | null {
  return useControllerName() === undefined ? null : <ConnectedBar />;
}
