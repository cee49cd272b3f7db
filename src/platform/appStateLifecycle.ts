import { AppState } from 'react-native';

import type { LifecycleService } from '../services/services';

/** The thread is also idle between the steps of a launch, so an idle callback alone would run too early. */
const IDLE_DELAY_MS = 2000;

export const appStateLifecycle: LifecycleService = {
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  runWhenIdle(task) {
    let idleCallbackId: number | undefined;
    const timeoutId = setTimeout(() => (idleCallbackId = requestIdleCallback(task)), IDLE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      if (idleCallbackId !== undefined) cancelIdleCallback(idleCallbackId);
    };
  },
};
