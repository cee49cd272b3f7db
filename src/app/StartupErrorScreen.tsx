import type { ReactElement } from 'react';

import { NewerSchemaError } from '../database/openDatabase';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const advice =
    error instanceof NewerSchemaError
      ? 'It was saved by a newer version of this app. Update the app to open it.'
      : 'Check that the phone has free storage, then try again.';
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="database"
          title="Your saved data did not open"
          message={`${advice} Nothing has been deleted.`}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
