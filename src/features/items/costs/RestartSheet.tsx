import type { ReactNode } from 'react'
import { restartSubscription } from '@/core/domain/billing/billing.lifecycle'
import { addMonths, type Month } from '@/core/domain/month/month'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { MonthSheet } from './MonthSheet'

interface RestartSheetProps extends ItemSheetProps {
  endMonth: Month
}

export function RestartSheet({ endMonth, ...sheetProps }: RestartSheetProps): ReactNode {
  const { item, currentMonth } = sheetProps.summary
  return (
    <MonthSheet
      {...sheetProps}
      title="Restart"
      explanation="Billing starts again at the last price. Any months in between count as a pause and cost nothing."
      label="First month"
      submitLabel="Restart"
      defaultMonth={endMonth < currentMonth ? currentMonth : addMonths(endMonth, 1)}
      findError={(month) => (month > endMonth ? null : 'Choose a month after the end')}
      buildPatch={(month) => restartSubscription(item, endMonth, month)}
    />
  )
}
