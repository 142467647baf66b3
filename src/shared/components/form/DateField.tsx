import type { ReactNode } from 'react'
import type { LocalDate } from '@/core/domain/month/month'
import { useDependencies } from '@/shared/providers/dependencies'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { PickerField, type PickerFieldOptions } from './PickerField'

interface DateFieldProps extends PickerFieldOptions {
  value: LocalDate | null
  onChange: (date: LocalDate) => void
}

export function DateField({ value, onChange, ...options }: DateFieldProps): ReactNode {
  const { DatePicker } = useDependencies()
  const { colors } = useAppTheme()
  const { formatDate, locale } = useFormatter()
  const currentDate = useAppStore((state) => state.currentDate)

  return (
    <PickerField
      {...options}
      valueText={value === null ? null : formatDate(value)}
      renderPicker={(closePicker) => (
        <DatePicker
          value={value ?? currentDate}
          locale={locale}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    />
  )
}
