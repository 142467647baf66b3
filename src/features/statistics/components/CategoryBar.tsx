import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Rect, Svg } from 'react-native-svg'
import type { CategoryTotal } from '@/core/domain/statistics/statistics.overview'
import { getCategoryAppearance } from '@/shared/components/category/category.appearance'
import { TouchTarget } from '@/shared/components/controls/TouchTarget'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { useCategory } from '@/shared/hooks/useCategory'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { radii, spacing } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'

const BAR_HEIGHT = 2 * radii.bar
const MIN_BAR_PERCENT = 2

interface CategoryBarProps {
  total: CategoryTotal
  /** The fraction of all spending. */
  share: number
  /** The fraction of the largest category's total. */
  barFraction: number
  onPress: () => void
}

export function CategoryBar({ total, share, barFraction, onPress }: CategoryBarProps): ReactNode {
  const { colors } = useAppTheme()
  const { formatAmount, formatPercent } = useFormatter()
  const { name, icon, color } = getCategoryAppearance(useCategory(total.categoryId))
  const amountText = formatAmount(total.totalPaidMinor)
  const barPercent = Math.max(MIN_BAR_PERCENT, barFraction * 100)

  return (
    <TouchTarget
      label={`${name}: ${amountText}, ${formatPercent(share)}`}
      onPress={onPress}
      style={styles.bar}
    >
      <SplitRow>
        <View style={styles.group}>
          <AppIcon name={icon} size={18} />
          <AppText variant="smallBold">{name}</AppText>
        </View>
        <SplitRow style={styles.figures}>
          <AppText variant="bodyBold">{amountText}</AppText>
          <AppText variant="label" color="secondaryText" align="right" style={styles.share}>
            {formatPercent(share)}
          </AppText>
        </SplitRow>
      </SplitRow>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={radii.bar} fill={colors.surfaceVariant} />
        <Rect width={`${barPercent}%`} height={BAR_HEIGHT} rx={radii.bar} fill={color} />
      </Svg>
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', gap: spacing.xs },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  figures: { columnGap: spacing.sm, maxWidth: '100%' },
  share: { minWidth: spacing.xxl },
})
