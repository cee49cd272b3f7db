import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../services/services';

const FEEDBACK_PLAYERS = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  complete: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  alert: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const expoHaptics: HapticsService = {
  // There is no capability check: a rejection means that the device has no haptic motor.
  play: (feedback) => void FEEDBACK_PLAYERS[feedback]().catch(() => undefined),
};
