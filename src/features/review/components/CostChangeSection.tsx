import { type ReactNode, useMemo } from 'react'
import { type CostChange, listCostChanges } from '@/core/domain/review/review.highlights'
import { findUnusedSubscription } from '@/core/domain/statistics/statistics.subscriptions'
import { ItemLinkRow } from '@/shared/components/item/ItemLinkRow'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import type { ReviewQueue } from '../hooks/useReviewQueue'

const MAX_ROW_COUNT = 5

export function CostChangeSection({ review }: { review: ReviewQueue }): ReactNode {
  const { summaries, month, isCurrentMonth } = review
  const { formatAmount } = useFormatter()
  const changes = useMemo(() => listCostChanges(summaries, month), [summaries, month])
  if (changes.length === 0) return null

  function describeChange({ summary, costMinor, differenceMinor }: CostChange): string {
    const unused = isCurrentMonth ? findUnusedSubscription(summary) : null
    if (unused) {
      return `Not used for ${unused.unusedMonthCount} months, ${formatAmount(unused.paidMinor)} paid`
    }

    const direction = differenceMinor < 0 ? 'Down' : 'Up'
    return `${direction} ${formatAmount(Math.abs(differenceMinor))} to ${formatAmount(costMinor)}`
  }

  return (
    <ContentSection title={isCurrentMonth ? 'This month' : 'That month'}>
      <DividedRows>
        {changes.slice(0, MAX_ROW_COUNT).map((change) => (
          <ItemLinkRow
            key={change.summary.item.id}
            item={change.summary.item}
            detail={describeChange(change)}
          />
        ))}
      </DividedRows>
    </ContentSection>
  )
}
