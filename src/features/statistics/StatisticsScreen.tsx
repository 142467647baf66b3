import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppButton } from '@/shared/components/controls/AppButton'
import { IconAction } from '@/shared/components/controls/IconAction'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { openNewItem } from '@/shared/navigation'
import { useAppStore } from '@/shared/store/stores'
import { StatisticsSections } from './components/StatisticsSections'
import { useCountedSummaries } from './hooks/useCountedSummaries'

export function StatisticsScreen(): ReactNode {
  const hasItems = useAppStore((state) => state.data.items.length > 0)
  const [includesArchived, setIncludesArchived] = useState(false)
  const summaries = useCountedSummaries(includesArchived)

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
        <StatisticsSections
          summaries={summaries}
          includesArchived={includesArchived}
          onIncludesArchivedChange={setIncludesArchived}
        />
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
