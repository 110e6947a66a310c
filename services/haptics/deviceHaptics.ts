import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './haptics';

const FEEDBACK_BY_EVENT = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  drag: () => impactAsync(ImpactFeedbackStyle.Light),
  add: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  play(event) {
    // The call rejects on a device without a haptic engine, which needs no message.
    FEEDBACK_BY_EVENT[event]().catch(() => undefined);
  },
};
