import type { KeyValueStore } from '@/infrastructure/storage/keyValueStore'

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, values.get(key) ?? null])),
    multiSet(pairs) {
      for (const [key, value] of pairs) values.set(key, value)
      return Promise.resolve()
    },
    multiRemove(keys) {
      for (const key of keys) values.delete(key)
      return Promise.resolve()
    },
  }
}
