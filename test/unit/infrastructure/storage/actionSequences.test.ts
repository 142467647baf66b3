import * as fc from 'fast-check'
import { parseBackup } from '@/core/domain/backup/backup.parser'
import { createActionQueue } from '@/core/services/actionQueue'
import type { ServiceContext } from '@/core/services/service.context'
import { createSequentialIdGenerator } from '@dev/fakes/fakeDevice'
import { SEEDED } from '@test/support/arbitraries'
import { openProcess, PLATFORMS, seedDisk, serializeState } from '@test/support/storage/appProcess'
import type { FaultKind } from '@test/support/storage/faults'
import type { SimulatedDisk } from '@test/support/storage/simulatedDisk'
import { SEED_DATA, USER_ACTIONS } from '@test/support/storage/userActions'
import { createFreshContext } from '@test/support/testContext'

/** Actions that start together, with one fault among their disk operations. */
interface Batch {
  actionNames: string[]
  faultKind: FaultKind
  faultIndex: number
}

const batchesArbitrary = fc.array(
  fc.record<Batch>({
    actionNames: fc.array(fc.constantFrom(...Object.keys(USER_ACTIONS)), {
      minLength: 1,
      maxLength: 4,
    }),
    faultKind: fc.constantFrom('fail', 'kill'),
    faultIndex: fc.nat(15),
  }),
  { minLength: 1, maxLength: 6 },
)

/** Runs the batches on a faulty disk. The model runs only the actions that resolved, without faults. */
async function runBatches(disk: SimulatedDisk, batches: Batch[]) {
  const model = createFreshContext()
  await model.repository.replaceAll(SEED_DATA)
  let process = await openProcess(await seedDisk(disk, SEED_DATA))
  const enqueueAction = createActionQueue()

  for (const [batchIndex, { actionNames, faultKind, faultIndex }] of batches.entries()) {
    const actions = actionNames.map(
      (name, index) => (context: ServiceContext) =>
        USER_ACTIONS[name]!({
          ...context,
          generateId: createSequentialIdGenerator(`${batchIndex}-${index}-`),
        }),
    )
    process.faults.scheduleFault(faultKind, faultIndex)
    const results = await Promise.allSettled(
      actions.map((action) => enqueueAction(() => action(process))),
    )
    if (faultKind === 'kill') process = await openProcess(disk)

    const resolvedActions = actions.filter((_, index) => results[index]?.status === 'fulfilled')
    for (const action of resolvedActions) await action(model)
  }
  return { storedState: serializeState(await openProcess(disk)), modelState: serializeState(model) }
}

describe.each(PLATFORMS)('overlapping actions with faults on %s', (_platform, createDisk) => {
  it('store the result of exactly the actions that resolved', async () => {
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        const { storedState, modelState } = await runBatches(createDisk(), batches)
        expect(storedState).toBe(modelState)
      }),
      SEEDED,
    )
  })

  it('store data that is a valid backup', async () => {
    await fc.assert(
      fc.asyncProperty(batchesArbitrary, async (batches) => {
        const { storedState } = await runBatches(createDisk(), batches)
        expect(parseBackup(storedState)).toMatchObject({ success: true })
      }),
      SEEDED,
    )
  })
})
