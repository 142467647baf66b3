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

  const highlightFrame = {
    x: selectedIndex * columnWidth,
    width: columnWidth,
    height: BASELINE + spacing.xs,
  }

  function renderSegment(
    centerX: number,
    baseMinor: number,
    amountMinor: number,
    fill: string,
  ): ReactNode {
    if (amountMinor === 0) return null
    const position = { x: centerX - barWidth / 2, y: BASELINE - toHeight(baseMinor + amountMinor) }
    return (
      <Rect
        {...position}
        width={barWidth}
        height={toHeight(amountMinor)}
        rx={2}
        fill={fill}
        stroke={colors.primary}
      />
    )
  }

  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect {...highlightFrame} rx={radii.cell} fill={colors.surfaceVariant} />
      {spending.map(({ month, purchasesMinor, subscriptionsMinor }, index) => {
        const centerX = (index + 0.5) * columnWidth
        return (
          <Fragment key={month}>
            {renderSegment(centerX, subscriptionsMinor, purchasesMinor, colors.primaryContainer)}
            {renderSegment(centerX, 0, subscriptionsMinor, colors.primary)}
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
