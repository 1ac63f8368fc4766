// A touch of feedback. Nothing depends on it, so a failure is only logged.
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function feel(kind: 'choice' | 'success' | 'failure'): void {
  const played =
    kind === 'choice'
      ? selectionAsync()
      : notificationAsync(kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
  played.catch(console.warn);
}
