import { useEffect, useState } from 'react';

import { useAppContext } from '../../state/hooks';

/** Returns the name of the first connected controller, or undefined without one. */
export function useControllerName(): string | undefined {
  const { controller } = useAppContext().services;
  const [name, setName] = useState<string>();
  useEffect(() => {
    const updateName = (): void => setName(controller.getControllerNames()[0]);
    const unsubscribe = controller.subscribeToConnections(updateName);
    updateName();
    return unsubscribe;
  }, [controller]);
  return name;
}
