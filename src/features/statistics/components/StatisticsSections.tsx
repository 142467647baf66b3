import { memo, type ReactNode } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { buildStatisticsReport } from '@/core/domain/statistics/statistics.report'
import { SwitchRow } from '@/shared/components/controls/SwitchRow'
import { ScrollContent } from '@/shared/components/layout/ScrollContent'
import { HintText } from '@/shared/components/text/HintText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { CategorySection } from './CategorySection'
import { GoalSection } from './GoalSection'
import { IdlePurchaseSection } from './IdlePurchaseSection'
import { OverviewPanel } from './OverviewPanel'
import { SpendingSection } from './SpendingSection'
import { StreakSection } from './StreakSection'
import { SubscriptionSection } from './SubscriptionSection'

interface StatisticsSectionsProps {
  summaries: readonly ItemSummary[]
  includesArchived: boolean
  onIncludesArchivedChange: (includesArchived: boolean) => void
}

/** Memoised, because the screen renders again whenever it gains or loses focus. */
export const StatisticsSections = memo(function StatisticsSections({
  summaries,
  includesArchived,
  onIncludesArchivedChange,
}: StatisticsSectionsProps): ReactNode {
  const { compareNames } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const report = buildStatisticsReport(summaries, currentMonth, compareNames)

  return (
    <ScrollContent>
      <OverviewPanel overview={report.overview} />
      <SwitchRow
        label="Exclude archived items"
        value={!includesArchived}
        onChange={(excludes) => onIncludesArchivedChange(!excludes)}
      />
      {summaries.length === 0 ? (
        <HintText>All your items are archived. Turn this off to count them.</HintText>
      ) : (
        <>
          <GoalSection goals={report.goals} />
          <StreakSection
            topStreaks={report.topStreaks}
            itemCount={summaries.length}
            includesArchived={includesArchived}
          />
          <CategorySection totals={report.categoryTotals} includesArchived={includesArchived} />
          <SubscriptionSection statistics={report.subscriptions} />
          <IdlePurchaseSection purchases={report.idlePurchases} />
          <SpendingSection spending={report.monthlySpending} />
        </>
      )}
    </ScrollContent>
  )
})
