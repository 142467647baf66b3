import { parseBackup } from '@/core/domain/backup/backup.parser'
import { eraseAllData, restoreBackup } from '@/core/services/backup.service'
import {
  createSnapshot,
  listSnapshots,
  readSnapshot,
  saveDailySnapshot,
} from '@/core/services/snapshot.service'
import { buildItem } from '@test/support/builders'
import { unwrapResult } from '@test/support/results'
import { createTestContext, type TestContext } from '@test/support/testContext'

const FIVE_DATES = ['2026-10-01', '2026-10-02', '2026-10-03', '2026-10-04', '2026-10-05']

async function createContextWithSnapshots(dates: string[]) {
  const context = await createTestContext({ items: [buildItem()] })
  for (const date of dates) {
    context.clock.setDate(date)
    await saveDailySnapshot(context)
  }
  return context
}

async function readOldestBackup(context: TestContext) {
  return unwrapResult(parseBackup(await readSnapshot(context, listSnapshots(context).at(-1)!)))
}

const listSequenceNumbers = (context: TestContext) =>
  listSnapshots(context).map(({ sequenceNumber }) => sequenceNumber)

it('writes no snapshot without items', async () => {
  const context = await createTestContext()

  await createSnapshot(context, 'import')

  expect(listSnapshots(context)).toEqual([])
})

it('replaces the daily snapshot of the same day', async () => {
  expect(
    listSequenceNumbers(
      await createContextWithSnapshots(['2026-10-01', '2026-10-02', '2026-10-02']),
    ),
  ).toEqual([3, 1])
})

it("keeps the day's snapshot from before an import", async () => {
  const context = await createContextWithSnapshots([])
  await createSnapshot(context, 'import')

  await saveDailySnapshot(context)

  expect(listSnapshots(context)).toMatchObject([{ reason: 'daily' }, { reason: 'import' }])
})

it("keeps the day's snapshot when its replacement cannot be written", async () => {
  const context = await createContextWithSnapshots(['2026-10-01'])
  context.fileSystem.writeCacheFile.mockRejectedValueOnce(new Error('ENOSPC'))

  await expect(saveDailySnapshot(context)).rejects.toThrow('ENOSPC')

  expect(listSequenceNumbers(context)).toEqual([1])
})

it('keeps the five most recently written snapshots after the clock moves backwards', async () => {
  expect(
    listSequenceNumbers(await createContextWithSnapshots([...FIVE_DATES, '2020-01-01'])),
  ).toEqual([6, 5, 4, 3, 2])
})

it('prunes after a successful restore', async () => {
  const context = await createContextWithSnapshots(FIVE_DATES)
  await createSnapshot(context, 'restore')

  await restoreBackup(context, await readOldestBackup(context))

  expect(listSequenceNumbers(context)).toEqual([6, 5, 4, 3, 2])
})

it('prunes nothing after a failed restore', async () => {
  const context = await createContextWithSnapshots(FIVE_DATES)
  await createSnapshot(context, 'restore')
  context.repository.failNextWrite()

  await expect(restoreBackup(context, await readOldestBackup(context))).rejects.toThrow()

  expect(listSequenceNumbers(context)).toEqual([6, 5, 4, 3, 2, 1])
})

it('deletes every snapshot in eraseAllData', async () => {
  const context = await createContextWithSnapshots(FIVE_DATES)

  await eraseAllData(context)

  expect(listSnapshots(context)).toEqual([])
})
