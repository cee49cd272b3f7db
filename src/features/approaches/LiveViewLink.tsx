import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function LiveViewLink({ approachId }: { approachId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon="cloud-fog"
        color="accent"
        title="See it at the minimum"
        description="The view from the captain's seat in the lowest RVR"
        onPress={() => navigation.navigate('SightLive', { approachId })}
      />
    </ListCard>
  );
}
