import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import type { HapticIntent, Haptics } from '@/core/domain/device/device.types'

function playNativeFeedback(intent: HapticIntent): Promise<void> {
  const isSuccess = intent === 'success'
  // These two effects need no VIBRATE permission and exist on every Android version.
  if (Platform.OS === 'android') {
    return performAndroidHapticsAsync(
      isSuccess ? AndroidHaptics.Virtual_Key : AndroidHaptics.Clock_Tick,
    )
  }
  return isSuccess
    ? notificationAsync(NotificationFeedbackType.Success)
    : impactAsync(ImpactFeedbackStyle.Light)
}

export const deviceHaptics: Haptics = {
  // A device without haptics rejects, which must not affect the action that played them.
  playFeedback: (intent) => playNativeFeedback(intent).catch(() => undefined),
}
