import AsyncStorage from '@react-native-async-storage/async-storage'
import type { AppData } from '@/core/domain/data/data.model'
import type { Repository } from '@/core/domain/data/data.repository'
import { type LocalDate, toLocalDate } from '@/core/domain/month/month'
import { localDateSchema } from '@/core/domain/month/month.schema'
import { systemClock } from '@/infrastructure/device/clock'
import { generateUuid } from '@/infrastructure/device/idGenerator'
import { readDeviceLocale } from '@/infrastructure/device/locale'
import { createRepository } from '@/infrastructure/storage/repository'
import type { AppDependencies } from '@/shared/providers/dependencies'
import { buildDataset } from '../datasets/buildDataset'
import { buildLargeDataset } from '../datasets/largeDataset'
import { buildSampleDataset } from '../datasets/sampleDataset'
import { createFakeClock, createFakeDevice } from '../fakes/fakeDevice'
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore'
import { BrowserDatePicker } from './BrowserDatePicker'
import { createBrowserFileSystem } from './browserFileSystem'

const DATASET_BUILDERS = new Map<string | null, (currentDate: LocalDate) => AppData>([
  ['empty', (currentDate) => buildDataset([], currentDate)],
  ['sample', buildSampleDataset],
  ['large', buildLargeDataset],
])

/** `dataset` selects in-memory data instead of the browser's storage; `currentDate` sets the clock. */
export function createBrowserDependencies(parameters: URLSearchParams): AppDependencies {
  const fixedDate = localDateSchema.nullable().parse(parameters.get('currentDate'))
  const clock = fixedDate === null ? systemClock : createFakeClock(fixedDate)
  const currentDate = toLocalDate(clock.getCurrentTime())
  const dataset = DATASET_BUILDERS.get(parameters.get('dataset'))?.(currentDate)

  return {
    ...createFakeDevice(currentDate),
    clock,
    generateId: generateUuid,
    deviceLocale: readDeviceLocale(),
    fileSystem: createBrowserFileSystem(),
    repository: dataset ? createSeededRepository(dataset) : createRepository(AsyncStorage),
    DatePicker: BrowserDatePicker,
  }
}

function createSeededRepository(data: AppData): Repository {
  const repository = createRepository(createMemoryKeyValueStore())
  const seeding = repository.replaceAll(data)
  return { ...repository, open: () => seeding.then(repository.open) }
}
