import { screen } from '@testing-library/react-native'
import { buildCategory, buildItem } from '@test/support/builders'
import { pressBackButton } from '@test/support/operatingSystem'
import { renderApp } from '@test/support/renderApp'
import { fillFields, press } from '@test/support/userEvents'

it('closes an open sheet and stays on the screen', async () => {
  await renderApp({}, '/settings')
  await press(/^Currency/)

  await pressBackButton()

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})

it('closes a dialog and keeps the sheet below it', async () => {
  await renderApp({ categories: [buildCategory('Sport')] }, '/categories')
  await press('Sport, 0 items')
  await press('Delete')

  await pressBackButton()

  expect(screen.getByRole('heading', { name: 'Edit category' })).toBeOnTheScreen()
})

it('asks before discarding an edited form', async () => {
  await renderApp({}, '/items/new')
  await fillFields({ Name: 'Road bike' })

  await pressBackButton()

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

it('returns from a previous month to the current one', async () => {
  await renderApp({ items: [buildItem()] }, '/review')
  await press('Review previous months')
  await press(/^August 2026/)

  await pressBackButton()

  expect(screen.getByRole('heading', { name: 'October' })).toBeOnTheScreen()
})
