import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Ignores the rejection from a device without a haptic engine. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
