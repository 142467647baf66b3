import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import { getMonthState, type Timeline } from '@/core/domain/item/item.timeline'
import { addMonths, listMonths, type Month, toMonthIndex } from '@/core/domain/month/month'
import { MonthCell } from '@/shared/components/item/MonthCell'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { sizes, spacing } from '@/shared/theme/tokens'

const MONTH_COUNT = 6

interface RecentMonthsProps {
  timeline: Timeline
  /** The month under review. The strip ends with the month before it. */
  month: Month
}

export function RecentMonths({ timeline, month }: RecentMonthsProps): ReactNode {
  const { formatMonthName } = useFormatter()

  return (
    <View style={styles.strip}>
      {listMonths(addMonths(month, -MONTH_COUNT), addMonths(month, -1)).map((recentMonth) => {
        const state = getMonthState(timeline, toMonthIndex(recentMonth))
        if (state === null) return null
        const label = `${formatMonthName(recentMonth)}: ${MONTH_STATE_LABELS[state]}`
        return (
          <View key={recentMonth} accessible aria-label={label} style={styles.cell}>
            <MonthCell month={recentMonth} state={state} />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  cell: { flexShrink: 1, width: sizes.touchTarget },
})
