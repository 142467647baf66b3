import type { ReactNode } from 'react'
import type { SubscriptionStatistics } from '@/core/domain/statistics/statistics.subscriptions'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { AppText } from '@/shared/components/text/AppText'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { InsightCards } from './InsightCards'

export function SubscriptionSection({
  statistics,
}: {
  statistics: SubscriptionStatistics
}): ReactNode {
  const { runningCount, monthlyTotalMinor, yearlyTotalMinor, unusedSubscriptions, renewals } =
    statistics
  const { formatAmount, formatMonthName } = useFormatter()
  if (runningCount === 0 && renewals.length === 0) return null

  return (
    <ContentSection
      title="Subscriptions"
      accessory={
        <AppText variant="section">
          {formatAmount(monthlyTotalMinor)}
          <AppText variant="label" color="secondaryText">
            {' a month'}
          </AppText>
        </AppText>
      }
    >
      <HintText>
        That is {formatAmount(yearlyTotalMinor)} a year for{' '}
        {formatCount(runningCount, 'running subscription')}.
      </HintText>
      <InsightCards
        insights={unusedSubscriptions}
        describeInsight={({ item, unusedMonthCount, paidMinor, yearlySavingMinor }) => ({
          title: `${item.name}: not used for ${unusedMonthCount} months`,
          detail: `${formatAmount(paidMinor)} paid. Cancelling saves ${formatAmount(yearlySavingMinor)} a year.`,
        })}
      />
      <InsightCards
        insights={renewals}
        describeInsight={({ item, month, priceMinor }) => ({
          title: item.name,
          detail: `Renews in ${formatMonthName(month)} for ${formatAmount(priceMinor)}.`,
        })}
      />
    </ContentSection>
  )
}
