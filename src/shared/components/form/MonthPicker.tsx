import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { getYear, type Month } from '@/core/domain/month/month'
import { MIN_MONTH } from '@/core/domain/month/month.schema'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { IconAction } from '../controls/IconAction'
import { MonthGrid } from '../layout/MonthGrid'
import { SplitRow } from '../layout/SplitRow'
import { AppText } from '../text/AppText'
import { MonthButton } from './MonthButton'

export interface MonthPickerProps {
  value: Month | null
  onChange: (month: Month) => void
  isMonthEnabled?: (month: Month) => boolean
}

/** Neither platform has a native picker for a month without a day. */
export function MonthPicker({
  value,
  onChange,
  isMonthEnabled = () => true,
}: MonthPickerProps): ReactNode {
  const { formatMonth } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const [year, setYear] = useState(getYear(value ?? currentMonth))

  return (
    <View>
      <SplitRow>
        <IconAction
          icon="chevron-left"
          label="Previous year"
          disabled={year <= getYear(MIN_MONTH)}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="bodyBold">{year}</AppText>
        <IconAction icon="chevron-right" label="Next year" onPress={() => setYear(year + 1)} />
      </SplitRow>
      <MonthGrid
        year={year}
        renderMonth={(month) => (
          <MonthButton
            role="radio"
            month={month}
            label={formatMonth(month)}
            isSelected={month === value}
            disabled={!isMonthEnabled(month)}
            onPress={() => onChange(month)}
          />
        )}
      />
    </View>
  )
}
