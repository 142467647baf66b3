import { NewerFormatError } from '@/core/domain/data/data.errors'
import { readRawValues } from '@/infrastructure/storage/keyValueStore'
import { buildData, buildItem, buildReviews, buildSubscription } from '@test/support/builders'
import { createFakeRepository } from '@test/support/fakeRepository'
import { createAndroidDisk } from '@test/support/storage/androidDisk'
import { createFaultInjector } from '@test/support/storage/faults'
import { createTestContext } from '@test/support/testContext'

const item = buildItem()
const review = buildReviews(item, 'used', '2026-10')[0]!

async function createSeededRepository() {
  return (await createTestContext({ items: [item, buildSubscription()] })).repository
}

it('reports a new store as empty', async () => {
  expect(await createFakeRepository().open()).toBe('empty')
})

it('loads the committed data after a restart', async () => {
  const repository = await createSeededRepository()
  await repository.upsertReview(review)
  const restartedRepository = createFakeRepository(repository.storedValues)

  await restartedRepository.open()

  expect(restartedRepository.exportAll()).toEqual(repository.exportAll())
})

it('replaces only the key of the reviewed item', async () => {
  const repository = await createSeededRepository()

  await repository.upsertReview(review)

  expect([...repository.storedValues.keys()].sort()).toEqual([
    'badges@1',
    'categories@1',
    'commit',
    'items@1',
    'reviews/gym@1',
    'reviews/road-bike@2',
    'settings@1',
  ])
})

it('keeps the previous data after a failed write', async () => {
  const repository = await createSeededRepository()
  repository.failNextWrite()

  await expect(repository.upsertReview(review)).rejects.toThrow()

  expect(repository.listReviews(item.id)).toEqual([])
})

it('deletes the leftover reviews of a deleted item at the next commit', async () => {
  const repository = await createSeededRepository()
  repository.storedValues.set('reviews/deleted@1', '[]')
  await repository.open()

  await repository.upsertReview(review)

  expect(repository.storedValues.has('reviews/deleted@1')).toBe(false)
})

it('rejects open with NewerFormatError for a higher formatVersion', async () => {
  const repository = await createSeededRepository()
  repository.storedValues.set('commit', '{"formatVersion":2}')

  await expect(repository.open()).rejects.toBeInstanceOf(NewerFormatError)
})

describe.each<[string, (values: Map<string, string>) => unknown]>([
  ['a missing commit record', (values) => values.delete('commit')],
  ['a truncated commit record', (values) => values.set('commit', '{"formatV')],
  ['a missing collection', (values) => values.delete('items@1')],
  ['a missing reviews key', (values) => values.delete('reviews/gym@1')],
  ['a truncated collection', (values) => values.set('items@1', '[{"id":')],
  ['an invalid item', (values) => values.set('items@1', '[{"id":"gym"}]')],
  [
    'an invalid review',
    (values) => values.set('reviews/gym@1', JSON.stringify([{ ...review, month: '2026-13' }])),
  ],
])('a store with %s', (_title, corruptValues) => {
  async function createCorruptRepository() {
    const repository = await createSeededRepository()
    corruptValues(repository.storedValues)
    await expect(repository.open()).rejects.toThrow()
    return repository
  }

  it('rejects a write and keeps its values', async () => {
    const repository = await createCorruptRepository()
    const valuesBefore = new Map(repository.storedValues)

    await expect(repository.saveItem(item)).rejects.toThrow()

    expect(repository.storedValues).toEqual(valuesBefore)
  })

  it('opens again after replaceAll', async () => {
    const repository = await createCorruptRepository()

    await repository.replaceAll(buildData({ items: [item] }))

    expect(await repository.open()).toBe('loaded')
  })
})

it('reads the other raw values when one row is too large for Android', async () => {
  const store = createAndroidDisk().openStore(createFaultInjector())
  await store.multiSet([
    ['large', 'a'.repeat(3_000_000)],
    ['small', 'b'],
  ])

  expect(await readRawValues(store)).toEqual({ large: null, small: 'b' })
})
