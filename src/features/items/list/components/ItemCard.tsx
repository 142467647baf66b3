import { memo, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { CategoryAvatar } from '@/shared/components/category/CategoryAvatar'
import { ItemTags } from '@/shared/components/item/ItemTags'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import { useCategory } from '@/shared/hooks/useCategory'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { GoalProgress } from '../../components/GoalProgress'
import { TargetLabel } from '../../components/TargetLabel'
import { ItemCardFrame } from './ItemCardFrame'

// With less room than this for the icon and the name, the cost moves to its own line.
const MIN_IDENTITY_WIDTH = 148

export const ItemCard = memo(function ItemCard({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, metrics } = summary
  const { formatAmount } = useFormatter()
  const { fontScale } = useWindowDimensions()
  const category = useCategory(item.categoryId)

  return (
    <ItemCardFrame summary={summary}>
      <SplitRow style={styles.row}>
        <View style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
          <CategoryAvatar category={category} />
          <View style={styles.texts}>
            <AppText variant="bodyBold" numberOfLines={1}>
              {item.name}
            </AppText>
            <ItemTags summary={summary} />
          </View>
        </View>
        <View style={styles.trailing}>
          <AppText variant="statistic" maxFontSizeMultiplier={1.4}>
            {formatAmount(metrics.actualMonthlyMinor)}
          </AppText>
          <AppText variant="label" color="secondaryText">
            per used month
          </AppText>
        </View>
      </SplitRow>
      <SplitRow style={styles.row}>
        <View style={styles.progress}>
          <GoalProgress summary={summary} />
        </View>
        <View style={[styles.trailing, styles.target]}>
          <TargetLabel summary={summary} />
        </View>
      </SplitRow>
    </ItemCardFrame>
  )
})

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, padding: spacing.xs },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  progress: { flexGrow: 1, flexBasis: 96 },
  target: { minWidth: 104 },
})
