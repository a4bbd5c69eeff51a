import {notificationAsync, NotificationFeedbackType, selectionAsync} from 'expo-haptics';
import type {HapticFeedback, Haptics} from './haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  tick: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    // Feedback is optional, and a phone may have no vibrator.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
