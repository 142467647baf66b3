import { memo, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { calculateCostPerUsedMonth } from '@/core/domain/item/item.cost'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import type { Month } from '@/core/domain/month/month'
import { CategoryAvatar } from '@/shared/components/category/CategoryAvatar'
import { ItemTags } from '@/shared/components/item/ItemTags'
import { AppText } from '@/shared/components/text/AppText'
import { MainFigure } from '@/shared/components/text/MainFigure'
import { useCategory } from '@/shared/hooks/useCategory'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { RecentMonths } from './RecentMonths'

// In a shorter window, the figures need the avatar's space.
const MIN_WINDOW_HEIGHT_FOR_AVATAR = 780
// From this font scale the card scrolls, so the name moves to the part that is visible first.
const LARGE_FONT_SCALE = 1.5

interface ReviewCardContentProps {
  summary: ItemSummary
  month: Month
}

export const ReviewCardContent = memo(function ReviewCardContent({
  summary,
  month,
}: ReviewCardContentProps): ReactNode {
  const { item, metrics, currentMonth } = summary
  const { formatAmount, formatRelativeMonth } = useFormatter()
  const { height, fontScale } = useWindowDimensions()
  const category = useCategory(item.categoryId)
  const costIfUsedMinor = calculateCostPerUsedMonth(metrics.netCostMinor, metrics.monthsUsed + 1)
  const monthText =
    month === currentMonth ? 'this month' : `in ${formatRelativeMonth(month, currentMonth)}`

  return (
    <View style={[styles.content, fontScale >= LARGE_FONT_SCALE && styles.topAligned]}>
      <View style={styles.identity}>
        {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_AVATAR && (
          <CategoryAvatar category={category} size={56} />
        )}
        <AppText variant="title" role="heading" align="center" numberOfLines={2}>
          {item.name}
        </AppText>
        <ItemTags summary={summary} style={styles.tags} />
      </View>
      <View>
        <MainFigure label="Cost per used month" value={formatAmount(metrics.actualMonthlyMinor)} />
        <AppText variant="small" color="secondaryText" align="center">
          {formatAmount(costIfUsedMinor)} if used {monthText}
        </AppText>
      </View>
      <RecentMonths timeline={summary.timeline} month={month} />
    </View>
  )
})

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  topAligned: { justifyContent: 'flex-start' },
  identity: { alignItems: 'center', gap: spacing.sm },
  tags: { justifyContent: 'center' },
})
