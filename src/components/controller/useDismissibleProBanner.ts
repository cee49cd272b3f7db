import { useStore } from 'zustand';

import { useControllerName } from './useControllerName';
import { useAppContext } from '../../state/hooks';
import { useIsPro } from '../pro/useIsPro';

/** The banner's state on the screens where it takes space from the task. */
export function useDismissibleProBanner(): { isShown: boolean; dismiss: () => void } {
  const { proBannerStore } = useAppContext();
  const { isDismissed } = useStore(proBannerStore);
  const isPro = useIsPro();
  const isConnected = useControllerName() !== undefined;
  return {
    isShown: isConnected && !isPro && !isDismissed,
    dismiss: () => proBannerStore.setState({ isDismissed: true }),
  };
}
