import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { listMonthsOfYear, type Month } from '@/core/domain/month/month'
import { useColumnCount } from '@/shared/hooks/useColumnCount'
import { sizes, spacing } from '@/shared/theme/tokens'

const COLUMN_COUNTS = [6, 4]
const MIN_COLUMN_COUNT = 3

interface MonthGridProps {
  year: number
  renderMonth: (month: Month) => ReactNode
}

/** The twelve months of a year in full rows, as many to a row as leave each a touch target. */
export function MonthGrid({ year, renderMonth }: MonthGridProps): ReactNode {
  const { columnCount: fittingCount, onLayout } = useColumnCount(sizes.touchTarget + spacing.xs)
  const columnCount = COLUMN_COUNTS.find((count) => count <= fittingCount) ?? MIN_COLUMN_COUNT
  const months = listMonthsOfYear(year)
  const rows = Array.from({ length: months.length / columnCount }, (_, rowIndex) =>
    months.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  )

  return (
    <View style={styles.grid} onLayout={onLayout}>
      {rows.map((rowMonths) => (
        <View key={rowMonths[0]} style={styles.row}>
          {rowMonths.map((month) => (
            <View key={month} style={styles.cell}>
              {renderMonth(month)}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
})
