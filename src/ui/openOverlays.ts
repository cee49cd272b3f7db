import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

// A native modal covers the whole window, whichever React subtree renders it, so the count is not in a context.
const overlayCountStore = createStore(() => 0);

/** Counts the calling component as an open overlay for as long as it is mounted. */
export function useOverlayRegistration(): void {
  useEffect(() => {
    overlayCountStore.setState((count) => count + 1);
    return () => overlayCountStore.setState((count) => count - 1);
  }, []);
}

/** True while a dialog or a sheet covers the screen. */
export function useIsOverlayOpen(): boolean {
  return useStore(overlayCountStore, (count) => count > 0);
}
