import type { ReactNode } from 'react'
import { MONTHLY_CYCLE, YEARLY_CYCLE } from '@/core/domain/csv/csv.cycle'
import {
  PURCHASE_TARGET_YEAR_COUNTS,
  SUBSCRIPTION_TARGET_MONTH_COUNTS,
} from '@/core/domain/forecast/forecast.target'
import type { ItemType } from '@/core/domain/item/item.schema'
import { ChoiceField } from '@/shared/components/form/ChoiceField'
import { MonthField } from '@/shared/components/form/MonthField'
import { formatCount } from '@/shared/format/phrases'
import { useAppStore } from '@/shared/store/stores'
import type { CsvPreview } from '../hooks/useCsvPreview'

const CYCLE_OPTIONS = [
  { value: 'once', label: 'Purchase' },
  { value: MONTHLY_CYCLE, label: 'Monthly' },
  { value: YEARLY_CYCLE, label: 'Yearly' },
] as const

const YEAR_OPTIONS = PURCHASE_TARGET_YEAR_COUNTS.map((value) => ({
  value,
  label: formatCount(value, 'year'),
}))

const USAGE_OPTIONS = SUBSCRIPTION_TARGET_MONTH_COUNTS.map((value) => ({
  value,
  label: value === 12 ? 'The monthly fee' : `${value} months a year`,
}))

/** States each default that a row relies on, and lets the user change it. */
export function DefaultFields({
  preview: { options, plan, updateOptions },
}: {
  preview: CsvPreview
}): ReactNode {
  const currentMonth = useAppStore((state) => state.currentMonth)
  const lacksType = plan.items.some(({ source }) => source.type === null && source.cycle === null)
  const lacksStart = plan.items.some(({ source }) => source.start === null)
  const lacksTarget = (type: ItemType): boolean =>
    plan.items.some(({ source, fields }) => source.targetMinor === null && fields.type === type)

  return (
    <>
      {lacksType && (
        <ChoiceField
          label="Rows without a type"
          options={CYCLE_OPTIONS}
          value={options.defaultCycle}
          onChange={(defaultCycle) => updateOptions({ defaultCycle })}
        />
      )}
      {lacksStart && (
        <MonthField
          label="Rows without a date start in"
          value={options.defaultStartMonth}
          isMonthEnabled={(month) => month <= currentMonth}
          onChange={(defaultStartMonth) => updateOptions({ defaultStartMonth })}
        />
      )}
      {lacksTarget('purchase') && (
        <ChoiceField
          label="Purchases without a target pay off after"
          options={YEAR_OPTIONS}
          value={options.targetYearCount}
          onChange={(targetYearCount) => updateOptions({ targetYearCount })}
        />
      )}
      {lacksTarget('subscription') && (
        <ChoiceField
          label="Target for subscriptions without one"
          options={USAGE_OPTIONS}
          value={options.usedMonthsPerYear}
          onChange={(usedMonthsPerYear) => updateOptions({ usedMonthsPerYear })}
        />
      )}
    </>
  )
}
