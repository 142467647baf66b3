import { getLocales } from 'expo-localization'
import type { DeviceLocale } from '@/core/domain/device/device.types'

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, currencyCode }] = getLocales()
  return { languageTag, currencyCode }
}
