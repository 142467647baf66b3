import type { KeyValueStore } from './keyValueStore'
import {
  buildRevisionKey,
  COMMIT_RECORD_KEY,
  parseCommittedRevision,
  parseRevisionKeys,
  serializeCommitRecord,
} from './revision.format'

export type CollectionValues = ReadonlyMap<string, string>

/**
 * Stores named collections with all-or-nothing commits on a key-value store that has none.
 *
 * A commit writes its collections under new keys (`items@42`), then the commit record that names
 * revision 42, and then deletes the superseded keys. Keys above the recorded revision are never
 * read, so the write of that one short record decides whether the commit happened.
 */
export class RevisionStore {
  /** `null` while the commit record has not been read successfully. */
  private committedRevision: number | null = null
  private keysByName = new Map<string, string>()
  private obsoleteKeys: string[] = []
  /** Whether an interrupted commit can have left keys, or an unpersisted record, behind. */
  private needsRollback = true

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Indexes the stored keys and returns the committed revision, which is 0 for a new store. */
  async open(): Promise<number> {
    this.committedRevision = null
    this.keysByName = new Map()
    this.obsoleteKeys = []
    this.needsRollback = true

    const keys = await this.keyValueStore.getAllKeys()
    const revisionKeys = parseRevisionKeys(keys)
    const isNewStore = revisionKeys.length === 0 && !keys.includes(COMMIT_RECORD_KEY)
    const committedRevision = isNewStore ? 0 : await this.readCommittedRevision()

    for (const { name, key, revision } of revisionKeys) {
      if (revision <= committedRevision) this.setCurrentKey(name, key)
    }
    this.committedRevision = committedRevision
    return committedRevision
  }

  listNames(): string[] {
    return [...this.keysByName.keys()]
  }

  /** Returns the values in the order of `names`. Rejects if one is missing. */
  async read(names: readonly string[]): Promise<string[]> {
    const keys = names.map((name) => {
      const key = this.keysByName.get(name)
      if (key === undefined) throw new Error(`Collection "${name}" has no committed key`)
      return key
    })
    return this.readValues(keys)
  }

  /** Marks collections that the committed data no longer refers to. The next commit deletes them. */
  release(names: readonly string[]): void {
    for (const name of names) {
      const key = this.keysByName.get(name)
      if (key !== undefined) this.obsoleteKeys.push(key)
      this.keysByName.delete(name)
    }
  }

  async commit(values: CollectionValues, removedNames: readonly string[]): Promise<void> {
    if (this.committedRevision === null) throw new Error('commit requires a successful open')
    await this.rollBack(this.committedRevision)
    await this.writeRevision(this.committedRevision + 1, values)
    this.release(removedNames)
    await this.deleteObsoleteKeys()
  }

  /** Commits `values` as the only collections. Unlike `commit`, it works after `open` has failed. */
  async replace(values: CollectionValues): Promise<void> {
    if (this.committedRevision !== null) await this.rollBack(this.committedRevision)
    const previousKeys = parseRevisionKeys(await this.keyValueStore.getAllKeys())
    const highestRevision = previousKeys[previousKeys.length - 1]?.revision ?? 0

    await this.writeRevision(Math.max(highestRevision, this.committedRevision ?? 0) + 1, values)
    this.release(this.listNames().filter((name) => !values.has(name)))
    this.obsoleteKeys = previousKeys.map(({ key }) => key)
    await this.deleteObsoleteKeys()
  }

  private async readCommittedRevision(): Promise<number> {
    const [recordText = ''] = await this.readValues([COMMIT_RECORD_KEY])
    return parseCommittedRevision(recordText)
  }

  private async readValues(keys: readonly string[]): Promise<string[]> {
    if (keys.length === 0) return []
    const valuesByKey = new Map(await this.keyValueStore.multiGet(keys))
    return keys.map((key) => {
      const value = valuesByKey.get(key)
      if (typeof value !== 'string') throw new Error(`Key "${key}" has no value`)
      return value
    })
  }

  // Without this step, the next commit would reuse the revision of an interrupted one and adopt
  // its keys. The record comes first because iOS can still persist a record whose write failed.
  private async rollBack(committedRevision: number): Promise<void> {
    if (!this.needsRollback) return
    await this.writeCommitRecord(committedRevision)
    const abandonedKeys = parseRevisionKeys(await this.keyValueStore.getAllKeys())
      .filter(({ revision }) => revision > committedRevision)
      .map(({ key }) => key)
    if (abandonedKeys.length > 0) await this.keyValueStore.multiRemove(abandonedKeys)
    this.needsRollback = false
  }

  private async writeRevision(revision: number, values: CollectionValues): Promise<void> {
    this.needsRollback = true
    await this.keyValueStore.multiSet(
      [...values].map(([name, value]) => [buildRevisionKey(name, revision), value]),
    )
    await this.writeCommitRecord(revision)
    this.needsRollback = false

    this.committedRevision = revision
    for (const name of values.keys()) this.setCurrentKey(name, buildRevisionKey(name, revision))
  }

  private writeCommitRecord(revision: number): Promise<void> {
    return this.keyValueStore.multiSet([[COMMIT_RECORD_KEY, serializeCommitRecord(revision)]])
  }

  private setCurrentKey(name: string, key: string): void {
    this.release([name])
    this.keysByName.set(name, key)
  }

  private async deleteObsoleteKeys(): Promise<void> {
    const keys = this.obsoleteKeys
    if (keys.length === 0) return
    this.obsoleteKeys = []
    try {
      await this.keyValueStore.multiRemove(keys)
    } catch {
      // The commit has succeeded, so the action must not fail. The next commit tries again.
      this.obsoleteKeys = keys
    }
  }
}
