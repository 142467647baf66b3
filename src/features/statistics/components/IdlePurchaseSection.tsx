import type { ReactNode } from 'react'
import type { IdlePurchase } from '@/core/domain/statistics/statistics.idle'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { InsightCards } from './InsightCards'

export function IdlePurchaseSection({
  purchases,
}: {
  purchases: readonly IdlePurchase[]
}): ReactNode {
  const { formatAmount, formatRelativeMonth } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  if (purchases.length === 0) return null

  return (
    <ContentSection title="Not being used">
      <InsightCards
        insights={purchases}
        describeInsight={({ item, lastUsedMonth, totalPaidMinor }) => {
          const useText =
            lastUsedMonth === null
              ? 'Never used'
              : `Last used in ${formatRelativeMonth(lastUsedMonth, currentMonth)}`
          return { title: item.name, detail: `${useText}. Cost ${formatAmount(totalPaidMinor)}.` }
        }}
      />
    </ContentSection>
  )
}
