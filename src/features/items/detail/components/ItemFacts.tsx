import type { ReactNode } from 'react'
import { findNextChargeMonth, getBillingPlan } from '@/core/domain/billing/billing.periods'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'

export function ItemFacts({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, metrics, currentMonth } = summary
  const { disposal, endDate } = item
  const { formatAmount, formatDate, formatMonth, formatPlan } = useFormatter()
  const currentDate = useAppStore((state) => state.currentDate)
  const isSubscription = item.type === 'subscription'
  const nextChargeMonth = findNextChargeMonth(item, currentMonth)

  return (
    <DividedRows>
      <ValueRow label="Total paid" value={formatAmount(metrics.totalPaidMinor)} />
      {isSubscription && (
        <ValueRow label="Fee" value={formatPlan(getBillingPlan(item, currentMonth))} />
      )}
      {nextChargeMonth !== null && (
        <ValueRow label="Next renewal" value={formatMonth(nextChargeMonth)} />
      )}
      <ValueRow label="Longest streak" value={formatCount(metrics.longestStreak, 'month')} />
      <ValueRow label={isSubscription ? 'Started' : 'Bought'} value={formatDate(item.startDate)} />
      {endDate !== null && (
        <ValueRow label={endDate < currentDate ? 'Ended' : 'Ends'} value={formatDate(endDate)} />
      )}
      {disposal?.kind === 'sold' && (
        <ValueRow
          label={`Sold in ${formatMonth(disposal.month)}`}
          value={formatAmount(disposal.proceedsMinor)}
        />
      )}
      {disposal?.kind === 'retired' && (
        <ValueRow label="Gone" value={formatMonth(disposal.month)} />
      )}
    </DividedRows>
  )
}
