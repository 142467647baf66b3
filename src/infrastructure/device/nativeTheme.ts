import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'
import type { NativeTheme } from '@/core/domain/device/device.types'

export const deviceTheme: NativeTheme = {
  applyTheme: (preference, backgroundColor) => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference)
    void setBackgroundColorAsync(backgroundColor)
  },
}
