import { toAppData } from '@/core/domain/backup/backup.mapper'
import { parseBackup } from '@/core/domain/backup/backup.parser'
import { createFakeRepository } from '@test/support/fakeRepository'
import { readFixture } from '@test/support/fixtures'

// Both fixtures hold the same data and use every field. After a release they must never change.
const backupText = readFixture('backup-v1.json')

it('parses a version 1 backup with every field intact', () => {
  expect(parseBackup(backupText)).toEqual({ success: true, data: JSON.parse(backupText) })
})

it('opens a version 1 store with every field intact', async () => {
  const repository = createFakeRepository(
    new Map(Object.entries(JSON.parse(readFixture('storage-v1.json')))),
  )

  await repository.open()

  expect(repository.exportAll()).toEqual(toAppData(JSON.parse(backupText)))
})
