import { selectIsPro } from '../../state/entitlement';
import { useUserData } from '../../state/hooks';

export function useIsPro(): boolean {
  return useUserData(selectIsPro);
}
