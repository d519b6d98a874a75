import * as Haptics from 'expo-haptics';

// Feedback is optional, so a rejection from a device without a haptic engine is ignored.

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined);
}
