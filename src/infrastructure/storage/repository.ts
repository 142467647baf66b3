import { applyChanges, type DataChanges, removeItem } from '@/core/domain/data/data.changes'
import { RejectedChangeError } from '@/core/domain/data/data.errors'
import { countRecords, findCountError } from '@/core/domain/data/data.limits'
import { type AppData, getItemReviews } from '@/core/domain/data/data.model'
import type { Repository } from '@/core/domain/data/data.repository'
import {
  getReviewsName,
  listCollectionNames,
  readCollections,
  serializeCollections,
} from './collections'
import { type KeyValueStore, readRawValues } from './keyValueStore'
import { RevisionStore } from './revisionStore'

export function createRepository(keyValueStore: KeyValueStore): Repository {
  const store = new RevisionStore(keyValueStore)
  let committedData: AppData | null = null

  function getData(): AppData {
    if (!committedData) throw new Error('Repository has no data: call open or replaceAll first')
    return committedData
  }

  async function open(): Promise<'loaded' | 'empty'> {
    committedData = null
    if ((await store.open()) === 0) return 'empty'

    committedData = await readCollections(store)
    const usedNames = new Set(listCollectionNames(committedData))
    store.release(store.listNames().filter((name) => !usedNames.has(name)))
    return 'loaded'
  }

  async function commitData(data: AppData, removedNames: readonly string[] = []): Promise<void> {
    const values = serializeCollections(data, getData())
    if (values.size > 0) await store.commit(values, removedNames)
    committedData = data
  }

  async function saveChanges(changes: DataChanges): Promise<void> {
    await commitData(prepareData(applyChanges(getData(), changes)))
  }

  async function deleteItem(itemId: string): Promise<void> {
    await commitData(removeItem(getData(), itemId), [getReviewsName(itemId)])
  }

  async function replaceAll(replacement: AppData): Promise<void> {
    const data = prepareData(replacement)
    await store.replace(serializeCollections(data, null))
    committedData = data
  }

  return {
    open,
    listItems: () => getData().items,
    listReviews: (itemId) => getItemReviews(getData(), itemId),
    listCategories: () => getData().categories,
    getSettings: () => getData().settings,
    exportAll: getData,
    saveItem: (item, related) => saveChanges({ ...related, savedItems: [item] }),
    deleteItem,
    upsertReview: (review, related) => saveChanges({ ...related, savedReviews: [review] }),
    deleteReview: (key, related) => saveChanges({ ...related, deletedReviews: [key] }),
    saveChanges,
    replaceAll,
    readRawValues: () => readRawValues(keyValueStore),
  }
}

/** Enforces the limits, and gives each item a reviews entry, which mirrors its stored key. */
function prepareData(data: AppData): AppData {
  const countError = findCountError(countRecords(data))
  if (countError) throw new RejectedChangeError(countError)

  if (data.reviewsByItemId.size === data.items.length) return data
  const reviewsByItemId = new Map(data.items.map(({ id }) => [id, getItemReviews(data, id)]))
  return { ...data, reviewsByItemId }
}
