import { type ReactNode, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { ReviewChange } from '@/core/domain/review/review.change'
import { BADGE_APPEARANCES } from '@/shared/components/item/badge.appearance'
import { AppIcon, type IconName } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { useStores } from '@/shared/store/stores'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { durations, radii, sizes, spacing } from '@/shared/theme/tokens'

const VISIBLE_MILLISECONDS = 2500
const ENTRY_ANIMATION = ZoomIn.duration(durations.sheet)
const EXIT_ANIMATION = FadeOut.duration(durations.fade)

interface Celebration {
  icon: IconName
  text: string
}

function describeAwards({ awardedBadges, items }: ReviewChange): Celebration | null {
  const badge = awardedBadges.at(-1)
  const item = items.find(({ id }) => id === badge?.itemId)
  if (!badge || !item) return null

  const { icon, name } = BADGE_APPEARANCES[badge.kind]
  const badgeText = awardedBadges.length > 1 ? `${awardedBadges.length} new badges` : name
  const isForOneItem = awardedBadges.every(({ itemId }) => itemId === item.id)
  return { icon, text: isForOneItem ? `${badgeText}: ${item.name}` : badgeText }
}

/** Briefly shows the badges of each new answer. It takes no touches, so it blocks no swipe. */
export function BadgeCelebration(): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { reviewSession } = useStores()
  const [celebration, setCelebration] = useState<Celebration | null>(null)

  useEffect(
    () =>
      reviewSession.subscribe(({ undoStack }, previous) => {
        const newEntry = undoStack[previous.undoStack.length]
        const newCelebration = newEntry && describeAwards(newEntry.change)
        if (newCelebration) setCelebration(newCelebration)
        if (undoStack.length < previous.undoStack.length) setCelebration(null)
      }),
    [reviewSession],
  )

  useEffect(() => {
    if (!celebration) return
    AccessibilityInfo.announceForAccessibility(celebration.text)
    const timer = setTimeout(() => setCelebration(null), VISIBLE_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [celebration])

  if (!celebration) return null
  return (
    <Animated.View
      entering={ENTRY_ANIMATION}
      exiting={EXIT_ANIMATION}
      style={[styles.banner, { top: insets.top + spacing.xs }]}
    >
      <AppIcon name={celebration.icon} size={28} color="warning" />
      <AppText variant="bodyBold" color="warning" numberOfLines={2}>
        {celebration.text}
      </AppText>
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
    pointerEvents: 'none',
  },
}))
