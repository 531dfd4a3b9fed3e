import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticKind } from '../ports/uiPorts';
import { logError } from './deviceLog';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  HAPTIC_PLAYERS[kind]().catch((error) => logError(`Playing the haptic "${kind}" failed`, error));
}
