import type { ReactNode } from 'react'
import type { ItemMetrics } from '@/core/domain/item/item.metrics'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'

/** States the figures that the item will have once the chosen months are saved. */
export function UsagePreview({ metrics }: { metrics: ItemMetrics }): ReactNode {
  const { formatAmount } = useFormatter()
  if (metrics.monthsUsed === 0) return <HintText>That leaves no used months.</HintText>

  return (
    <HintText>
      That makes {formatCount(metrics.monthsUsed, 'used month')}, at{' '}
      {formatAmount(metrics.actualMonthlyMinor)} each.
    </HintText>
  )
}
