import { screen } from '@testing-library/react-native'
import {
  buildItem,
  buildPause,
  buildPriceChange,
  buildReviews,
  buildSubscription,
} from '@test/support/builders'
import { renderApp } from '@test/support/renderApp'
import { fillFields, press, selectDate, selectMonth, selectOption } from '@test/support/userEvents'

const bike = buildItem()
const reviewedBike = { items: [bike], reviews: buildReviews(bike, 'used', '2026-01', '2026-09') }

describe('moving the start date past reviews', () => {
  async function saveLaterStart() {
    const app = await renderApp(reviewedBike, '/items/road-bike/edit')
    await selectDate('Purchase date', '2026-04-01')
    await press('Save')
    return app
  }

  it('names their count', async () => {
    await saveLaterStart()

    expect(screen.getByText('Remove 3 reviews?')).toBeOnTheScreen()
  })

  it.each([
    ['Remove and save', 6],
    ['Cancel', 9],
  ])('leaves, after "%s", %i reviews', async (choice, reviewCount) => {
    const { repository } = await saveLaterStart()

    await press(choice)

    expect(repository.listReviews(bike.id)).toHaveLength(reviewCount)
  })
})

it('returns to the detail screen with the edited values', async () => {
  await renderApp(reviewedBike, '/items/road-bike')
  await press('Edit')
  await fillFields({ Price: '900' })

  await press('Save')

  expect(screen.getByLabelText('Cost per used month: $100.00')).toBeOnTheScreen()
})

it('confirms the new total before a type change', async () => {
  await renderApp(reviewedBike, '/items/road-bike/edit')
  await selectOption('Subscription')

  await press('Save')

  expect(screen.getByText('Total paid will be $12,000.00.')).toBeOnTheScreen()
})

it('confirms the new total before a cleared end date bills the months since', async () => {
  await renderApp({ items: [buildSubscription({ endDate: '2026-03-31' })] }, '/items/gym/edit')
  await press('Clear End date (optional)')

  await press('Save')

  expect(screen.getByText(/^Total paid will be \$300.00\. /)).toBeOnTheScreen()
})

it('deletes the item after a confirmation and returns to Items', async () => {
  await renderApp(reviewedBike, '/items/road-bike')
  await press('Edit')

  await press('Delete item')
  await press('Delete')

  expect(screen.getByText('No items yet')).toBeOnTheScreen()
})

it.each(['/items/deleted', '/items/deleted/edit'])(
  'shows a not-found state for %s',
  async (url) => {
    await renderApp({}, url)

    expect(screen.getByText('Item not found')).toBeOnTheScreen()
  },
)

describe('editing the fee of a subscription', () => {
  async function saveNewFee(item = buildSubscription()) {
    const app = await renderApp({ items: [item] }, '/items/gym/edit')
    await fillFields({ 'Monthly fee': '35' })
    await press('Save')
    return app
  }

  it('records a price change from the next charge by default', async () => {
    const { repository } = await saveNewFee()

    await press('Save')

    expect(repository.listItems()).toMatchObject([
      { priceMinor: 30_00, billingChanges: [buildPriceChange('2026-11', 35_00)] },
    ])
  })

  it('replaces the price when it was entered wrongly', async () => {
    const { repository } = await saveNewFee()

    await selectOption('I entered it wrongly')
    await press('Save')

    expect(repository.listItems()).toMatchObject([{ priceMinor: 35_00, billingChanges: [] }])
  })

  it('does not ask without past months', async () => {
    const { repository } = await saveNewFee(buildSubscription({ startDate: '2026-10-01' }))

    expect(repository.listItems()).toMatchObject([{ priceMinor: 35_00 }])
  })

  it('says that a price change ends a pause', async () => {
    await saveNewFee(buildSubscription({ billingChanges: [buildPause('2026-04')] }))

    await selectOption('The price changed')

    expect(
      screen.getByText(/which ends its pause\. Total paid to date will be \$125.00/),
    ).toBeOnTheScreen()
  })

  it('rejects a second change in one month', async () => {
    await saveNewFee(buildSubscription({ billingChanges: [buildPriceChange('2026-05', 32_00)] }))

    await selectMonth('New price from', 'May 2026')

    expect(screen.getByText('There is already a change in this month')).toBeOnTheScreen()
  })
})

it('keeps the price history when only the name of a subscription is edited', async () => {
  const billingChanges = [buildPriceChange('2026-05', 99_00, 12)]
  const { repository } = await renderApp(
    { items: [buildSubscription({ billingChanges })] },
    '/items/gym/edit',
  )
  await fillFields({ Name: 'Pool' })

  await press('Save')

  expect(repository.listItems()).toMatchObject([
    { name: 'Pool', priceMinor: 30_00, billingIntervalMonths: 1, billingChanges },
  ])
})
