import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { getMonthState } from '@/core/domain/item/item.timeline'
import { listMonthsOfYear, type Month, toMonthIndex } from '@/core/domain/month/month'
import { TouchTarget } from '@/shared/components/controls/TouchTarget'
import { MonthCell } from '@/shared/components/item/MonthCell'
import { MonthGrid } from '@/shared/components/layout/MonthGrid'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import { useFormatter } from '@/shared/providers/FormatterProvider'

interface HistoryYearProps {
  summary: ItemSummary
  year: number
  onMonthPress: (month: Month) => void
}

export function HistoryYear({
  summary: { timeline, currentMonth },
  year,
  onMonthPress,
}: HistoryYearProps): ReactNode {
  const { formatMonth } = useFormatter()
  const usedMonths = listMonthsOfYear(year).filter(
    (month) => getMonthState(timeline, toMonthIndex(month)) === 'used',
  )

  function renderMonth(month: Month): ReactNode {
    const state = getMonthState(timeline, toMonthIndex(month))
    const cell = (
      <MonthCell month={month} state={state} isCurrent={state !== null && month === currentMonth} />
    )
    if (state === null) return cell

    const label = `${formatMonth(month)}: ${MONTH_STATE_LABELS[state]}`
    if (state === 'paused') {
      return (
        <View accessible aria-label={label}>
          {cell}
        </View>
      )
    }
    return (
      <TouchTarget label={label} onPress={() => onMonthPress(month)}>
        {cell}
      </TouchTarget>
    )
  }

  return (
    <View>
      <SplitRow>
        <AppText variant="smallBold">{year}</AppText>
        <AppText variant="label" color="secondaryText">
          {usedMonths.length} used
        </AppText>
      </SplitRow>
      <MonthGrid year={year} renderMonth={renderMonth} />
    </View>
  )
}
