import { type ReactNode, useState } from 'react'
import { getLatestMonth } from '@/core/domain/item/item.ownership'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { getYear } from '@/core/domain/month/month'
import { TextButton } from '@/shared/components/controls/TextButton'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { AppText } from '@/shared/components/text/AppText'
import { useCycleMonth } from '../hooks/useCycleMonth'
import { BackfillSheet } from './BackfillSheet'
import { HistoryYear } from './HistoryYear'

const INITIAL_YEAR_COUNT = 2
const PAGE_YEAR_COUNT = 5

export function HistorySection({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, currentMonth } = summary
  const cycleMonth = useCycleMonth(item.id)
  const [visibleYearCount, setVisibleYearCount] = useState(INITIAL_YEAR_COUNT)
  const [isBackfilling, setIsBackfilling] = useState(false)

  const latestYear = getYear(getLatestMonth(item, currentMonth))
  const years = Array.from(
    { length: latestYear - getYear(item.startDate) + 1 },
    (_, age) => latestYear - age,
  )
  const nextYears = years.slice(visibleYearCount, visibleYearCount + PAGE_YEAR_COUNT)

  return (
    <ContentSection
      title="History"
      accessory={<TextButton label="Fill in months" onPress={() => setIsBackfilling(true)} />}
    >
      {years.slice(0, visibleYearCount).map((year) => (
        <HistoryYear key={year} summary={summary} year={year} onMonthPress={cycleMonth} />
      ))}
      <AppText variant="label" color="secondaryText" align="center">
        Tap a month to change it
      </AppText>
      {nextYears.length > 0 && (
        <TextButton
          label={`Show ${formatYearRange(nextYears)}`}
          onPress={() => setVisibleYearCount(visibleYearCount + PAGE_YEAR_COUNT)}
        />
      )}
      {isBackfilling && <BackfillSheet summary={summary} onClose={() => setIsBackfilling(false)} />}
    </ContentSection>
  )
}

function formatYearRange(years: readonly number[]): string {
  return years.length === 1 ? String(years[0]) : `${Math.min(...years)}–${Math.max(...years)}`
}
