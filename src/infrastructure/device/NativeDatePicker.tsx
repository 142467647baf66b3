import DateTimePicker from '@react-native-community/datetimepicker'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '@/core/domain/device/device.types'
import { toLocalDate, toNoonDate } from '@/core/domain/month/month'
import { MIN_MONTH } from '@/core/domain/month/month.schema'

/** A dialog on Android. On iOS, a calendar below the field that stays open between changes. */
export function NativeDatePicker({
  value,
  locale,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps): ReactNode {
  const commonProps = {
    mode: 'date',
    value: toNoonDate(value),
    minimumDate: toNoonDate(MIN_MONTH),
  } as const

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...commonProps}
        onDismiss={onClose}
        onValueChange={(_event, date) => {
          // The dialog opens again at the next render unless the picker unmounts.
          onClose()
          onChange(toLocalDate(date))
        }}
      />
    )
  }
  return (
    <DateTimePicker
      {...commonProps}
      display="inline"
      locale={locale}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toLocalDate(date))}
    />
  )
}
