import { screen } from '@testing-library/react-native'

type Element = ReturnType<typeof screen.getByRole>

const ITEM_CARD_PATTERN = /, streak \d+$/

export function getItemCard(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, .*${ITEM_CARD_PATTERN.source}`) })
}

/** The names on the Items screen, from the top. */
export function listCardNames(): string[] {
  return screen
    .queryAllByLabelText(ITEM_CARD_PATTERN)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((card) => String(card.props.accessibilityLabel).split(',')[0]!)
}

// FlashList recycles its cells, so their order in the tree is not their order on screen.
function getListIndex(element: Element): number {
  return element.props.index ?? getListIndex(element.parent!)
}
