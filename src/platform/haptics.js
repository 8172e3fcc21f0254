import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Feedback is optional, so a phone without a vibrator must not fail the action that it accompanies.
const ignoreError = () => {};

export const haptics = {
  signalSelection: () => selectionAsync().catch(ignoreError),
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  signalError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
};
