import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useLayoutWidth } from '@/shared/hooks/useLayoutWidth'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, sizes, spacing } from '@/shared/theme/tokens'
import type { ReviewDeck } from '../hooks/useReviewDeck'
import { SwipeCard } from './SwipeCard'

const MIN_CARD_HEIGHT = 336
const MAX_CARD_HEIGHT = 500

export function CardDeck({ deck }: { deck: ReviewDeck }): ReactNode {
  const styles = useStyles()
  const { width, onLayout } = useLayoutWidth()
  const { fontScale } = useWindowDimensions()
  const [topCard] = deck.waitingCards
  const cardsFromBottom = [...deck.waitingCards].reverse().concat(deck.exitingCards)

  return (
    <View style={styles.container} onLayout={onLayout}>
      <View
        style={[
          styles.stack,
          { minHeight: MIN_CARD_HEIGHT * fontScale, maxHeight: MAX_CARD_HEIGHT * fontScale },
        ]}
      >
        {deck.waitingCount > 2 && <View style={[styles.lowerCard, styles.thirdCard]} />}
        {deck.waitingCount > 1 && <View style={[styles.lowerCard, styles.secondCard]} />}
        {cardsFromBottom.map((card) => (
          <SwipeCard
            key={card.key}
            card={card}
            deckWidth={width}
            isTop={card === topCard}
            canDefer={deck.waitingCount > 1}
            onAnswer={(status) => deck.answerCard(card, status)}
            onDefer={() => deck.deferCard(card)}
          />
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // The swipe distances are fractions of the full screen width.
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  stack: { flexGrow: 1, width: '100%', maxWidth: 420 },
  lowerCard: {
    position: 'absolute',
    height: '50%',
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  secondCard: { left: spacing.md, right: spacing.md, bottom: -spacing.sm },
  thirdCard: { left: spacing.xl, right: spacing.xl, bottom: -spacing.lg },
}))
