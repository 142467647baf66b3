import { updateSettings } from '@/core/services/settings.service'
import { openProcess, seedDisk, serializeState } from './appProcess'
import type { FaultKind } from './faults'
import type { SimulatedDisk } from './simulatedDisk'
import { SEED_DATA, type UserAction } from './userActions'

type StateName = 'before' | 'after' | 'mixed'

export interface FaultRun {
  faultIndex: number
  /** The state that the action reported: `after` if it resolved, `before` if it rejected. */
  reported: StateName
  inMemory: StateName
  afterReopen: StateName
  /** The state on disk once an unrelated action has committed. */
  afterNextCommit: StateName
}

/** Runs `action` once for each of its disk operations, with a fault at that operation. */
export async function runWithEveryFault(
  createDisk: () => SimulatedDisk,
  action: UserAction,
  kind: FaultKind,
): Promise<FaultRun[]> {
  const getStateName = await createStateClassifier(createDisk, action)
  const runs: FaultRun[] = []

  for (let faultIndex = 0; ; faultIndex += 1) {
    const disk = await seedDisk(createDisk(), SEED_DATA)
    const process = await openProcess(disk)
    process.faults.scheduleFault(kind, faultIndex)
    const [result] = await Promise.allSettled([action(process)])
    if (!process.faults.hasFired()) return runs

    const reopenedProcess = await openProcess(disk)
    const inMemory = getStateName(serializeState(process))
    const afterReopen = getStateName(serializeState(reopenedProcess))
    await updateSettings(kind === 'kill' ? reopenedProcess : process, {})
    const afterNextCommit = getStateName(serializeState(await openProcess(disk)))
    const reported = result.status === 'fulfilled' ? 'after' : 'before'
    runs.push({ faultIndex, reported, inMemory, afterReopen, afterNextCommit })
  }
}

async function createStateClassifier(createDisk: () => SimulatedDisk, action: UserAction) {
  const process = await openProcess(await seedDisk(createDisk(), SEED_DATA))
  const stateNames = new Map<string, StateName>([[serializeState(process), 'before']])
  await action(process)
  stateNames.set(serializeState(process), 'after')
  return (state: string) => stateNames.get(state) ?? 'mixed'
}
