import { type ReactNode, useMemo } from 'react'
import type { CostPoint } from '@/core/domain/forecast/forecast.goal'
import { listCostHistory } from '@/core/domain/forecast/forecast.history'
import { fromMonthIndex } from '@/core/domain/month/month'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { HintText } from '@/shared/components/text/HintText'
import type { Formatter } from '@/shared/format/formatter'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { CostChart } from './CostChart'
import type { ForecastProps } from './forecast.props'

const MIN_HORIZON_MONTH_COUNT = 36

export function CostChartSection({ summary, forecast }: ForecastProps): ReactNode {
  const formatter = useFormatter()
  const history = useMemo(() => listCostHistory(summary), [summary])
  const [firstPoint] = history
  const currentPoint = history.at(-1)
  if (!firstPoint || !currentPoint) return null

  // A distant goal would otherwise compress the history into a vertical line.
  const horizonIndex = currentPoint.monthIndex + Math.max(history.length, MIN_HORIZON_MONTH_COUNT)
  const forecastPoints = forecast.kind === 'reachable' ? forecast.points : []
  const laterPoints = forecastPoints.filter(
    ({ monthIndex }) => monthIndex > currentPoint.monthIndex && monthIndex <= horizonIndex,
  )

  return (
    <ContentSection title="Cost over time">
      {history.length === 1 ? (
        <HintText>One month so far. The chart starts with the second.</HintText>
      ) : (
        <>
          <HintText>{describeTrend(firstPoint, currentPoint, formatter)}</HintText>
          <CostChart
            points={[...history, ...laterPoints]}
            currentPoint={currentPoint}
            targetMinor={summary.item.targetMonthlyMinor}
          />
        </>
      )}
    </ContentSection>
  )
}

function describeTrend(
  first: CostPoint,
  last: CostPoint,
  { formatAmount, formatMonth }: Formatter,
): string {
  const firstMonthText = formatMonth(fromMonthIndex(first.monthIndex))
  if (first.costMinor === last.costMinor) {
    return `${formatAmount(last.costMinor)}, the same as in ${firstMonthText}.`
  }

  const direction = last.costMinor < first.costMinor ? 'Down' : 'Up'
  return `${direction} from ${formatAmount(first.costMinor)} in ${firstMonthText} to ${formatAmount(last.costMinor)}.`
}
