import { type ReactNode, useState } from 'react'
import { sumBy } from '@/core/domain/common/collection'
import type { MonthSpending } from '@/core/domain/statistics/statistics.spending'
import { ChartSelector } from '@/shared/components/controls/ChartSelector'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { AppText } from '@/shared/components/text/AppText'
import { HintText } from '@/shared/components/text/HintText'
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { LegendRow } from './LegendRow'
import { SpendingChart } from './SpendingChart'

export function SpendingSection({ spending }: { spending: readonly MonthSpending[] }): ReactNode {
  const { formatAmount, formatMonth } = useFormatter()
  const { width, onLayout } = useLayoutWidth()
  const [selectedIndex, setSelectedIndex] = useState(spending.length - 1)
  const selected = spending[selectedIndex]
  const purchasesMinor = sumBy(spending, (entry) => entry.purchasesMinor)
  const subscriptionsMinor = sumBy(spending, (entry) => entry.subscriptionsMinor)
  if (!selected || purchasesMinor + subscriptionsMinor === 0) return null

  function selectIndex(index: number): void {
    if (spending[index]) setSelectedIndex(index)
  }

  function describeSpending(amounts: Omit<MonthSpending, 'month'>): string {
    return `${formatAmount(amounts.purchasesMinor)} on purchases and ${formatAmount(amounts.subscriptionsMinor)} on subscriptions`
  }

  return (
    <ContentSection title="Spending by month">
      <HintText>
        In the last 12 months you spent {describeSpending({ purchasesMinor, subscriptionsMinor })}.
      </HintText>
      <ChartSelector
        label="Spending by month"
        valueText={`${formatMonth(selected.month)}: ${describeSpending(selected)}`}
        onTouch={(x) => selectIndex(Math.floor((x / width) * spending.length))}
        onStep={(step) => selectIndex(selectedIndex + step)}
        onLayout={onLayout}
      >
        <SpendingChart spending={spending} selectedIndex={selectedIndex} width={width} />
      </ChartSelector>
      <AppText variant="smallBold">{formatMonth(selected.month)}</AppText>
      <LegendRow
        icon="square-rounded-outline"
        color="primary"
        label="Purchases"
        value={formatAmount(selected.purchasesMinor)}
      />
      <LegendRow
        icon="square-rounded"
        color="primary"
        label="Subscriptions"
        value={formatAmount(selected.subscriptionsMinor)}
      />
    </ContentSection>
  )
}
