import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic() {
  // On Android, impactAsync drives the vibrator directly instead of playing the system's feedback.
  // Context_Click is one of the few effects that every supported API level has.
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light);
}
