import { fireEvent, screen } from '@testing-library/react-native'
import { buildItem, buildItems, buildReviews } from '@test/support/builders'
import { setAppState } from '@test/support/operatingSystem'
import { getItemCard } from '@test/support/queries'
import { renderApp } from '@test/support/renderApp'
import { flushAsyncWork, openTab, press } from '@test/support/userEvents'

const MILLISECONDS_FROM_NOON_TO_MIDNIGHT = 12 * 60 * 60 * 1000

/** Items that were added in January and used in every month up to `lastMonth`. */
function buildUsedItems(itemCount: number, lastMonth: string) {
  const items = buildItems(itemCount, { createdAt: '2026-01-15T12:00:00.000Z' })
  return {
    items,
    reviews: items.flatMap((item) => buildReviews(item, 'used', '2026-01', lastMonth)),
  }
}

describe('a new month', () => {
  async function reviewAndAdvanceClock() {
    const app = await renderApp({ items: [buildItem()] }, '/review')
    await press('Used')
    app.clock.setDate('2026-11-01')
    return app
  }

  it('rebuilds the queue on return to the foreground', async () => {
    await reviewAndAdvanceClock()

    await setAppState('active')

    expect(screen.getByText('0 of 1 reviewed')).toBeOnTheScreen()
  })

  it('rebuilds the queue at midnight', async () => {
    await reviewAndAdvanceClock()

    await flushAsyncWork(MILLISECONDS_FROM_NOON_TO_MIDNIGHT)

    expect(screen.getByText('0 of 1 reviewed')).toBeOnTheScreen()
  })

  it('is stored as lastOpenedMonth', async () => {
    const { repository } = await reviewAndAdvanceClock()

    await setAppState('active')

    expect(repository.getSettings().lastOpenedMonth).toBe('2026-11')
  })

  it('clears the undo stack', async () => {
    await reviewAndAdvanceClock()

    await setAppState('active')

    expect(screen.getByRole('button', { name: 'Undo last' })).toBeDisabled()
  })

  it('does not change the month that a visible card writes', async () => {
    const { clock, repository } = await renderApp({ items: [buildItem()] }, '/review')
    clock.setDate('2026-11-01')

    await press('Used')

    expect(repository.listReviews('road-bike')).toMatchObject([{ month: '2026-10' }])
  })
})

it('reviews a month chosen from "Review previous months"', async () => {
  const { repository } = await renderApp({ items: [buildItem()] }, '/review')

  await press('Review previous months')
  await press('August 2026: 1 item left')
  await press('Used')

  expect(repository.listReviews('road-bike')).toMatchObject([{ month: '2026-08' }])
})

describe('"Review as a list"', () => {
  it('reviews 50 unchanged items in two taps', async () => {
    await renderApp(buildUsedItems(50, '2026-09'), '/review')

    await press('Review as a list')
    await press('Save 50 answers')

    expect(screen.getByLabelText('Used: 50')).toBeOnTheScreen()
  })

  it('is undone in one step', async () => {
    await renderApp(buildUsedItems(3, '2026-09'), '/review')
    await press('Review as a list')
    await press('Save 3 answers')

    await press('Undo last')

    expect(screen.getByText('0 of 3 reviewed')).toBeOnTheScreen()
  })

  it('leaves an item without an answer in the queue', async () => {
    await renderApp({ items: buildItems(2) }, '/review')
    await press('Review as a list')

    await press('Item 1: Used', 'checkbox')
    await press('Save 1 answer')

    expect(screen.getByText('1 of 2 reviewed')).toBeOnTheScreen()
  })

  it('keeps unsaved answers across a switch to the cards', async () => {
    await renderApp({ items: buildItems(1) }, '/review')
    await press('Review as a list')
    await press('Item 1: Used', 'checkbox')

    await press('Review as cards')
    await press('Review as a list')

    expect(screen.getByRole('checkbox', { name: 'Item 1: Used' })).toBeChecked()
  })

  it('stores nothing and keeps the answers when the write fails', async () => {
    const { repository } = await renderApp(buildUsedItems(2, '2026-09'), '/review')
    await press('Review as a list')
    await press('Item 2: Not used', 'checkbox')
    repository.failNextWrite()

    await press('Save 2 answers')

    expect(screen.getByText('0 of 2 reviewed')).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: 'Item 2: Not used' })).toBeChecked()
  })
})

describe('catching up', () => {
  it('starts with the oldest missed month', async () => {
    await renderApp(buildUsedItems(1, '2026-06'), '/review')

    await press('Catch up')

    expect(screen.getByRole('heading', { name: 'July 2026' })).toBeOnTheScreen()
  })

  it('restores the streaks of 50 items after three missed months in six taps', async () => {
    await renderApp(buildUsedItems(50, '2026-06'), '/review')

    await press('Catch up')
    await press('Review as a list')
    await press('Save 50 answers')
    await press('Save 50 answers')
    await press('Save 50 answers')
    await press('Save 50 answers')

    await openTab('Items')
    expect(getItemCard('Item 1')).toHaveAccessibleName(/streak 10$/)
  })

  it('saves one month after a double tap', async () => {
    await renderApp(buildUsedItems(1, '2026-06'), '/review')
    await press('Catch up')
    await press('Review as a list')

    fireEvent.press(screen.getByRole('button', { name: 'Save 1 answer' }))
    await flushAsyncWork(150)
    await press('Save 1 answer')

    expect(screen.getByRole('heading', { name: 'August 2026' })).toBeOnTheScreen()
  })

  it('returns to the previous month on "Undo last"', async () => {
    await renderApp(buildUsedItems(1, '2026-06'), '/review')
    await press('Catch up')
    await press('Used')

    await press('Undo last')

    expect(screen.getByRole('heading', { name: 'July 2026' })).toBeOnTheScreen()
  })

  it('is not offered for years of blank history', async () => {
    await renderApp({ items: [buildItem({ startDate: '2018-11-01' })] }, '/review')

    expect(screen.queryByText('Catch up')).not.toBeOnTheScreen()
  })
})
