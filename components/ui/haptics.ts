import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// Haptics only accompany visible feedback, so a device that cannot play them is not an error.

export function playLightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
