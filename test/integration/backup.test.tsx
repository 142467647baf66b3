import { screen } from '@testing-library/react-native'
import { buildItem } from '@test/support/builders'
import { readFixture } from '@test/support/fixtures'
import { setAppState } from '@test/support/operatingSystem'
import { getItemCard } from '@test/support/queries'
import { renderApp } from '@test/support/renderApp'
import { setPickedFile } from '@test/support/testContext'
import { press } from '@test/support/userEvents'

const bike = buildItem()
const openSettings = () => renderApp({ items: [bike] }, '/settings')

async function pickBackup(text = readFixture('backup-v1.json')) {
  const app = await openSettings()
  setPickedFile(app, 'backup.json', text)
  await press('Import backup')
  return app
}

describe('an export', () => {
  it('is recorded after a save to a directory', async () => {
    await openSettings()

    await press('Export backup: None yet')
    await press('Save to a folder')

    expect(screen.getByText('Last on Oct 15, 2026')).toBeOnTheScreen()
  })

  it.each([
    ['Yes, it is saved', 'Last on Oct 15, 2026'],
    ['No', 'None yet'],
  ])('through the share sheet with the answer "%s" shows "%s"', async (answer, status) => {
    await openSettings()

    await press('Export backup: None yet')
    await press('Share')
    await press(answer)

    expect(screen.getByText(status)).toBeOnTheScreen()
  })

  it('shows an error and stays in the cache when the share sheet is unavailable', async () => {
    const { fileSystem } = await openSettings()
    fileSystem.shareCacheFile.mockResolvedValueOnce('unavailable')

    await press('Export backup: None yet')
    await press('Share')

    expect(screen.getByText(/^Sharing is not available/)).toBeOnTheScreen()
    expect(fileSystem.listCacheFiles('exports')).toEqual(['wellused-backup-2026-10-15-120000.json'])
  })

  it('is suggested in "All reviewed" after 90 days without one', async () => {
    await renderApp({ items: [{ ...bike, createdAt: '2026-01-15T12:00:00.000Z' }] }, '/review')

    await press('Used')

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeOnTheScreen()
  })
})

describe('an import', () => {
  it('names the export date and both item counts', async () => {
    await pickBackup()

    expect(
      screen.getByText(/Oct 1\d, 2026.* has 3 items, and this phone has 1 item\./),
    ).toBeOnTheScreen()
  })

  it('changes nothing when it is cancelled', async () => {
    const { repository } = await pickBackup()

    await press('Cancel')

    expect(repository.listItems()).toEqual([bike])
  })

  it('of an invalid file shows the cause and changes nothing', async () => {
    const { repository } = await pickBackup('{"format":"wellused-backup","formatVersion":2}')

    expect(screen.getByText('Backup file not recognised')).toBeOnTheScreen()
    expect(screen.getByText('It was made by a newer version of the app.')).toBeOnTheScreen()
    expect(repository.listItems()).toEqual([bike])
  })

  it.each([
    ['Cancel', 1],
    ['Continue anyway', 3],
  ])('whose snapshot fails leaves, after "%s", %i items', async (choice, itemCount) => {
    const { fileSystem, repository } = await pickBackup()
    fileSystem.writeCacheFile.mockRejectedValueOnce(new Error('ENOSPC'))
    await press('Replace')

    await press(choice)

    expect(repository.listItems()).toHaveLength(itemCount)
  })

  it('can be reverted from "Restore an earlier copy"', async () => {
    const { repository } = await pickBackup()
    await press('Replace')

    await press('Restore an earlier copy')
    await press(/1 item, before an import$/)
    await press('Replace')

    expect(repository.listItems()).toEqual([bike])
  })

  it('can start from the empty Items screen', async () => {
    const app = await renderApp()
    setPickedFile(app, 'backup.json', readFixture('backup-v1.json'))

    await press('Import a backup or spreadsheet')
    await press('Replace')

    expect(getItemCard('Climbing gym')).toBeOnTheScreen()
  })
})

describe('moving to the background', () => {
  it('writes a snapshot after a change', async () => {
    const { fileSystem } = await renderApp({ items: [bike] }, '/review')
    await press('Used')

    await setAppState('background')

    expect(fileSystem.listCacheFiles('snapshots')).toHaveLength(1)
  })

  it('writes no snapshot without a change', async () => {
    const { fileSystem } = await renderApp({ items: [bike] })

    await setAppState('background')

    expect(fileSystem.listCacheFiles('snapshots')).toEqual([])
  })
})

it('deletes cached exports in "Erase all data"', async () => {
  const { fileSystem } = await openSettings()
  await fileSystem.writeCacheFile('exports', { name: 'backup.json', text: '{}' })

  await press('Erase all data')
  await press('Erase')

  expect(fileSystem.listCacheFiles('exports')).toEqual([])
})
