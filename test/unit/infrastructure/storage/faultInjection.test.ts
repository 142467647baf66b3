import { openStoredData } from '@/core/services/startup.service'
import { buildLargeDataset } from '@dev/datasets/largeDataset'
import { CURRENT_DATE } from '@test/support/builders'
import { createAndroidDisk } from '@test/support/storage/androidDisk'
import {
  openProcess,
  PLATFORMS,
  seedDisk,
  serializeState,
  startProcess,
} from '@test/support/storage/appProcess'
import { runWithEveryFault } from '@test/support/storage/faultRuns'
import { SEED_DATA, USER_ACTIONS } from '@test/support/storage/userActions'

describe.each(PLATFORMS)('on %s', (_platform, createDisk) => {
  describe.each(['fail', 'kill'] as const)('a %s at any disk operation', (kind) => {
    it.each(Object.entries(USER_ACTIONS))(
      'leaves exactly the state that %s reported',
      async (_name, action) => {
        const runs = await runWithEveryFault(createDisk, action, kind)

        expect(runs.length).toBeGreaterThan(2)
        expect(runs).toEqual(
          runs.map((run) => ({
            ...run,
            inMemory: run.reported,
            afterReopen: run.reported,
            afterNextCommit: run.reported,
          })),
        )
      },
    )

    it.each([0, 1, 2, 3, 4, 5, 6])(
      'of a first launch (index %i) leaves a store that opens',
      async (faultIndex) => {
        const disk = createDisk()
        const firstProcess = startProcess(disk)
        firstProcess.faults.scheduleFault(kind, faultIndex)
        await openStoredData(firstProcess)

        expect(await openStoredData(startProcess(disk))).toBe('ready')
      },
    )
  })

  describe.each([0, 1])('a failed read at launch (index %i)', (faultIndex) => {
    async function launchWithFailedRead() {
      const disk = await seedDisk(createDisk(), SEED_DATA)
      const stateBefore = serializeState(await openProcess(disk))
      const process = startProcess(disk)
      process.faults.scheduleFault('fail', faultIndex)
      return { disk, process, stateBefore, status: await openStoredData(process) }
    }

    it('is reported as unreadable', async () => {
      expect((await launchWithFailedRead()).status).toBe('unreadable')
    })

    it('leaves the data whole after a retry and a restart', async () => {
      const { disk, process, stateBefore } = await launchWithFailedRead()

      await openStoredData(process)

      expect(serializeState(await openProcess(disk))).toBe(stateBefore)
    })
  })
})

it('reloads 150 items × 96 months under the row limit and the default database size of Android', async () => {
  const data = buildLargeDataset(CURRENT_DATE, { itemCount: 150, monthCount: 96 })

  const { repository } = await openProcess(await seedDisk(createAndroidDisk(6), data))

  expect(repository.exportAll()).toEqual(data)
})
