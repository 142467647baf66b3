import { screen } from '@testing-library/react-native'
import { buildLargeDataset } from '@dev/datasets/largeDataset'
import { buildSampleDataset } from '@dev/datasets/sampleDataset'
import {
  buildBadge,
  buildCategory,
  buildHistory,
  buildItem,
  buildItems,
  buildReviews,
  buildSubscription,
  CURRENT_DATE,
} from '@test/support/builders'
import { listCardNames } from '@test/support/queries'
import { launchApp, renderApp } from '@test/support/renderApp'
import { createFreshContext } from '@test/support/testContext'
import { fillFields, openTab, press, selectOption } from '@test/support/userEvents'

const bike = buildItem({ categoryId: 'sport' })
const gym = buildSubscription({ priceMinor: 39_00, targetMonthlyMinor: 60_00 })
const parts = {
  items: [bike, gym, buildItem({ name: 'Tent', priceMinor: 300_00, archived: true })],
  reviews: [
    ...buildHistory(bike, ['used', '2026-01', '2026-03'], ['unused', '2026-04', '2026-09']),
    ...buildHistory(gym, ['used', '2026-01', '2026-07'], ['unused', '2026-08', '2026-10']),
  ],
  categories: [buildCategory('Sport')],
}

it.each([
  'Total spent to date: $1,590.00',
  'Average per item: $795.00',
  'Average per used month: $227.86',
  '50% of goals reached',
  'Sport: $1,200.00, 75%',
  'Road bike. Last used in March. Cost $1,200.00.',
  'Subscriptions: $39.00',
])('shows "%s"', async (label) => {
  await renderApp(parts, '/statistics')

  expect(screen.getByLabelText(label)).toBeOnTheScreen()
})

it('counts archived items when the toggle is off', async () => {
  await renderApp(parts, '/statistics')

  await press('Exclude archived items', 'switch')

  expect(screen.getByLabelText('Total spent to date: $1,890.00')).toBeOnTheScreen()
})

it('opens Items filtered by the category of a bar', async () => {
  await renderApp(parts, '/statistics')

  await press(/^Sport:/)

  expect(listCardNames()).toEqual(['Road bike'])
})

it('opens the item of a winstreak tile', async () => {
  await renderApp(
    {
      items: [gym, bike],
      reviews: buildReviews(bike, 'used', '2026-08', '2026-10'),
      badges: [buildBadge(bike, 'streak_3', '2026-10')],
    },
    '/statistics',
  )

  await press('1. Road bike, streak 3, badges: 3-month streak')

  expect(screen.getByRole('heading', { name: 'Road bike' })).toBeOnTheScreen()
})

it('ranks every item under "Show all"', async () => {
  await renderApp({ items: buildItems(6) }, '/statistics')

  await press('Show all')

  expect(screen.getByLabelText(/^6\. Item 6/)).toBeOnTheScreen()
})

it('shows the money recovered from sales', async () => {
  await renderApp(
    { items: [buildItem({ disposal: { kind: 'sold', month: '2026-05', proceedsMinor: 400_00 } })] },
    '/statistics',
  )

  expect(screen.getByText('$400.00 recovered from sales')).toBeOnTheScreen()
})

describe('an unused subscription', () => {
  it('is named one tap after launch', async () => {
    await renderApp(parts)

    await openTab('Statistics')

    expect(
      screen.getByLabelText(
        'Gym: not used for 3 months. $117.00 paid. Cancelling saves $468.00 a year.',
      ),
    ).toBeOnTheScreen()
  })

  it('leads to a cancel action that says it only records the cancellation', async () => {
    await renderApp(parts, '/statistics')

    await press(/^Gym: not used/)
    await press('I cancelled it')

    expect(screen.getByText(/cancel with the provider as well/)).toBeOnTheScreen()
  })
})

describe('the sections', () => {
  const listHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children)

  it('are replaced by the empty state without items', async () => {
    await renderApp({}, '/statistics')

    expect(listHeadings()).toEqual(['Statistics', 'Statistics appear after you add items'])
  })

  it('are hidden when they have nothing to say', async () => {
    await renderApp({ items: [buildItem({ startDate: '2020-01-01' })] }, '/statistics')

    expect(listHeadings()).toEqual(['Statistics', 'Goals', 'Winstreaks', 'By category'])
  })

  it.each([
    [12, buildSampleDataset],
    [500, buildLargeDataset],
  ])('stay below 30 controls with %i items', async (_itemCount, buildDataset) => {
    const context = createFreshContext()
    await context.repository.replaceAll(buildDataset(CURRENT_DATE))

    await launchApp(context, '/statistics')

    expect(listHeadings()).toContain('Not being used')
    expect(screen.getAllByRole('button').length).toBeLessThan(30)
  })
})

describe('"Is it worth it?"', () => {
  async function enterSportPurchase() {
    const app = await renderApp(parts, '/statistics')
    await press('Is it worth it?')
    await fillFields({ Price: '600', 'Target monthly cost': '25' })
    await selectOption('Sport')
    return app
  }

  it("calculates the time to pay off at the category's usage rate", async () => {
    await enterSportPurchase()

    expect(screen.getByText('4 months a year')).toBeOnTheScreen()
    expect(screen.getByLabelText('Pays off after: 6 years')).toBeOnTheScreen()
  })

  it('recalculates for another usage rate', async () => {
    await enterSportPurchase()

    await press('One month more')

    expect(screen.getByLabelText('Pays off after: 4 years and 10 months')).toBeOnTheScreen()
  })

  it('prefills the editor and saves nothing', async () => {
    const { repository } = await enterSportPurchase()

    await press('Add as an item')

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('600')
    expect(screen.getByRole('radio', { name: 'Sport' })).toBeChecked()
    expect(repository.listItems()).toHaveLength(3)
  })
})
