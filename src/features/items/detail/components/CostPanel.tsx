import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { NO_CATEGORY_NAME } from '@/core/domain/category/category.schema'
import {
  FORECAST_YEAR_COUNT,
  type GoalForecast,
  type UnreachableReason,
} from '@/core/domain/forecast/forecast.goal'
import { CategoryAvatar } from '@/shared/components/category/CategoryAvatar'
import { ItemTags } from '@/shared/components/item/ItemTags'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { SummaryPanel } from '@/shared/components/layout/SummaryPanel'
import { AppText } from '@/shared/components/text/AppText'
import { FigureColumns } from '@/shared/components/text/FigureColumns'
import { MainFigure } from '@/shared/components/text/MainFigure'
import type { Formatter } from '@/shared/format/formatter'
import { formatCount } from '@/shared/format/phrases'
import { useCategory } from '@/shared/hooks/useCategory'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { GoalProgress } from '../../components/GoalProgress'
import { TargetLabel } from '../../components/TargetLabel'
import { CostExplanationSheet } from './CostExplanationSheet'
import type { ForecastProps } from './forecast.props'

const UNREACHABLE_TEXTS: Record<UnreachableReason, string> = {
  ownershipEnds: 'Out of reach: not enough months are left',
  paused: 'Out of reach while it is paused',
  feeTooHigh: 'Out of reach: the fee is not below the target',
  tooDistant: `Out of reach: over ${FORECAST_YEAR_COUNT} years away`,
}

export function CostPanel({ summary, forecast }: ForecastProps): ReactNode {
  const { item, metrics } = summary
  const formatter = useFormatter()
  const category = useCategory(item.categoryId)
  const [isExplaining, setIsExplaining] = useState(false)

  return (
    <SummaryPanel>
      <SplitRow style={styles.wrappingRow}>
        <View style={styles.category}>
          <CategoryAvatar category={category} size={32} />
          <AppText variant="smallBold">{category?.name ?? NO_CATEGORY_NAME}</AppText>
        </View>
        <ItemTags summary={summary} background="surface" />
      </SplitRow>
      <MainFigure
        label={item.disposal ? 'Final cost per used month' : 'Cost per used month'}
        value={formatter.formatAmount(metrics.actualMonthlyMinor)}
        onExplain={() => setIsExplaining(true)}
      />
      <View style={styles.goal}>
        <GoalProgress summary={summary} trackColor="surface" />
        <SplitRow>
          <AppText variant="label" color={metrics.goalReached ? 'success' : 'secondaryText'}>
            {describeForecast(forecast, formatter)}
          </AppText>
          <TargetLabel summary={summary} />
        </SplitRow>
      </View>
      <FigureColumns
        figures={[
          { label: 'Months owned', value: String(metrics.monthsOwned) },
          { label: 'Used', value: String(metrics.monthsUsed), color: 'success' },
          { label: 'Unused', value: String(metrics.monthsUnused) },
        ]}
      />
      {isExplaining && (
        <CostExplanationSheet summary={summary} onClose={() => setIsExplaining(false)} />
      )}
    </SummaryPanel>
  )
}

function describeForecast(forecast: GoalForecast, formatter: Formatter): string {
  if (forecast.kind === 'reached') return 'Goal reached'
  if (forecast.kind === 'unreachable') return UNREACHABLE_TEXTS[forecast.reason]

  const remainingText = formatCount(forecast.remainingUsedMonthCount, 'more used month')
  if (forecast.goalMonth === null) return remainingText
  return `${remainingText}, around ${formatter.formatMonth(forecast.goalMonth)}`
}

const styles = StyleSheet.create({
  wrappingRow: { rowGap: spacing.sm },
  category: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  goal: { gap: spacing.xs },
})
