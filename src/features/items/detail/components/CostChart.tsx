import { Fragment, type ReactNode, useState } from 'react'
import { Circle, Line, Polyline, Svg } from 'react-native-svg'
import type { CostPoint } from '@/core/domain/forecast/forecast.goal'
import { fromMonthIndex } from '@/core/domain/month/month'
import { ChartSelector } from '@/shared/components/controls/ChartSelector'
import { AppText } from '@/shared/components/text/AppText'
import { ChartLabel } from '@/shared/components/text/ChartLabel'
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { textVariants } from '@/shared/theme/typography'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import {
  createChartScale,
  dropCrowdedTicks,
  findNearestPoint,
  listCostTicks,
  toPolyline,
} from '../costChart.geometry'

const HEIGHT = 148
const LABEL_CHARACTER_WIDTH = 7.2

interface CostChartProps {
  /** The history up to `currentPoint`, followed by the forecast. */
  points: readonly CostPoint[]
  currentPoint: CostPoint
  targetMinor: number
}

export function CostChart({ points, currentPoint, targetMinor }: CostChartProps): ReactNode {
  const { colors } = useAppTheme()
  const { formatAmount, formatShortAmount, formatShortMonth } = useFormatter()
  const { width, onLayout } = useLayoutWidth()
  const [touchedPoint, setTouchedPoint] = useState<CostPoint>()
  const formatPointMonth = (point = currentPoint): string =>
    formatShortMonth(fromMonthIndex(point.monthIndex))

  // An edit creates new points, which returns the selection to the current month.
  const selectedPoint = touchedPoint && points.includes(touchedPoint) ? touchedPoint : currentPoint
  const preposition = selectedPoint.monthIndex > currentPoint.monthIndex ? 'forecast for' : 'in'
  const selectedText = `${formatAmount(selectedPoint.costMinor)} ${preposition} ${formatPointMonth(selectedPoint)}`

  const costTicks = listCostTicks(points, targetMinor)
  const labelLength = Math.max(...costTicks.map((tick) => formatShortAmount(tick).length))
  const area = {
    left: labelLength * LABEL_CHARACTER_WIDTH + spacing.sm,
    right: width - spacing.sm,
    top: spacing.sm,
    bottom: HEIGHT - spacing.xxl,
  }
  const scale = createChartScale(points, targetMinor, area)
  const currentIndex = points.indexOf(currentPoint)
  const lineProps = {
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  } as const

  return (
    <ChartSelector
      label="Cost over time"
      valueText={selectedText}
      onTouch={(x) => setTouchedPoint(findNearestPoint(points, scale, x))}
      onStep={(step) =>
        setTouchedPoint(points[points.indexOf(selectedPoint) + step] ?? selectedPoint)
      }
      onLayout={onLayout}
    >
      <AppText variant="labelBold" color="primary" align="right">
        {selectedText}
      </AppText>
      <Svg width="100%" height={HEIGHT}>
        {dropCrowdedTicks(costTicks, scale.getY, textVariants.label.lineHeight).map((costMinor) => {
          const y = scale.getY(costMinor)
          const isTarget = costMinor === targetMinor
          return (
            <Fragment key={costMinor}>
              <Line
                x1={area.left}
                x2={area.right}
                y1={y}
                y2={y}
                stroke={isTarget ? colors.success : colors.hairline}
              />
              <ChartLabel x={0} y={y + spacing.xs} color={isTarget ? 'success' : 'secondaryText'}>
                {formatShortAmount(costMinor)}
              </ChartLabel>
            </Fragment>
          )
        })}
        <Polyline {...lineProps} points={toPolyline(points.slice(0, currentIndex + 1), scale)} />
        <Polyline
          {...lineProps}
          points={toPolyline(points.slice(currentIndex), scale)}
          strokeDasharray="3 4"
        />
        <Circle
          cx={scale.getX(selectedPoint.monthIndex)}
          cy={scale.getY(selectedPoint.costMinor)}
          r={5}
          fill={colors.primary}
        />
        <ChartLabel x={area.left} y={HEIGHT - spacing.xs}>
          {formatPointMonth(points[0])}
        </ChartLabel>
        <ChartLabel x={area.right} y={HEIGHT - spacing.xs} anchor="end">
          {formatPointMonth(points.at(-1))}
        </ChartLabel>
      </Svg>
    </ChartSelector>
  )
}
