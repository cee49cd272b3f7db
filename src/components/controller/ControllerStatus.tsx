import type { ReactElement } from 'react';

import { ProBanner } from './ProBanner';
import { useControllerName } from './useControllerName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useIsPro } from '../pro/useIsPro';

/** For a connected controller: a link to its mapping, or the banner without Pro. */
export function ControllerStatus(): ReactElement | null {
  const navigation = useAppNavigation();
  const name = useControllerName();
  const isPro = useIsPro();
  if (name === undefined) return null;
  if (!isPro) return <ProBanner />;
  return (
    <ListCard>
      <ListRow
        icon="gamepad-2"
        title={name}
        description="Connected. See what each button does"
        onPress={() => navigation.navigate('Controller')}
      />
    </ListCard>
  );
}
