import { serializeBackup, toAppData } from '@/core/domain/backup/backup.mapper'
import { parseBackup } from '@/core/domain/backup/backup.parser'
import { addMonths, listMonths } from '@/core/domain/month/month'
import { buildBackupFile } from '@/core/services/backup.service'
import { saveCategory } from '@/core/services/category.service'
import { assertImportFits, importCsvItems } from '@/core/services/csv.service'
import { createItem, updateItem } from '@/core/services/item.service'
import { saveReview } from '@/core/services/review.service'
import {
  buildCategory,
  buildData,
  buildExtraCost,
  buildItem,
  buildItems,
  buildPriceChange,
  buildReviews,
  buildSubscription,
  type DataParts,
  TIMESTAMP,
} from '@test/support/builders'
import { planCsv } from '@test/support/csv'
import { unwrapResult } from '@test/support/results'
import { createTestContext, type TestContext } from '@test/support/testContext'

const listMonthsAfterStart = (monthCount: number) =>
  listMonths('2026-02', addMonths('2026-01', monthCount))
const buildChanges = (count: number) =>
  listMonthsAfterStart(count).map((month) => buildPriceChange(month, 1_00))
const buildCosts = (count: number) =>
  listMonthsAfterStart(count).map((month) => buildExtraCost(month, 1_00))

function buildCategories(categoryCount: number): DataParts {
  return {
    categories: Array.from({ length: categoryCount }, (_, index) =>
      buildCategory(`Group ${index}`, index),
    ),
  }
}

function buildReviewedItems(reviewCount: number): DataParts {
  const items = buildItems(200, { startDate: '1980-01-01' })
  return {
    items,
    reviews: items
      .flatMap((item) => buildReviews(item, 'used', '1980-01', '2021-09'))
      .slice(0, reviewCount),
  }
}

/** Items whose JSON has exactly `byteCount` bytes in UTF-8, mostly in notes of 3-byte characters. */
function buildItemsOfSize(byteCount: number): DataParts {
  const items = buildItems(900, { note: '' })
  let missingCount = byteCount - Buffer.byteLength(JSON.stringify(items))
  for (const item of items) {
    const noteByteCount = Math.min(1470, missingCount)
    item.note = '€'.repeat(Math.floor(noteByteCount / 3)) + 'a'.repeat(noteByteCount % 3)
    missingCount -= noteByteCount
  }
  return { items }
}

interface LimitCase {
  message: string
  limit: number
  buildParts: (size: number) => DataParts
  addOne: (context: TestContext) => Promise<unknown>
}

describe.each<LimitCase>([
  {
    message: 'at most 1,000 items',
    limit: 1000,
    buildParts: (count) => ({ items: buildItems(count) }),
    addOne: (context) => createItem(context, buildItem()),
  },
  {
    message: 'at most 100 categories',
    limit: 100,
    buildParts: buildCategories,
    addOne: (context) => saveCategory(context, null, buildCategory('Books')),
  },
  {
    message: 'at most 100,000 reviews',
    limit: 100_000,
    buildParts: buildReviewedItems,
    addOne: (context) =>
      saveReview(context, { itemId: 'item-1', month: '2026-10', status: 'used' }),
  },
  {
    message: 'at most 500 characters',
    limit: 500,
    buildParts: (length) => ({ items: [buildItem({ note: 'a'.repeat(length) })] }),
    addOne: (context) => updateItem(context, 'road-bike', { note: 'a'.repeat(501) }),
  },
  {
    message: 'at most 200 billing changes',
    limit: 200,
    buildParts: (count) => ({
      items: [buildSubscription({ billingChanges: buildChanges(count) })],
    }),
    addOne: (context) => updateItem(context, 'gym', { billingChanges: buildChanges(201) }),
  },
  {
    message: 'at most 200 extra costs',
    limit: 200,
    buildParts: (count) => ({ items: [buildItem({ extraCosts: buildCosts(count) })] }),
    addOne: (context) => updateItem(context, 'road-bike', { extraCosts: buildCosts(201) }),
  },
  {
    message: 'at most 1.5 MB of item data',
    limit: 1.5 * 1024 * 1024,
    buildParts: buildItemsOfSize,
    addOne: (context) => updateItem(context, 'item-1', { name: 'Item 1+' }),
  },
])('the limit of $message', ({ message, limit, buildParts, addOne }) => {
  it('lets data at the limit export and import again', async () => {
    const { text } = buildBackupFile(await createTestContext(buildParts(limit)))

    const backup = unwrapResult(parseBackup(text))

    expect(serializeBackup(toAppData(backup), backup.exportedAt) === text).toBe(true)
  })

  it('rejects an action that goes one above it', async () => {
    await expect(addOne(await createTestContext(buildParts(limit)))).rejects.toThrow(message)
  })

  it('rejects a backup that is one above it', () => {
    const text = serializeBackup(buildData(buildParts(limit + 1)), TIMESTAMP)

    expect(parseBackup(text)).toHaveProperty('error', expect.stringContaining(message))
  })
})

describe.each([
  ['at most 1,000 items', { items: buildItems(1000) }],
  ['at most 100 categories', buildCategories(100)],
  ['at most 1.5 MB of item data', buildItemsOfSize(1.5 * 1024 * 1024)],
])('a CSV import above the limit of %s', (message, parts) => {
  const { items } = planCsv('Name,Price,Category\nLamp,20,Lighting')

  it('fails assertImportFits', async () => {
    const context = await createTestContext(parts)

    expect(() => assertImportFits(context, items)).toThrow(message)
  })

  it('is rejected by importCsvItems', async () => {
    await expect(importCsvItems(await createTestContext(parts), items)).rejects.toThrow(message)
  })
})
