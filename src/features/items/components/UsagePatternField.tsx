import type { ReactNode } from 'react'
import { toggleValue } from '@/core/domain/common/collection'
import { getMonthNumber, getYear } from '@/core/domain/month/month'
import type { UsagePattern } from '@/core/domain/review/review.backfill'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import type { FieldProps } from '@/shared/components/form/field.props'
import { MonthButton } from '@/shared/components/form/MonthButton'
import { MonthField } from '@/shared/components/form/MonthField'
import { MonthGrid } from '@/shared/components/layout/MonthGrid'
import { HintText } from '@/shared/components/text/HintText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'

const MODE_OPTIONS = [
  { value: 'none', label: 'Fill in later' },
  { value: 'everyMonth', label: 'Every month' },
  { value: 'someMonths', label: 'Some months' },
] as const

interface UsagePatternFieldProps extends FieldProps<UsagePattern> {
  label: string
  isOptional?: boolean
}

export function UsagePatternField({
  label,
  isOptional,
  value: pattern,
  onChange,
  error,
}: UsagePatternFieldProps): ReactNode {
  const { formatMonthName } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const isSeasonal = pattern.mode === 'someMonths'

  return (
    <>
      <ChoiceField
        label={label}
        error={error}
        options={MODE_OPTIONS.filter(({ value }) => isOptional || value !== 'none')}
        value={pattern.mode}
        onChange={(mode) => onChange({ ...pattern, mode })}
      >
        {isSeasonal && (
          <>
            <HintText>
              Choose the months you use it each year. The others are saved as not used.
            </HintText>
            <MonthGrid
              year={getYear(currentMonth)}
              renderMonth={(month) => (
                <MonthButton
                  role="checkbox"
                  month={month}
                  label={formatMonthName(month)}
                  isSelected={pattern.monthNumbers.includes(getMonthNumber(month))}
                  onPress={() =>
                    onChange({
                      ...pattern,
                      monthNumbers: toggleValue(pattern.monthNumbers, getMonthNumber(month)),
                    })
                  }
                />
              )}
            />
          </>
        )}
      </ChoiceField>
      {isSeasonal && (
        <MonthField
          label="Used until (optional)"
          placeholder="Still in use"
          value={pattern.untilMonth}
          isMonthEnabled={(month) => month <= currentMonth}
          onChange={(untilMonth) => onChange({ ...pattern, untilMonth })}
          onClear={() => onChange({ ...pattern, untilMonth: null })}
        />
      )}
    </>
  )
}
