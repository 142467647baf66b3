import type { ReactNode } from 'react'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { MonthPicker, type MonthPickerProps } from './MonthPicker'
import { PickerField, type PickerFieldOptions } from './PickerField'

type MonthFieldProps = MonthPickerProps & PickerFieldOptions

export function MonthField({
  value,
  onChange,
  isMonthEnabled,
  ...options
}: MonthFieldProps): ReactNode {
  const { formatMonth } = useFormatter()
  return (
    <PickerField
      {...options}
      valueText={value === null ? null : formatMonth(value)}
      renderPicker={(closePicker) => (
        <MonthPicker
          value={value}
          isMonthEnabled={isMonthEnabled}
          onChange={(month) => {
            onChange(month)
            closePicker()
          }}
        />
      )}
    />
  )
}
