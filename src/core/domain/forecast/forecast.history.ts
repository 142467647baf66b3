import { listCostsPerUsedMonth } from '../item/item.metrics'
import type { ItemSummary } from '../item/item.summary'
import type { CostPoint } from './forecast.goal'

/** The cost per used month in every month from the first used one. The last equals the metric. */
export function listCostHistory({ item, timeline }: ItemSummary): CostPoint[] {
  return listCostsPerUsedMonth(item, timeline).flatMap((costMinor, offset) =>
    costMinor === null ? [] : [{ monthIndex: timeline.startIndex + offset, costMinor }],
  )
}
