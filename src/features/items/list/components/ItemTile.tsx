import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { CategoryAvatar } from '@/shared/components/category/CategoryAvatar'
import { listTagLabels } from '@/shared/components/item/ItemTags'
import { StreakTag } from '@/shared/components/item/StreakTag'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import { FittedText } from '@/shared/components/text/FittedText'
import { useCategory } from '@/shared/hooks/useCategory'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { GoalProgress } from '../../components/GoalProgress'
import { TargetLabel } from '../../components/TargetLabel'
import { ItemCardFrame } from './ItemCardFrame'

export const ItemTile = memo(function ItemTile({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, metrics } = summary
  const { formatAmount } = useFormatter()
  const category = useCategory(item.categoryId)

  return (
    <ItemCardFrame summary={summary}>
      <SplitRow style={styles.top}>
        <CategoryAvatar category={category} size={32} />
        <StreakTag streak={metrics.currentStreak} />
      </SplitRow>
      <AppText variant="smallBold" numberOfLines={1}>
        {item.name}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {listTagLabels(summary).join(' · ')}
      </AppText>
      <View style={styles.goal}>
        <FittedText variant="statistic">{formatAmount(metrics.actualMonthlyMinor)}</FittedText>
        <GoalProgress summary={summary} />
        <TargetLabel summary={summary} />
      </View>
    </ItemCardFrame>
  )
})

const styles = StyleSheet.create({
  top: { marginBottom: spacing.sm },
  goal: { gap: spacing.xs, marginTop: 'auto', paddingTop: 2 },
})
