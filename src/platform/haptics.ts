import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => selectionAsync(),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  error: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibration motor rejects the call; the action itself is unaffected.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
