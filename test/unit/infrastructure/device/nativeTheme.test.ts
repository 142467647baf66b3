import { Appearance } from 'react-native'
import { deviceTheme } from '@/infrastructure/device/nativeTheme'

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }))

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the preference %s as the colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation()

  deviceTheme.applyTheme(preference, '#000000')

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme)
})
