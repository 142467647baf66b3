import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated'
import type { ReviewStatus } from '@/core/domain/review/review.schema'
import { TextButton } from '@/shared/components/controls/TextButton'
import { radii, sizes } from '@/shared/theme/tokens'
import { useAppTheme } from '@/shared/theme/useAppTheme'
import { COMMIT_WIDTH_FRACTION, useCardSwipe } from '../hooks/useCardSwipe'
import type { DeckCard } from '../hooks/useReviewDeck'
import { ReviewCardContent } from './ReviewCardContent'
import { SwipeLabel } from './SwipeLabel'

const TILT_DEGREES_PER_WIDTH = 14

interface SwipeCardProps {
  card: DeckCard
  deckWidth: number
  isTop: boolean
  canDefer: boolean
  onAnswer: (status: ReviewStatus) => void
  onDefer: () => void
}

export function SwipeCard({
  card,
  deckWidth,
  isTop,
  canDefer,
  onAnswer,
  onDefer,
}: SwipeCardProps): ReactNode {
  const { colors } = useAppTheme()
  const { gesture, offsetX } = useCardSwipe({ card, deckWidth, isEnabled: isTop, onAnswer })
  const commitOffset = deckWidth * COMMIT_WIDTH_FRACTION

  const animatedStyle = useAnimatedStyle(() => {
    const offset = offsetX.get()
    const range = [-commitOffset, 0, commitOffset]
    return {
      transform: [
        { translateX: offset },
        { rotate: `${(offset / deckWidth) * TILT_DEGREES_PER_WIDTH}deg` },
      ],
      backgroundColor: interpolateColor(offset, range, [
        colors.hairline,
        colors.surface,
        colors.successContainer,
      ]),
      borderColor: interpolateColor(offset, range, [
        colors.outline,
        colors.hairline,
        colors.success,
      ]),
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inactive, animatedStyle]}
      >
        <ReviewCardContent summary={card.summary} month={card.month} />
        {canDefer && <TextButton label="Later" onPress={onDefer} />}
        <SwipeLabel status="used" offsetX={offsetX} commitOffset={commitOffset} />
        <SwipeLabel status="unused" offsetX={offsetX} commitOffset={-commitOffset} />
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, borderRadius: radii.sheet, borderWidth: sizes.hairline },
  inactive: { pointerEvents: 'none' },
})
