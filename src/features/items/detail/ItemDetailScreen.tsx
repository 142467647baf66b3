import { router } from 'expo-router'
import { type ReactNode, useMemo } from 'react'
import { forecastGoal } from '@/core/domain/forecast/forecast.goal'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { IconAction } from '@/shared/components/controls/IconAction'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { ScrollContent } from '@/shared/components/layout/ScrollContent'
import { AppText } from '@/shared/components/text/AppText'
import { ItemNotFound } from '../components/ItemNotFound'
import { ExtraCostSection } from '../costs/ExtraCostSection'
import { PriceHistorySection } from '../costs/PriceHistorySection'
import { PurchaseActions } from '../costs/PurchaseActions'
import { SubscriptionActions } from '../costs/SubscriptionActions'
import { useRouteSummary } from '../hooks/useRouteSummary'
import { ArchiveAction } from './components/ArchiveAction'
import { BadgeSection } from './components/BadgeSection'
import { CostChartSection } from './components/CostChartSection'
import { CostPanel } from './components/CostPanel'
import { HistorySection } from './components/HistorySection'
import { ItemFacts } from './components/ItemFacts'
import { UnusedSubscriptionNotice } from './components/UnusedSubscriptionNotice'

export function ItemDetailScreen(): ReactNode {
  const summary = useRouteSummary()
  return summary ? <ItemDetail summary={summary} /> : <ItemNotFound />
}

function ItemDetail({ summary }: { summary: ItemSummary }): ReactNode {
  const { item } = summary
  const forecast = useMemo(() => forecastGoal(summary), [summary])

  function openEditor(): void {
    router.navigate({ pathname: '/items/[id]/edit', params: { id: item.id } })
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={item.name} leading="back">
          <IconAction icon="pencil-outline" label="Edit" onPress={openEditor} />
          <ArchiveAction summary={summary} />
        </ScreenHeader>
      }
    >
      <ScrollContent>
        <UnusedSubscriptionNotice summary={summary} />
        <CostPanel summary={summary} forecast={forecast} />
        <ItemFacts summary={summary} />
        {item.note !== null && (
          <ContentSection title="Note">
            <AppText selectable>{item.note}</AppText>
          </ContentSection>
        )}
        <HistorySection summary={summary} />
        <CostChartSection summary={summary} forecast={forecast} />
        {item.billingChanges.length > 0 && <PriceHistorySection summary={summary} />}
        {item.extraCosts.length > 0 && <ExtraCostSection summary={summary} />}
        <BadgeSection summary={summary} forecast={forecast} />
        {item.type === 'purchase' ? (
          <PurchaseActions summary={summary} />
        ) : (
          <SubscriptionActions summary={summary} />
        )}
      </ScrollContent>
    </ScreenLayout>
  )
}
