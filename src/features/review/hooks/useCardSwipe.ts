import { useEffect } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { ReviewStatus } from '@/core/domain/review/review.schema'
import { durations } from '@/shared/theme/tokens'
import type { DeckCard } from './useReviewDeck'

/** A drag beyond this fraction of the deck's width answers the card. */
export const COMMIT_WIDTH_FRACTION = 0.3

const EXIT_WIDTH_FRACTION = 1.4
const ACTIVATION_DISTANCE = 8
const MIN_FLING_DISTANCE = 24
// In points per second.
const MIN_FLING_VELOCITY = 800

interface CardSwipeOptions {
  card: DeckCard
  deckWidth: number
  isEnabled: boolean
  onAnswer: (status: ReviewStatus) => void
}

interface CardSwipe {
  gesture: PanGesture
  offsetX: SharedValue<number>
}

function getRestingOffset(status: ReviewStatus | undefined, deckWidth: number): number {
  if (status === undefined) return 0
  return (status === 'used' ? 1 : -1) * deckWidth * EXIT_WIDTH_FRACTION
}

function isSwipeCommitted(translationX: number, velocityX: number, deckWidth: number): boolean {
  'worklet'
  const distance = Math.abs(translationX)
  const outwardVelocity = velocityX * Math.sign(translationX)
  const isFling = distance > MIN_FLING_DISTANCE && outwardVelocity > MIN_FLING_VELOCITY
  return isFling || distance > deckWidth * COMMIT_WIDTH_FRACTION
}

/** The drag runs on the UI thread. React hears of it once, when it becomes an answer. */
export function useCardSwipe({
  card,
  deckWidth,
  isEnabled,
  onAnswer,
}: CardSwipeOptions): CardSwipe {
  const offsetX = useSharedValue(getRestingOffset(card.entryStatus, deckWidth))
  const restingOffset = getRestingOffset(card.exitStatus, deckWidth)

  useEffect(() => {
    offsetX.set(withTiming(restingOffset, { duration: durations.cardExit }))
  }, [offsetX, restingOffset])

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${card.summary.item.name}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX)
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted && isSwipeCommitted(translationX, velocityX, deckWidth)) {
        scheduleOnRN(onAnswer, translationX > 0 ? 'used' : 'unused')
      } else {
        offsetX.set(withSpring(restingOffset))
      }
    })

  return { gesture, offsetX }
}
