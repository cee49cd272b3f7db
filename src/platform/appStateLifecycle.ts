import { AppState } from 'react-native';

import type { LifecycleService } from '../services/services';

export const appStateLifecycle: LifecycleService = {
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
