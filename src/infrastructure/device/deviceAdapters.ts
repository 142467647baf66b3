import type { ComponentType } from 'react'
import type { DatePickerProps, DeviceServices } from '@/core/domain/device/device.types'
import { systemClock } from './clock'
import { deviceFileSystem } from './fileSystem'
import { deviceHaptics } from './haptics'
import { generateUuid } from './idGenerator'
import { readDeviceLocale } from './locale'
import { NativeDatePicker } from './NativeDatePicker'
import { deviceTheme } from './nativeTheme'

interface DeviceAdapters extends DeviceServices {
  DatePicker: ComponentType<DatePickerProps>
}

export function createDeviceAdapters(): DeviceAdapters {
  return {
    clock: systemClock,
    generateId: generateUuid,
    deviceLocale: readDeviceLocale(),
    fileSystem: deviceFileSystem,
    haptics: deviceHaptics,
    nativeTheme: deviceTheme,
    DatePicker: NativeDatePicker,
  }
}
