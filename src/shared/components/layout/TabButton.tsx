import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { Badge } from 'react-native-paper'
import { countReviewProgress } from '@/core/domain/review/review.queue'
import { useAppStore } from '@/shared/store/stores'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'
import { fontFamilies } from '@/shared/theme/typography'
import { TouchTarget } from '../controls/TouchTarget'
import { AppIcon, type IconName } from '../text/AppIcon'
import { AppText } from '../text/AppText'

interface TabButtonProps {
  label: string
  icon: IconName
  isSelected: boolean
  showsReviewCount: boolean
  onPress: () => void
}

export function TabButton({
  label,
  icon,
  isSelected,
  showsReviewCount,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles()
  const remainingCount = useAppStore(({ summaries, currentMonth }) =>
    showsReviewCount ? countReviewProgress(summaries, currentMonth).remainingCount : 0,
  )
  const color = isSelected ? 'primary' : 'secondaryText'

  return (
    <TouchTarget
      // iOS has no accessibility trait for `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={remainingCount > 0 ? `${label}, ${remainingCount} left` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <AppIcon name={icon} size={24} color={color} />
        {remainingCount > 0 && (
          <Badge size={18} allowFontScaling={false} style={styles.badge}>
            {remainingCount}
          </Badge>
        )}
      </View>
      <AppText
        variant={isSelected ? 'labelBold' : 'label'}
        color={color}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </TouchTarget>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -2,
    left: 38,
    color: colors.onAccent,
    backgroundColor: colors.primary,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
  },
}))
