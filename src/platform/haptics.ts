import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A tick that confirms a tap to a DJ who is looking at the decks. */
export function hapticTick(): void {
  // Android's own feedback follows the system setting, and needs no vibration permission.
  const tick =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  tick.catch(() => undefined);
}
