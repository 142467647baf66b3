import type { ReactNode } from 'react'
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { MONTH_STATE_LABELS } from '@/core/domain/item/item.labels'
import type { ReviewStatus } from '@/core/domain/review/review.schema'
import { AppText } from '@/shared/components/text/AppText'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'

interface SwipeLabelProps {
  status: ReviewStatus
  offsetX: SharedValue<number>
  /** The signed offset at which the label is opaque. */
  commitOffset: number
}

export function SwipeLabel({ status, offsetX, commitOffset }: SwipeLabelProps): ReactNode {
  const styles = useStyles()
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp(offsetX.get() / commitOffset, 0, 1),
  }))

  return (
    <Animated.View aria-hidden style={[styles.label, styles[status], animatedStyle]}>
      <AppText variant="bodyBold" color={status === 'used' ? 'success' : 'secondaryText'}>
        {MONTH_STATE_LABELS[status]}
      </AppText>
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.cell,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  used: { left: spacing.lg, borderColor: colors.success },
  unused: { right: spacing.lg, borderColor: colors.secondaryText },
}))
