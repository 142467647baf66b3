import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { BreakEven } from '@/core/domain/forecast/forecast.breakEven'
import { SummaryPanel } from '@/shared/components/layout/SummaryPanel'
import { AppText } from '@/shared/components/text/AppText'
import { MainFigure } from '@/shared/components/text/MainFigure'
import { NO_VALUE } from '@/shared/format/formatter'
import { formatCount, formatDuration } from '@/shared/format/phrases'
import { spacing } from '@/shared/theme/tokens'

export function BreakEvenPanel({ breakEven }: { breakEven: BreakEven | null }): ReactNode {
  return (
    <SummaryPanel style={styles.panel}>
      <MainFigure
        label="Pays off after"
        value={breakEven ? formatDuration(breakEven.calendarMonthCount) : NO_VALUE}
      />
      <AppText variant="small" color="secondaryText" align="center">
        {breakEven
          ? `It takes ${formatCount(breakEven.usedMonthCount, 'used month')} to reach your target.`
          : 'Enter a price and a target to find out.'}
      </AppText>
    </SummaryPanel>
  )
}

const styles = StyleSheet.create({
  // The minimum height keeps the fields below in position while the figure changes size.
  panel: { justifyContent: 'center', gap: spacing.xs, minHeight: 136, marginBottom: spacing.sm },
})
