import type { Repository } from '@/core/domain/data/data.repository'
import { createRepository } from '@/infrastructure/storage/repository'
import { createMemoryKeyValueStore } from '@dev/fakes/memoryKeyValueStore'

interface FakeRepository extends Repository {
  /** The underlying keys. A second repository over them behaves like the app after a restart. */
  storedValues: Map<string, string>
  failNextWrite: () => void
}

/** The real repository over an in-memory key-value store. */
export function createFakeRepository(storedValues = new Map<string, string>()): FakeRepository {
  const store = createMemoryKeyValueStore(storedValues)
  const multiSet = jest.fn(store.multiSet)

  return {
    ...createRepository({ ...store, multiSet }),
    storedValues,
    failNextWrite: () => multiSet.mockRejectedValueOnce(new Error('multiSet failed by request')),
  }
}
