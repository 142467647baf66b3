import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { NO_CATEGORY_NAME } from '@/core/domain/category/category.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { CardButton } from '@/shared/components/controls/CardButton'
import { listTagLabels } from '@/shared/components/item/ItemTags'
import { useCategory } from '@/shared/hooks/useCategory'
import { openItem } from '@/shared/navigation'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'

interface ItemCardFrameProps {
  summary: ItemSummary
  children: ReactNode
}

/** Opens the item, and gives a screen reader the whole card as one sentence. */
export function ItemCardFrame({ summary, children }: ItemCardFrameProps): ReactNode {
  const { item, metrics } = summary
  const { formatAmount } = useFormatter()
  const category = useCategory(item.categoryId)
  const label = [
    item.name,
    ...listTagLabels(summary),
    `category ${category?.name ?? NO_CATEGORY_NAME}`,
    metrics.monthsUsed === 0
      ? 'not used yet'
      : `${formatAmount(metrics.actualMonthlyMinor)} per used month`,
    `target ${formatAmount(item.targetMonthlyMinor)}`,
    metrics.goalReached ? 'goal reached' : 'goal not reached',
    `streak ${metrics.currentStreak}`,
  ].join(', ')

  return (
    <CardButton label={label} onPress={() => openItem(item.id)} style={styles.card}>
      {children}
    </CardButton>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: spacing.xs },
})
