import type { ReactNode } from 'react'
import { cancelSubscription, getLastPaidMonth } from '@/core/domain/billing/billing.lifecycle'
import { findMonthRangeError } from '@/core/domain/item/item.schema'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { MonthSheet } from './MonthSheet'

export function CancelSheet(sheetProps: ItemSheetProps): ReactNode {
  const { item, currentMonth } = sheetProps.summary
  return (
    <MonthSheet
      {...sheetProps}
      title="Record a cancellation"
      explanation="Wellused only stops counting the fee. To stop paying, cancel with the provider as well."
      label="Last month"
      submitLabel="Mark as cancelled"
      defaultMonth={getLastPaidMonth(item, currentMonth)}
      findError={(month) => findMonthRangeError(item, month)}
      buildPatch={cancelSubscription}
    />
  )
}
