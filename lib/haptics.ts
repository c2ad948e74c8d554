import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Haptics are optional: a device without a vibrator rejects.
export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(() => undefined);
}
