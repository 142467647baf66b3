import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { DatePickerProps } from '@/core/domain/device/device.types'
import { toLocalDate, toNoonDate } from '@/core/domain/month/month'
import { MIN_MONTH } from '@/core/domain/month/month.schema'

interface NativeProps {
  mode: 'date'
  value: Date
  minimumDate: Date
  onValueChange: (event: unknown, date: Date) => void
}

function toNativeProps({ value, onChange }: DatePickerProps): NativeProps {
  return {
    mode: 'date',
    value: toNoonDate(value),
    minimumDate: toNoonDate(MIN_MONTH),
    onValueChange: (_event, date) => onChange(toLocalDate(date)),
  }
}

/** A calendar below the field. It stays open, because turning its month also reports a change. */
function IosDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      display="inline"
      locale={props.locale}
      accentColor={props.accentColor}
    />
  )
}

/** Opens the dialog once. The library's component resets the selection at every render. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    function selectDate(date: string): void {
      props.onChange(date)
      props.onClose()
    }
    DateTimePickerAndroid.open({
      ...toNativeProps({ ...props, onChange: selectDate }),
      onDismiss: props.onClose,
    })
  })

  useEffect(() => openDialog(), [])
  return null
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker
