import { serializeBackup } from '@/core/domain/backup/backup.mapper'
import type { AppData } from '@/core/domain/data/data.model'
import { createRepository } from '@/infrastructure/storage/repository'
import { createFakeDevice } from '@dev/fakes/fakeDevice'
import { CURRENT_DATE, TIMESTAMP } from '../builders'
import { createAndroidDisk } from './androidDisk'
import { createFaultInjector } from './faults'
import { createIosDisk } from './iosDisk'
import type { SimulatedDisk } from './simulatedDisk'

export const PLATFORMS: [string, () => SimulatedDisk][] = [
  ['iOS', createIosDisk],
  ['Android', () => createAndroidDisk()],
]

/** A service context for one run of the app on `disk`. Its repository is not open yet. */
export function startProcess(disk: SimulatedDisk) {
  const faults = createFaultInjector()
  return {
    ...createFakeDevice(CURRENT_DATE),
    repository: createRepository(disk.openStore(faults)),
    faults,
  }
}

export type AppProcess = ReturnType<typeof startProcess>

export async function openProcess(disk: SimulatedDisk): Promise<AppProcess> {
  const process = startProcess(disk)
  await process.repository.open()
  return process
}

export async function seedDisk(disk: SimulatedDisk, data: AppData): Promise<SimulatedDisk> {
  await (await openProcess(disk)).repository.replaceAll(data)
  return disk
}

/** All data as one comparable string. */
export function serializeState({ repository }: Pick<AppProcess, 'repository'>): string {
  return serializeBackup(repository.exportAll(), TIMESTAMP)
}
