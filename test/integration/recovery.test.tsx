import { screen } from '@testing-library/react-native'
import { saveDailySnapshot } from '@/core/services/snapshot.service'
import { buildItem, buildItems } from '@test/support/builders'
import { readFixture } from '@test/support/fixtures'
import { setAppState } from '@test/support/operatingSystem'
import { getItemCard, listCardNames } from '@test/support/queries'
import { launchApp, renderApp } from '@test/support/renderApp'
import { createTestContext, setPickedFile } from '@test/support/testContext'
import { press } from '@test/support/userEvents'

/** Launches on storage that held one item, and a snapshot of it, before `corruptValues` ran. */
async function launchCorruptApp(
  corruptValues: (values: Map<string, string>) => unknown = (values) =>
    values.set('items@1', '[{"id":'),
) {
  const context = await createTestContext({ items: [buildItem()] })
  await saveDailySnapshot(context)
  corruptValues(context.repository.storedValues)
  return launchApp(context)
}

describe('unreadable data', () => {
  it('shows the recovery screen and is not overwritten', async () => {
    const { repository } = await launchCorruptApp()

    await setAppState('active')

    expect(screen.getByText('Could not open your data')).toBeOnTheScreen()
    expect(repository.storedValues.get('items@1')).toBe('[{"id":')
  })

  it('opens with "Try again" once it is readable', async () => {
    const { repository } = await launchCorruptApp()
    repository.storedValues.set('items@1', JSON.stringify([buildItem()]))

    await press('Try again')

    expect(listCardNames()).toEqual(['Road bike'])
  })

  it('can be replaced by a backup', async () => {
    setPickedFile(await launchCorruptApp(), 'backup.json', readFixture('backup-v1.json'))

    await press('Import backup')
    await press('Replace')

    expect(getItemCard('Climbing gym')).toBeOnTheScreen()
  })

  it('can be exported as raw values', async () => {
    const { fileSystem } = await launchCorruptApp()

    await press('Export raw data')
    await press('Save to a folder')

    const [file] = fileSystem.saveToPickedDirectory.mock.calls[0]!
    expect(JSON.parse(file.text)).toMatchObject({ 'items@1': '[{"id":' })
  })

  it('can be erased after a confirmation', async () => {
    await launchCorruptApp()

    await press('Erase all data')
    await press('Erase')

    expect(screen.getByText('No items yet')).toBeOnTheScreen()
  })
})

it('asks for an update when the data is from a newer version', async () => {
  await launchCorruptApp((values) => values.set('commit', '{"formatVersion":2,"revision":1}'))

  expect(screen.getByText(/saved by a newer version of Wellused/)).toBeOnTheScreen()
})

it.each<[string, (values: Map<string, string>) => unknown]>([
  ['has a missing key', (values) => values.delete('items@1')],
  ['is empty', (values) => values.clear()],
])('restores a snapshot when the store %s', async (_title, corruptValues) => {
  await launchCorruptApp(corruptValues)

  await press('Restore an earlier copy')
  await press(/1 item$/)
  await press('Replace')

  expect(listCardNames()).toEqual(['Road bike'])
})

it('keeps the snapshot when the user starts again from an empty store', async () => {
  const { fileSystem } = await launchCorruptApp((values) => values.clear())

  await press('Start with no items')

  expect(screen.getByText('No items yet')).toBeOnTheScreen()
  expect(fileSystem.listCacheFiles('snapshots')).toHaveLength(1)
})

it('recovers from a render error with "Try again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  const compareGetter = jest
    .spyOn(Intl.Collator.prototype as { compare: unknown }, 'compare', 'get')
    .mockImplementation(() => {
      throw new Error('compare failed by request')
    })
  await renderApp({ items: buildItems(2) })
  compareGetter.mockRestore()
  consoleError.mockRestore()

  await press('Try again')

  expect(listCardNames()).toEqual(['Item 1', 'Item 2'])
})
