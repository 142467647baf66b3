import { Fragment, type ReactNode } from 'react'
import { Rect, Svg } from 'react-native-svg'
import type { MonthSpending } from '@/core/domain/statistics/statistics.spending'
import { ChartLabel } from '@/shared/components/text/ChartLabel'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { radii, spacing } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'

const HEIGHT = 148
const BASELINE = HEIGHT - spacing.xl
const MAX_BAR_HEIGHT = BASELINE - spacing.sm
const BAR_WIDTH_FRACTION = 0.56

interface SpendingChartProps {
  spending: readonly MonthSpending[]
  selectedIndex: number
  width: number
}

/** Stacked bars: subscriptions are solid and purchases outlined, so they differ without colour. */
export function SpendingChart({ spending, selectedIndex, width }: SpendingChartProps): ReactNode {
  const { colors } = useAppTheme()
  const { formatShortMonthName } = useFormatter()
  const columnWidth = width / spending.length
  const barWidth = columnWidth * BAR_WIDTH_FRACTION
  const largestMinor = Math.max(
    ...spending.map((entry) => entry.purchasesMinor + entry.subscriptionsMinor),
  )
  const toHeight = (amountMinor: number): number => (amountMinor / largestMinor) * MAX_BAR_HEIGHT

  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect
        x={selectedIndex * columnWidth}
        width={columnWidth}
        height={BASELINE + spacing.xs}
        rx={radii.cell}
        fill={colors.surfaceVariant}
      />
      {spending.map(({ month, purchasesMinor, subscriptionsMinor }, index) => {
        const centerX = (index + 0.5) * columnWidth
        const boundaryY = BASELINE - toHeight(subscriptionsMinor)
        const barProps = {
          x: centerX - barWidth / 2,
          width: barWidth,
          rx: 2,
          stroke: colors.primary,
        }
        return (
          <Fragment key={month}>
            {purchasesMinor > 0 && (
              <Rect
                {...barProps}
                y={boundaryY - toHeight(purchasesMinor)}
                height={toHeight(purchasesMinor)}
                fill={colors.primaryContainer}
              />
            )}
            {subscriptionsMinor > 0 && (
              <Rect
                {...barProps}
                y={boundaryY}
                height={toHeight(subscriptionsMinor)}
                fill={colors.primary}
              />
            )}
            {index % 2 === 1 && (
              <ChartLabel x={centerX} y={HEIGHT - spacing.xs} anchor="middle">
                {formatShortMonthName(month)}
              </ChartLabel>
            )}
          </Fragment>
        )
      })}
    </Svg>
  )
}
