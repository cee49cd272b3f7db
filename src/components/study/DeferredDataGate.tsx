import { useEffect, useState, type ReactNode } from 'react';

import type { DeferredKey, UserData } from '../../domain/userData/userData';
import { useAppContext } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { useFocusedUserData } from '../useFocusedUserData';

interface DeferredDataGateProps<Key extends DeferredKey> {
  dataKey: Key;
  /** The screen's header while the data loads or has failed. */
  header: ReactNode;
  children: (data: NonNullable<UserData[Key]>) => ReactNode;
}

/** Loads a deferred part of the user data, then renders the screen that needs it. */
export function DeferredDataGate<Key extends DeferredKey>({
  dataKey,
  header,
  children,
}: DeferredDataGateProps<Key>): ReactNode {
  const { userDataStore } = useAppContext();
  const data = useFocusedUserData(dataKey);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) userDataStore.load(dataKey).catch(() => setHasFailed(true));
  }, [userDataStore, dataKey, hasFailed]);

  if (data) return children(data);
  // The read takes a frame or two, in which a spinner would only flash.
  return (
    <Screen header={header}>
      {hasFailed && (
        <ScreenScrollView>
          <EmptyState
            icon="database"
            title="Your progress did not open"
            message="Nothing has been deleted. Check that the phone has free storage, then try again."
            action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
