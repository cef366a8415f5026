import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const HAPTICS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  pass: () => notificationAsync(NotificationFeedbackType.Success),
  fail: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(name: keyof typeof HAPTICS): void {
  // Older Android devices reject the call. A missing haptic needs no handling.
  HAPTICS[name]().catch(() => {});
}
