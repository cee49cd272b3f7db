import { AppState } from 'react-native';

import type { LifecycleService } from '../services/services';

export const appStateLifecycle: LifecycleService = {
  subscribeToBackground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    });
    return () => subscription.remove();
  },
};
