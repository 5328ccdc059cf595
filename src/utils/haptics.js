import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic() {
  selectionAsync();
}

export function playRefusalHaptic() {
  notificationAsync(NotificationFeedbackType.Warning);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}
