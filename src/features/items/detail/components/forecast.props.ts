import type { GoalForecast } from '@/core/domain/forecast/forecast.goal'
import type { ItemSummary } from '@/core/domain/item/item.summary'

export interface ForecastProps {
  summary: ItemSummary
  forecast: GoalForecast
}
