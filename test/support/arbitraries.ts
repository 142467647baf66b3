import * as fc from 'fast-check'
import { listDueBadges } from '@/core/domain/badge/badge.rules'
import { planItemEdit } from '@/core/domain/item/item.edit'
import { isMonthOwned } from '@/core/domain/item/item.ownership'
import type { Item } from '@/core/domain/item/item.schema'
import { summarizeItem } from '@/core/domain/item/item.summary'
import { addMonths, listMonths } from '@/core/domain/month/month'
import {
  buildCategory,
  buildData,
  buildExtraCost,
  buildItem,
  buildPause,
  buildPriceChange,
  buildReviews,
  CURRENT_MONTH,
} from './builders'

/** Runs a property with a fixed seed, so that a failure repeats. */
export const SEEDED = { seed: 20261015, numRuns: 200 }

export const amountArbitrary = fc.integer({ min: 1, max: 2000_00 })

const nameArbitrary = fc
  .oneof(fc.string({ maxLength: 20 }), fc.string({ unit: 'grapheme', maxLength: 8 }))
  .map((text) => text.trim() || 'Item')

/** An item whose billing interval, billing changes, extra costs and disposal are the defaults. */
export const plainItemArbitrary = fc
  .record({
    name: nameArbitrary,
    note: fc.option(nameArbitrary),
    type: fc.constantFrom('purchase', 'subscription'),
    priceMinor: amountArbitrary,
    targetMonthlyMinor: amountArbitrary,
    archived: fc.boolean(),
    categoryId: fc.constantFrom(null, 'sport'),
    age: fc.nat(60),
    duration: fc.option(fc.nat(70), { freq: 2 }),
  })
  .map(({ age, duration, ...fields }) => {
    const startMonth = addMonths(CURRENT_MONTH, -age)
    const hasEnd = fields.type === 'subscription' && duration !== null
    const endDate = hasEnd ? `${addMonths(startMonth, duration)}-20` : null
    return buildItem({ ...fields, id: 'item', startDate: `${startMonth}-10`, endDate })
  })

/** Any valid item. */
export const itemArbitrary = plainItemArbitrary.chain((item) => {
  const months = listMonths(item.startDate, item.endDate ?? CURRENT_MONTH)
  const extraCosts = fc
    .subarray(months, { maxLength: Math.min(3, months.length) })
    .chain((costMonths) =>
      fc.tuple(
        ...costMonths.map((month) =>
          amountArbitrary.map((amountMinor) => buildExtraCost(month, amountMinor)),
        ),
      ),
    )
  const typeFields =
    item.type === 'purchase' ? createPurchaseFields(months) : createBillingFields(months.slice(1))
  return fc
    .tuple(extraCosts, typeFields)
    .map(([costs, fields]) => planItemEdit(item, [], { extraCosts: costs, ...fields }).item)
})

function createPurchaseFields(months: string[]): fc.Arbitrary<Partial<Item>> {
  return fc
    .option(fc.tuple(fc.constantFrom(...months), amountArbitrary), { freq: 2 })
    .map((sale) => ({ disposal: sale && { kind: 'sold', month: sale[0], proceedsMinor: sale[1] } }))
}

function createBillingFields(months: string[]): fc.Arbitrary<Partial<Item>> {
  const interval = fc.constantFrom(1, 3, 5, 12)
  const createChange = (month: string) =>
    fc.oneof(
      fc.constant(buildPause(month)),
      fc.tuple(amountArbitrary, interval).map((plan) => buildPriceChange(month, ...plan)),
    )

  return fc.record({
    billingIntervalMonths: interval,
    billingChanges: fc
      .subarray(months, { maxLength: Math.min(4, months.length) })
      .chain((changeMonths) => fc.tuple(...changeMonths.map(createChange))),
  })
}

/** An item with an arbitrary state in each of its owned months. */
export function createSummaryArbitrary(items: fc.Arbitrary<Item>) {
  const statuses = fc.array(fc.constantFrom('used', 'used', 'unused', null), {
    minLength: 61,
    maxLength: 61,
  })

  return fc.tuple(items, statuses).map(([item, statusByOffset]) => {
    const reviews = listMonths(item.startDate, CURRENT_MONTH).flatMap((month, offset) => {
      const status = statusByOffset[offset]
      return status && isMonthOwned(item, month) ? buildReviews(item, status, month) : []
    })
    return summarizeItem(item, reviews, CURRENT_MONTH)
  })
}

const uniqueItemArbitrary = fc
  .tuple(itemArbitrary, fc.uuid())
  .map(([item, id]) => ({ ...item, id }))

export const dataArbitrary = fc
  .uniqueArray(createSummaryArbitrary(uniqueItemArbitrary), {
    maxLength: 5,
    selector: ({ item }) => item.id,
  })
  .map((summaries) =>
    buildData({
      items: summaries.map(({ item }) => item),
      reviews: summaries.flatMap(({ reviews }) => reviews),
      categories: [buildCategory('Sport')],
      badges: summaries
        .flatMap((summary) => listDueBadges(summary, []))
        .map((award, index) => ({ id: `badge-${index}`, ...award })),
    }),
  )
