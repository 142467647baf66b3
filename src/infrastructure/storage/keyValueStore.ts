export type KeyValuePair = readonly [key: string, value: string]

/** The subset of AsyncStorage that the repository uses. `multiSet` need not be atomic. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>
  multiSet: (pairs: readonly KeyValuePair[]) => Promise<void>
  multiRemove: (keys: readonly string[]) => Promise<void>
}

/** Reads one key at a time, because one unreadable value fails a whole `multiGet` on Android. */
export async function readRawValues(store: KeyValueStore): Promise<Record<string, string | null>> {
  const values: Record<string, string | null> = {}
  for (const key of await store.getAllKeys()) {
    const [pair] = await store.multiGet([key]).catch(() => [])
    values[key] = pair?.[1] ?? null
  }
  return values
}
