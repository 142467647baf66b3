import { router } from 'expo-router'
import { type ReactNode, useMemo, useState } from 'react'
import { buildStatisticsReport } from '@/core/domain/statistics/statistics.report'
import { AppButton } from '@/shared/components/controls/AppButton'
import { IconAction } from '@/shared/components/controls/IconAction'
import { SwitchRow } from '@/shared/components/controls/SwitchRow'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { ScrollContent } from '@/shared/components/layout/ScrollContent'
import { HintText } from '@/shared/components/text/HintText'
import { openNewItem } from '@/shared/navigation'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { CategorySection } from './components/CategorySection'
import { GoalSection } from './components/GoalSection'
import { IdlePurchaseSection } from './components/IdlePurchaseSection'
import { OverviewPanel } from './components/OverviewPanel'
import { SpendingSection } from './components/SpendingSection'
import { StreakSection } from './components/StreakSection'
import { SubscriptionSection } from './components/SubscriptionSection'
import { useCountedSummaries } from './hooks/useCountedSummaries'

export function StatisticsScreen(): ReactNode {
  const hasItems = useAppStore((state) => state.data.items.length > 0)

  return (
    <ScreenLayout
      isTab
      header={
        <ScreenHeader title="Statistics">
          <IconAction
            icon="calculator-variant-outline"
            label="Is it worth it?"
            onPress={() => router.navigate('/calculator')}
          />
        </ScreenHeader>
      }
    >
      {hasItems ? (
        <StatisticsContent />
      ) : (
        <StatusView
          icon="chart-donut"
          title="Statistics appear after you add items"
          message="See what you have spent, which goals you have reached and what you could cancel."
        >
          <AppButton label="Add an item" onPress={openNewItem} />
        </StatusView>
      )}
    </ScreenLayout>
  )
}

function StatisticsContent(): ReactNode {
  const { compareNames } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const [includesArchived, setIncludesArchived] = useState(false)
  const summaries = useCountedSummaries(includesArchived)
  const report = useMemo(
    () => buildStatisticsReport(summaries, currentMonth, compareNames),
    [summaries, currentMonth, compareNames],
  )

  return (
    <ScrollContent>
      <OverviewPanel overview={report.overview} />
      <SwitchRow
        label="Exclude archived items"
        value={!includesArchived}
        onChange={(excludes) => setIncludesArchived(!excludes)}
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
}
