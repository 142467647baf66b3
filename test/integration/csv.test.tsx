import { screen } from '@testing-library/react-native'
import { buildItem } from '@test/support/builders'
import { listCardNames } from '@test/support/queries'
import { renderApp } from '@test/support/renderApp'
import { setPickedFile } from '@test/support/testContext'
import { press, selectOption } from '@test/support/userEvents'

const CSV_TEXT = 'Item,Price,Category\nDesk,300,Office\nLamp,40,office\nChair,,Office\n'

async function openPreview(content: string | Uint8Array, items = [buildItem()]) {
  const app = await renderApp({ items }, '/settings')
  setPickedFile(app, 'things.csv', content)
  await press('Spreadsheet (CSV)')
  await press('Import items')
  return app
}

it('adds the rows of a well-formed file with one tap', async () => {
  await openPreview(CSV_TEXT)

  await press('Import 2 items')

  expect(listCardNames()).toEqual(['Desk', 'Lamp', 'Road bike'])
})

it('opens the preview from the empty Items screen', async () => {
  setPickedFile(await renderApp(), 'things.csv', CSV_TEXT)

  await press('Import a backup or spreadsheet')

  expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeEnabled()
})

it('creates each new category once', async () => {
  const { repository } = await openPreview(CSV_TEXT)

  await press('Import 2 items')

  expect(repository.listCategories()).toMatchObject([{ name: 'Office' }])
})

it('writes a snapshot of the data before the import', async () => {
  const { fileSystem } = await openPreview(CSV_TEXT)

  await press('Import 2 items')

  expect(fileSystem.listCacheFiles('snapshots')).toEqual([
    expect.stringMatching(/_import_1\.json$/),
  ])
})

it('lists a skipped row with its number and reason', async () => {
  await openPreview(CSV_TEXT)

  await selectOption('1 skipped')

  expect(screen.getByText('Row 4: Chair')).toBeOnTheScreen()
  expect(screen.getByText('It has no price')).toBeOnTheScreen()
})

it('offers nothing to import when the items are already stored', async () => {
  await openPreview('Name,Price\nRoad bike,1200')

  expect(screen.getByRole('button', { name: 'Import 0 items' })).toBeDisabled()
})

it('lets the user match a missing column', async () => {
  await openPreview('Name,Preis\nDesk,300')

  await press('Price: None')
  await selectOption('Preis')

  expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled()
})

it('waits for the date order and then applies it', async () => {
  await openPreview('Name,Price,Date\nDesk,300,03/04/2025')
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()

  await selectOption('03/04 is 3 April')

  expect(screen.getByText(/^Bought Apr 3, 2025/)).toBeOnTheScreen()
})

it('applies a changed default to the rows', async () => {
  await openPreview('Name,Price\nDesk,300')

  await selectOption('5 years')

  expect(screen.getByText(/Target \$5\.00/)).toBeOnTheScreen()
})

it('shows the conversion of a weekly price', async () => {
  await openPreview('Name,Price,Cycle\nVegetable box,15,Weekly')

  expect(screen.getByText('$65.00 a month')).toBeOnTheScreen()
  expect(screen.getByText('Converted from $15.00 every week')).toBeOnTheScreen()
})

it('says that prices in several currencies are not converted', async () => {
  await openPreview('Name,Price\nDesk,€300\nLamp,$40\nRug,free')

  expect(screen.getByText(/^The prices are in € and \$\. /)).toBeOnTheScreen()
})

it('asks for "CSV UTF-8" when the file is a workbook', async () => {
  await openPreview(Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff, 0xfe))

  expect(screen.getByText(/save the file as “CSV UTF-8”/)).toBeOnTheScreen()
})

it('changes nothing when the write fails', async () => {
  const { repository } = await openPreview(CSV_TEXT)
  const dataBefore = repository.exportAll()
  repository.failNextWrite()

  await press('Import 2 items')

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
  expect(repository.exportAll()).toBe(dataBefore)
})

it.each([
  ['Export items', '"Road bike","Purchase"'],
  ['Export monthly history', '"Road bike","2026-10","Not reviewed"'],
])('saves a file for "%s"', async (action, expectedText) => {
  const { fileSystem } = await renderApp({ items: [buildItem()] }, '/settings')
  await press('Spreadsheet (CSV)')

  await press(action)
  await press('Save to a folder')

  expect(fileSystem.saveToPickedDirectory.mock.calls[0]?.[0].text).toContain(expectedText)
})
