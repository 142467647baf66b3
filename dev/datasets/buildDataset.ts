import { listDueBadges } from '@/core/domain/badge/badge.rules'
import { createDefaultCategories } from '@/core/domain/category/category.defaults'
import type { AppData } from '@/core/domain/data/data.model'
import { isMonthOwned } from '@/core/domain/item/item.ownership'
import { getStartMonth, type ItemFields, itemSchema } from '@/core/domain/item/item.schema'
import { summarizeItem } from '@/core/domain/item/item.summary'
import {
  getMonthOfDate,
  listMonths,
  type LocalDate,
  toMonthIndex,
  toNoonDate,
} from '@/core/domain/month/month'
import type { ReviewStatus } from '@/core/domain/review/review.schema'
import { createDefaultSettings } from '@/core/domain/settings/settings.schema'
import { createSequentialIdGenerator } from '../fakes/fakeDevice'

export interface ItemSeed extends Partial<ItemFields> {
  categoryName?: string
  /** The review of the month `age` months before the current one. `null` leaves it unreviewed. */
  getStatus: (age: number) => ReviewStatus | null
}

/** Builds valid data from seeds, with the default categories and every badge that is due. */
export function buildDataset(seeds: readonly ItemSeed[], currentDate: LocalDate): AppData {
  const generateId = createSequentialIdGenerator('seed-')
  const currentMonth = getMonthOfDate(currentDate)
  const timestamp = toNoonDate(currentDate).toISOString()
  const categories = createDefaultCategories(generateId)

  const summaries = seeds.map(({ categoryName, getStatus, ...fields }) => {
    const item = itemSchema.parse({
      id: generateId(),
      type: 'purchase',
      categoryId: categories.find(({ name }) => name === categoryName)?.id ?? null,
      endDate: null,
      note: null,
      archived: false,
      createdAt: timestamp,
      updatedAt: timestamp,
      ...fields,
    })
    const reviews = listMonths(getStartMonth(item), currentMonth).flatMap((month) => {
      const status = getStatus(toMonthIndex(currentMonth) - toMonthIndex(month))
      if (status === null || !isMonthOwned(item, month)) return []
      return [{ id: generateId(), itemId: item.id, month, status, reviewedAt: timestamp }]
    })
    return summarizeItem(item, reviews, currentMonth)
  })

  return {
    items: summaries.map(({ item }) => item),
    reviewsByItemId: new Map(summaries.map(({ item, reviews }) => [item.id, reviews])),
    categories,
    badges: summaries
      .flatMap((summary) => listDueBadges(summary, []))
      .map((award) => ({ id: generateId(), ...award })),
    settings: createDefaultSettings('USD', currentMonth),
  }
}
