import type { Badge } from '@/core/domain/badge/badge.schema'
import type { Category } from '@/core/domain/category/category.schema'
import { groupByItemId } from '@/core/domain/common/collection'
import type { AppData } from '@/core/domain/data/data.model'
import type { BillingChange, ExtraCost, Item } from '@/core/domain/item/item.schema'
import { summarizeItem } from '@/core/domain/item/item.summary'
import { listMonths } from '@/core/domain/month/month'
import type { MonthReview, ReviewStatus } from '@/core/domain/review/review.schema'
import { createDefaultSettings, type Settings } from '@/core/domain/settings/settings.schema'

export const CURRENT_DATE = '2026-10-15'
export const CURRENT_MONTH = '2026-10'
export const TIMESTAMP = '2026-10-15T09:30:00.000Z'

/** A purchase of 1,200.00 in January 2026 with a target of 50.00. Its id is its name. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  const name = overrides.name ?? 'Road bike'
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    type: 'purchase',
    categoryId: null,
    priceMinor: 1200_00,
    startDate: '2026-01-10',
    endDate: null,
    targetMonthlyMinor: 50_00,
    note: null,
    archived: false,
    billingIntervalMonths: 1,
    billingChanges: [],
    extraCosts: [],
    disposal: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  }
}

/** A monthly fee of 30.00 since January 2026. */
export function buildSubscription(overrides: Partial<Item> = {}): Item {
  return buildItem({ name: 'Gym', type: 'subscription', priceMinor: 30_00, ...overrides })
}

/** Items named "Item 1", "Item 2" and so on. */
export function buildItems(itemCount: number, overrides: Partial<Item> = {}): Item[] {
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem({ name: `Item ${index + 1}`, ...overrides }),
  )
}

export function buildPriceChange(
  month: string,
  priceMinor: number,
  intervalMonths = 1,
): BillingChange {
  return { kind: 'price', month, priceMinor, intervalMonths }
}

export function buildPause(month: string): BillingChange {
  return { kind: 'pause', month }
}

export function buildExtraCost(month: string, amountMinor: number): ExtraCost {
  return { id: `cost-${month}`, month, amountMinor, label: 'Repair' }
}

/** One review for each month of an inclusive range. */
export function buildReviews(
  item: Item,
  status: ReviewStatus,
  firstMonth: string,
  lastMonth = firstMonth,
): MonthReview[] {
  return listMonths(firstMonth, lastMonth).map((month) => ({
    id: `${item.id}-${month}`,
    itemId: item.id,
    month,
    status,
    reviewedAt: TIMESTAMP,
  }))
}

export type ReviewRange = [status: ReviewStatus, firstMonth: string, lastMonth?: string]

export function buildHistory(item: Item, ...ranges: ReviewRange[]): MonthReview[] {
  return ranges.flatMap((range) => buildReviews(item, ...range))
}

export function buildSummary(item: Item, ...ranges: ReviewRange[]) {
  return summarizeItem(item, buildHistory(item, ...ranges), CURRENT_MONTH)
}

export function buildCategory(name: string, sortOrder = 0): Category {
  return { id: name.toLowerCase(), name, icon: 'bike', color: '#2C7A62', sortOrder }
}

export function buildBadge(item: Item, kind: Badge['kind'], earnedMonth: string): Badge {
  return { id: `${item.id}-${kind}`, itemId: item.id, kind, earnedMonth }
}

export interface DataParts {
  items?: Item[]
  reviews?: MonthReview[]
  categories?: Category[]
  badges?: Badge[]
  settings?: Partial<Settings>
}

export function buildData({
  items = [],
  reviews = [],
  categories = [],
  badges = [],
  settings,
}: DataParts = {}): AppData {
  return {
    items,
    reviewsByItemId: groupByItemId(reviews),
    categories,
    badges,
    settings: { ...createDefaultSettings('USD', CURRENT_MONTH), ...settings },
  }
}

export function listNames(entries: readonly { item: Item }[]): string[] {
  return entries.map(({ item }) => item.name)
}
