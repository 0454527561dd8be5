import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

// A device without a vibrator must not fail the action that the feedback marks.
function ignoreError() {}

export const haptics = {
  notifySelection: () => selectionAsync().catch(ignoreError),
  notifySuccess: () =>
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
};
