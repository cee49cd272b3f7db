import { useState, type ReactElement } from 'react';

import { useAppContext } from '../state/hooks';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Replaces a damaged database. Success clears the storage problem, which unmounts this button. */
export function RecoverButton(): ReactElement {
  const { userDataStore } = useAppContext();
  const [status, setStatus] = useState<'idle' | 'recovering' | 'failed'>('idle');

  function recoverData(): void {
    setStatus('recovering');
    userDataStore.replaceDatabase().catch(() => setStatus('failed'));
  }

  return (
    <>
      {status === 'failed' && (
        <Text variant="caption" color="warning" role="alert">
          Recovery did not finish. Check the phone’s free storage and try again.
        </Text>
      )}
      <Button
        label={status === 'recovering' ? 'Recovering…' : 'Recover my data'}
        icon="life-buoy"
        disabled={status === 'recovering'}
        onPress={recoverData}
      />
    </>
  );
}
