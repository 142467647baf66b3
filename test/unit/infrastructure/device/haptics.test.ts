import * as expoHaptics from 'expo-haptics'
import { Platform } from 'react-native'
import { deviceHaptics } from '@/infrastructure/device/haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
  impactAsync: jest.fn(() => Promise.resolve()),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}))

const { notificationAsync, impactAsync, performAndroidHapticsAsync } = jest.mocked(expoHaptics)

const EFFECTS = Platform.select({
  android: [
    {
      intent: 'success' as const,
      playNatively: performAndroidHapticsAsync as jest.Mock,
      effect: 'virtual-key',
    },
    {
      intent: 'light' as const,
      playNatively: performAndroidHapticsAsync as jest.Mock,
      effect: 'clock-tick',
    },
  ],
  default: [
    { intent: 'success' as const, playNatively: notificationAsync as jest.Mock, effect: 'success' },
    { intent: 'light' as const, playNatively: impactAsync as jest.Mock, effect: 'light' },
  ],
})

describe.each(EFFECTS)('the $intent intent', ({ intent, playNatively, effect }) => {
  it(`plays ${effect}`, async () => {
    await deviceHaptics.playFeedback(intent)

    expect(playNatively).toHaveBeenLastCalledWith(effect)
  })

  it('resolves on a device without haptics', async () => {
    playNatively.mockRejectedValueOnce(new Error('Haptics are unavailable'))

    await expect(deviceHaptics.playFeedback(intent)).resolves.toBeUndefined()
  })
})
