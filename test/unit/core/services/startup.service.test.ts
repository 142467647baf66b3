import { createSnapshot } from '@/core/services/snapshot.service'
import { openStoredData } from '@/core/services/startup.service'
import { buildItem } from '@test/support/builders'
import { createFreshContext, createTestContext } from '@test/support/testContext'

it('creates six categories on a first launch', async () => {
  const context = createFreshContext()

  await openStoredData(context)

  expect(context.repository.listCategories().map(({ name }) => name)).toEqual([
    'Tech',
    'Home',
    'Sport',
    'Clothing',
    'Transport',
    'Entertainment',
  ])
})

it.each([
  ['EUR', 'EUR'],
  ['XOF', 'USD'],
  [null, 'USD'],
])("sets the currency for the region's %s to %s", async (currencyCode, expectedCurrency) => {
  const context = { ...createFreshContext(), deviceLocale: { languageTag: 'fr', currencyCode } }

  await openStoredData(context)

  expect(context.repository.getSettings().currency).toBe(expectedCurrency)
})

it('writes nothing to an empty store while a snapshot exists', async () => {
  const context = await createTestContext({ items: [buildItem()] })
  await createSnapshot(context, 'daily')
  context.repository.storedValues.clear()

  expect(await openStoredData(context)).toBe('missing')
  expect(context.repository.storedValues.size).toBe(0)
})

it('succeeds on the launch after a failed first write', async () => {
  const context = createFreshContext()
  context.repository.failNextWrite()
  await openStoredData(context)

  expect(await openStoredData(context)).toBe('ready')
})
