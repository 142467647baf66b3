import { screen, within } from '@testing-library/react-native'
import {
  buildCategory,
  buildItem,
  buildPause,
  buildReviews,
  buildSubscription,
} from '@test/support/builders'
import { getItemCard, listCardNames } from '@test/support/queries'
import { renderApp, restartApp } from '@test/support/renderApp'
import { fillFields, press, selectOption } from '@test/support/userEvents'

const gym = buildSubscription({ categoryId: 'sport' })
const parts = {
  items: [
    buildItem({ name: 'Laptop', note: 'For the café' }),
    gym,
    buildItem({ name: 'Tent', archived: true }),
  ],
  reviews: buildReviews(gym, 'used', '2026-01', '2026-10'),
  categories: [buildCategory('Sport')],
}

async function applyFilter(name: string, role = 'radio') {
  await press('Filter')
  await press(name, role)
  await press(/^Show \d+ item/)
}

describe('filters', () => {
  it.each([
    ['Sport', 'checkbox', ['Gym']],
    ['None', 'checkbox', ['Laptop']],
    ['Purchase', 'radio', ['Laptop']],
    ['Reached', 'radio', ['Gym']],
    ['Shown', 'radio', ['Gym', 'Laptop', 'Tent']],
  ])('apply "%s"', async (name, role, expectedNames) => {
    await renderApp(parts)

    await applyFilter(name, role)

    expect(listCardNames()).toEqual(expectedNames)
  })

  it('are removed by their chips', async () => {
    await renderApp(parts)
    await applyFilter('Purchase')

    await press('Remove filter: Purchase')

    expect(listCardNames()).toEqual(['Gym', 'Laptop'])
  })

  it('are cleared from "No items match"', async () => {
    await renderApp({ items: [buildItem()] })
    await applyFilter('Subscription')
    expect(screen.getByText('No items match')).toBeOnTheScreen()

    await press('Clear filters')

    expect(listCardNames()).toEqual(['Road bike'])
  })

  it('do not survive a restart', async () => {
    const app = await renderApp(parts)
    await applyFilter('Purchase')

    await restartApp(app)

    expect(listCardNames()).toEqual(['Gym', 'Laptop'])
  })

  it('lose a category that is deleted', async () => {
    await renderApp(parts)
    await applyFilter('Sport', 'checkbox')
    await press('Settings')
    await press(/^Manage categories/)

    await press('Sport, 1 item')
    await press('Delete')
    await press('Delete')

    await press('Back')
    await press('Back')
    expect(listCardNames()).toEqual(['Gym', 'Laptop'])
  })
})

it('keeps the sort after a restart', async () => {
  const app = await renderApp(parts)
  await press(/^Sort/)
  await selectOption('Price')
  await selectOption('Highest first')

  await restartApp(app)

  expect(listCardNames()).toEqual(['Laptop', 'Gym'])
})

it('keeps the view mode after a restart', async () => {
  const app = await renderApp(parts)
  await press('Show as grid')

  await restartApp(app)

  expect(screen.getByRole('button', { name: 'Show as list' })).toBeOnTheScreen()
})

it('searches notes without case or accents', async () => {
  await renderApp(parts)

  await press('Search')
  await fillFields({ 'Search items': 'CAFE' })

  expect(listCardNames()).toEqual(['Laptop'])
})

it('says so when every item is archived', async () => {
  await renderApp({ items: [buildItem({ archived: true })] })

  expect(screen.getByText('All your items are archived')).toBeOnTheScreen()
})

it.each([
  ['Paused', buildSubscription({ billingChanges: [buildPause('2026-09')] })],
  ['Ending', buildSubscription({ endDate: '2026-10-31' })],
  ['Ended', buildSubscription({ endDate: '2026-09-30' })],
  ['Sold', buildItem({ disposal: { kind: 'sold', month: '2026-09', proceedsMinor: 1_00 } })],
  ['Gone', buildItem({ disposal: { kind: 'retired', month: '2026-09', proceedsMinor: 0 } })],
])('shows "%s" on the card', async (status, item) => {
  await renderApp({ items: [item] })

  expect(within(getItemCard(item.name)).getByText(status)).toBeOnTheScreen()
})
