import { screen, within } from '@testing-library/react-native'
import { darkColors } from '@/shared/theme/colors'
import {
  buildBadge,
  buildCategory,
  buildItem,
  buildItems,
  buildReviews,
} from '@test/support/builders'
import { setSystemScheme } from '@test/support/operatingSystem'
import { getItemCard } from '@test/support/queries'
import { launchApp, renderApp, restartApp } from '@test/support/renderApp'
import { createFreshContext, setPickedFile } from '@test/support/testContext'
import {
  fillFields,
  openTab,
  press,
  selectDate,
  selectOption,
  swipeCard,
} from '@test/support/userEvents'

const bike = buildItem()

async function addRoadBike() {
  await press('Add item')
  await fillFields({ Name: 'Road bike', Price: '1,200.00', 'Target monthly cost': '50.00' })
  await press('Save')
}

it('1. shows a first item with no cost, a streak of 0 and the goal not reached', async () => {
  await launchApp(createFreshContext())

  await addRoadBike()

  expect(within(getItemCard('Road bike')).getByText('—')).toBeOnTheScreen()
  expect(getItemCard('Road bike')).toHaveAccessibleName(
    /target \$50.00, goal not reached, streak 0$/,
  )
})

it('2. counts a right swipe as one used month', async () => {
  await renderApp({ items: [{ ...bike, startDate: '2026-10-15' }] }, '/review')

  await swipeCard('Road bike', 300)

  expect(screen.getByText('All reviewed for October')).toBeOnTheScreen()
  await openTab('Items')
  expect(getItemCard('Road bike')).toHaveAccessibleName(/\$1,200.00 per used month.*streak 1$/)
})

it('3. awards goal_reached once when past months reach and then pass the goal', async () => {
  const item = { ...bike, startDate: '2024-01-01' }
  const { repository } = await renderApp(
    { items: [item], reviews: buildReviews(item, 'used', '2024-01', '2025-11') },
    '/items/road-bike',
  )
  await press('December 2025: Not reviewed')

  await press('January 2026: Not reviewed')

  expect(screen.getByLabelText('Cost per used month: $48.00')).toBeOnTheScreen()
  expect(screen.getByText('Goal reached')).toBeOnTheScreen()
  expect(repository.exportAll().badges.filter(({ kind }) => kind === 'goal_reached')).toMatchObject(
    [{ earnedMonth: '2025-12' }],
  )
})

it('4. resets the current streak at an unused month and keeps the longest', async () => {
  await renderApp(
    { items: [bike], reviews: buildReviews(bike, 'used', '2026-06', '2026-09') },
    '/review',
  )

  await swipeCard('Road bike', -300)

  await openTab('Items')
  await press(/^Road bike/)
  expect(screen.getByLabelText('Current streak: 0 months')).toBeOnTheScreen()
  expect(screen.getByLabelText('Longest streak: 4 months')).toBeOnTheScreen()
})

it('5. divides five monthly fees by two used months', async () => {
  await renderApp({}, '/items/new')
  await selectOption('Subscription')
  await fillFields({ Name: 'Gym', 'Monthly fee': '10.00', 'Target monthly cost': '10.00' })
  await selectDate('Start date', '2026-06-15')
  await press('Save')
  await press(/^Gym/)

  await press('June 2026: Not reviewed')
  await press('July 2026: Not reviewed')

  expect(screen.getByLabelText('Total paid: $50.00')).toBeOnTheScreen()
  expect(screen.getByLabelText('Cost per used month: $25.00')).toBeOnTheScreen()
})

it('6. asks for every active item again when the app opens in the next month', async () => {
  const items = buildItems(3)
  const app = await renderApp({
    items,
    reviews: items.flatMap((item) => buildReviews(item, 'used', '2026-10')),
  })
  app.clock.setDate('2026-11-01')

  await restartApp(app, '/review')

  expect(screen.getByRole('heading', { name: 'November' })).toBeOnTheScreen()
  expect(screen.getByText('0 of 3 reviewed')).toBeOnTheScreen()
})

it('7. returns an undone card to the top and deletes its review', async () => {
  const { repository } = await renderApp({ items: buildItems(3) }, '/review')
  await swipeCard('Item 1', -300)

  await press('Undo last')

  expect(screen.getByRole('heading', { name: 'Item 1' })).toBeOnTheScreen()
  expect(repository.listReviews('item-1')).toEqual([])
})

it('8. moves the items and the bar of a deleted category to "None"', async () => {
  await renderApp(
    { items: buildItems(2, { categoryId: 'sport' }), categories: [buildCategory('Sport')] },
    '/categories',
  )

  await press('Sport, 2 items')
  await press('Delete')
  await press('Delete')

  await press('Back')
  expect(screen.getAllByLabelText(/category None/)).toHaveLength(2)
  await openTab('Statistics')
  expect(screen.getByLabelText('None: $2,400.00, 100%')).toBeOnTheScreen()
  expect(screen.queryByText('Sport')).not.toBeOnTheScreen()
})

it('9. shows both errors for a target of 0 and a future start, and saves nothing', async () => {
  const { repository } = await renderApp({}, '/items/new')
  await fillFields({ Name: 'Road bike', Price: '1200', 'Target monthly cost': '0' })
  await selectDate('Purchase date', '2026-10-20')

  await press('Save')

  expect(screen.getByText('The amount must be above 0')).toBeOnTheScreen()
  expect(screen.getByText('The date cannot be in the future')).toBeOnTheScreen()
  expect(repository.listItems()).toEqual([])
})

// setupOffline.ts applies the same network check to every other test.
it('10. adds, reviews and totals an item without a network call', async () => {
  await launchApp(createFreshContext())

  await addRoadBike()
  await openTab('Review')
  await press('Used')
  await openTab('Statistics')

  expect(screen.getByLabelText('Average per used month: $1,200.00')).toBeOnTheScreen()
  expect(fetch).not.toHaveBeenCalled()
})

it('11. restores equal data by export, erase and import', async () => {
  const items = buildItems(3, { categoryId: 'sport' })
  const app = await renderApp(
    {
      items,
      reviews: buildReviews(items[0]!, 'used', '2026-01', '2026-03'),
      badges: [buildBadge(items[0]!, 'streak_3', '2026-03')],
      categories: [buildCategory('Sport')],
    },
    '/settings',
  )
  await press(/^Export backup/)
  await press('Share')
  await press('Yes, it is saved')
  const dataBefore = app.repository.exportAll()
  await press('Erase all data')
  await press('Erase')
  expect(app.repository.listItems()).toEqual([])

  const [, sharedFile] = app.fileSystem.shareCacheFile.mock.calls[0]!
  setPickedFile(app, sharedFile.name, sharedFile.text)
  await press('Import backup')
  await press('Replace')

  expect(app.repository.exportAll()).toEqual(dataBefore)
})

it.each([
  ['/', 'Items'],
  ['/review', 'October'],
  ['/statistics', 'Statistics'],
  ['/items/new', 'New item'],
  ['/items/road-bike', 'Road bike'],
  ['/settings', 'Settings'],
  ['/categories', 'Categories'],
])('12. switches %s to the dark palette with the device', async (url, title) => {
  await renderApp({ items: [bike] }, url)

  setSystemScheme('dark')

  expect(screen.getByRole('heading', { name: title })).toHaveStyle({ color: darkColors.text })
})
