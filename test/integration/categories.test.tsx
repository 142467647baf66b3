import { fireEvent, screen } from '@testing-library/react-native'
import { buildCategory, buildItems } from '@test/support/builders'
import { renderApp } from '@test/support/renderApp'
import { fillFields, flushAsyncWork, press, selectOption } from '@test/support/userEvents'

const categories = [buildCategory('Sport', 0), buildCategory('Home', 1)]
const openCategories = () =>
  renderApp({ categories, items: buildItems(2, { categoryId: 'sport' }) }, '/categories')

it('adds a category with an icon and a hex colour', async () => {
  const { repository } = await openCategories()

  await press('Add category')
  await fillFields({ Name: 'Books', 'Hex colour': 'ffcc00' })
  await selectOption('Book')
  await press('Save')

  expect(repository.listCategories()[2]).toMatchObject({
    name: 'Books',
    icon: 'book-open-variant',
    color: '#ffcc00',
    sortOrder: 2,
  })
})

it('edits a category without moving it', async () => {
  const { repository } = await openCategories()

  await press('Sport, 2 items')
  await selectOption('purple')
  await press('Save')

  expect(repository.listCategories()).toEqual([
    { ...categories[0], color: '#8156A7' },
    categories[1],
  ])
})

it('rejects a name that is taken', async () => {
  await openCategories()

  await press('Add category')
  await fillFields({ Name: 'sport' })
  await press('Save')

  expect(screen.getByText('There is already a category with this name')).toBeOnTheScreen()
})

it('asks before closing a sheet with unsaved input', async () => {
  await openCategories()
  await press('Add category')
  await fillFields({ Name: 'Books' })

  await press('Close')

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

it('names the item count before a deletion', async () => {
  await openCategories()

  await press('Sport, 2 items')
  await press('Delete')

  expect(screen.getByText('2 items will move to “None”.')).toBeOnTheScreen()
})

it.each([
  ['Sport, 2 items', 'moveDown'],
  ['Home, 0 items', 'moveUp'],
])('reorders "%s" by the accessibility action %s', async (label, actionName) => {
  const { repository } = await openCategories()

  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } })
  await flushAsyncWork()

  expect(repository.listCategories()).toMatchObject([
    { name: 'Home', sortOrder: 0 },
    { name: 'Sport', sortOrder: 1 },
  ])
})
