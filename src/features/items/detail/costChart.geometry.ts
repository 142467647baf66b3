import type { CostPoint } from '@/core/domain/forecast/forecast.goal'
import type { MonthIndex } from '@/core/domain/month/month'

export interface PlotArea {
  left: number
  right: number
  top: number
  bottom: number
}

export interface ChartScale {
  getX: (monthIndex: MonthIndex) => number
  getY: (costMinor: number) => number
}

/**
 * The cost axis is logarithmic above the target, where a purchase starts at dozens of times its
 * goal, and close to linear below it, so that a cost of 0 has a position.
 */
export function createChartScale(
  points: readonly CostPoint[],
  targetMinor: number,
  area: PlotArea,
): ChartScale {
  const toLevel = (costMinor: number): number => Math.log1p(costMinor / targetMinor)
  const levels = [targetMinor, ...points.map((point) => point.costMinor)].map(toLevel)
  const levelToY = createLinearScale(levels, area.bottom, area.top)

  return {
    getX: createLinearScale(
      points.map((point) => point.monthIndex),
      area.left,
      area.right,
    ),
    getY: (costMinor) => levelToY(toLevel(costMinor)),
  }
}

/** Candidate labels for the cost axis, most important first. */
export function listCostTicks(points: readonly CostPoint[], targetMinor: number): number[] {
  const costs = [targetMinor, ...points.map((point) => point.costMinor)]
  const highest = Math.max(...costs)
  const lowest = Math.min(...costs)
  const roundedMiddle = Math.round(Number(Math.sqrt(highest * lowest).toPrecision(2)))
  return [targetMinor, highest, lowest, roundedMiddle]
}

/** Drops each value that lies within `minDistance` of a more important one. */
export function dropCrowdedTicks(
  values: readonly number[],
  getPosition: (value: number) => number,
  minDistance: number,
): number[] {
  const keptValues: number[] = []
  for (const value of values) {
    const isClear = keptValues.every(
      (kept) => Math.abs(getPosition(kept) - getPosition(value)) >= minDistance,
    )
    if (isClear) keptValues.push(value)
  }
  return keptValues
}

export function findNearestPoint(
  points: readonly CostPoint[],
  scale: ChartScale,
  x: number,
): CostPoint | undefined {
  const distances = points.map((point) => Math.abs(scale.getX(point.monthIndex) - x))
  return points[distances.indexOf(Math.min(...distances))]
}

/** The `points` attribute of an SVG polyline. */
export function toPolyline(points: readonly CostPoint[], { getX, getY }: ChartScale): string {
  return points.map((point) => `${getX(point.monthIndex)},${getY(point.costMinor)}`).join(' ')
}

function createLinearScale(
  values: readonly number[],
  start: number,
  end: number,
): (value: number) => number {
  const lowest = Math.min(...values)
  const span = Math.max(...values) - lowest
  return (value) => start + (span === 0 ? 0.5 : (value - lowest) / span) * (end - start)
}
