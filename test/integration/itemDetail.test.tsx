import { fireEvent, screen } from '@testing-library/react-native'
import { buildHistory, buildItem, buildReviews, buildSubscription } from '@test/support/builders'
import { renderApp } from '@test/support/renderApp'
import { press, pressRapidly, selectMonth } from '@test/support/userEvents'

const bike = buildItem()
const BIKE_URL = '/items/road-bike'

describe('the history', () => {
  it.each([
    [1, 'Used'],
    [2, 'Not used'],
    [3, 'Not reviewed'],
  ])('shows, after %i fast taps on a month, "%s"', async (tapCount, state) => {
    await renderApp({ items: [bike] }, BIKE_URL)

    await pressRapidly(/^March 2026/, tapCount)

    expect(screen.getByLabelText(`March 2026: ${state}`)).toBeOnTheScreen()
  })

  it('leaves no badge after passing through "used"', async () => {
    const { repository } = await renderApp(
      { items: [bike], reviews: buildReviews(bike, 'used', '2026-01', '2026-02') },
      BIKE_URL,
    )

    await pressRapidly(/^March 2026/, 2)

    expect(repository.exportAll().badges).toEqual([])
  })

  it('shows earlier years on request', async () => {
    await renderApp({ items: [{ ...bike, startDate: '2024-11-09' }] }, BIKE_URL)

    await press('Show 2024')

    expect(screen.getByLabelText('November 2024: Not reviewed')).toBeOnTheScreen()
  })
})

describe('"Fill in months"', () => {
  async function openSheet() {
    const app = await renderApp(
      { items: [bike], reviews: buildReviews(bike, 'unused', '2026-02') },
      BIKE_URL,
    )
    await press('Fill in months')
    return app
  }

  it('changes only unreviewed months', async () => {
    await openSheet()

    await press('Fill in 8 months')

    expect(screen.getByLabelText('Used: 8')).toBeOnTheScreen()
    expect(screen.getByLabelText('February 2026: Not used')).toBeOnTheScreen()
  })

  it('changes reviewed months on request', async () => {
    await openSheet()

    await press('Also change months already reviewed', 'switch')
    await press('Fill in 9 months')

    expect(screen.getByLabelText('February 2026: Used')).toBeOnTheScreen()
  })

  it('can be undone', async () => {
    const { repository } = await openSheet()
    const dataBefore = repository.exportAll()
    await press('Fill in 8 months')

    await press('Undo')

    expect(repository.exportAll()).toEqual(dataBefore)
  })

  it('rejects a reversed range', async () => {
    await openSheet()
    await selectMonth('From', 'October 2026')

    await press('Fill in 0 months')

    expect(screen.getByText('The last month cannot be before the first')).toBeOnTheScreen()
  })
})

describe('archiving', () => {
  it('can be reversed', async () => {
    const { repository } = await renderApp({ items: [{ ...bike, archived: true }] }, BIKE_URL)

    await press('Unarchive')

    expect(repository.listItems()).toMatchObject([{ archived: false }])
  })

  it.each([
    ['End and archive', '2026-10-31'],
    ['Archive only', null],
  ])('a running subscription with "%s" sets endDate to %s', async (choice, endDate) => {
    const { repository } = await renderApp({ items: [buildSubscription()] }, '/items/gym')

    await press('Archive')
    await press(choice)

    expect(repository.listItems()).toMatchObject([{ archived: true, endDate }])
  })
})

describe('the forecast', () => {
  const item = { ...bike, startDate: '2024-11-09' }
  const reviews = buildHistory(
    item,
    ['used', '2025-02', '2025-11'],
    ['unused', '2025-12', '2026-02'],
    ['used', '2026-03', '2026-10'],
  )
  const getChart = () => screen.getByRole('adjustable', { name: 'Cost over time' })

  it('states the remaining used months and the date', async () => {
    await renderApp({ items: [item], reviews }, BIKE_URL)

    expect(screen.getByText('6 more used months, around June 2027')).toBeOnTheScreen()
  })

  it('states why a goal is out of reach', async () => {
    await renderApp({ items: [buildSubscription({ targetMonthlyMinor: 20_00 })] }, '/items/gym')

    expect(screen.getByText('Out of reach: the fee is not below the target')).toBeOnTheScreen()
  })

  it('shows the months to go on an unearned badge', async () => {
    await renderApp({ items: [item], reviews }, BIKE_URL)

    expect(screen.getByLabelText('12-month streak badge: 4 to go')).toBeOnTheScreen()
  })

  it('starts the chart on the main figure', async () => {
    await renderApp({ items: [item], reviews }, BIKE_URL)

    expect(screen.getByLabelText('Cost per used month: $66.67')).toBeOnTheScreen()
    expect(getChart()).toHaveAccessibilityValue({ text: '$66.67 in Oct 2026' })
  })

  it('shows the value of a touched month', async () => {
    await renderApp({ items: [item], reviews }, BIKE_URL)

    fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX: 10_000 } })

    expect(screen.getByText('$50.00 forecast for Jun 2027')).toBeOnTheScreen()
  })

  it('lets a screen reader step through the chart', async () => {
    await renderApp({ items: [item], reviews }, BIKE_URL)

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } })

    expect(getChart()).toHaveAccessibilityValue({ text: '$70.59 in Sep 2026' })
  })
})
