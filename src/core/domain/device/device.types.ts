import type { LocalDate } from '../month/month'
import type { ThemePreference } from '../settings/settings.schema'
import type { FileSystem } from './fileSystem.types'

export interface Clock {
  getCurrentTime: () => Date
}

export type IdGenerator = () => string

export type HapticIntent = 'success' | 'light'

export interface Haptics {
  /** Resolves on a device without haptics too. */
  playFeedback: (intent: HapticIntent) => Promise<void>
}

export interface DeviceLocale {
  languageTag: string
  currencyCode: string | null
}

export interface NativeTheme {
  /** Themes what the operating system draws: dialogs, the keyboard and the window background. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => void
}

/** The contract of the date picker component, which is open for as long as it is mounted. */
export interface DatePickerProps {
  value: LocalDate
  locale: string
  accentColor: string
  onChange: (date: LocalDate) => void
  onClose: () => void
}

export interface DeviceServices {
  clock: Clock
  generateId: IdGenerator
  deviceLocale: DeviceLocale
  fileSystem: FileSystem
  haptics: Haptics
  nativeTheme: NativeTheme
}
