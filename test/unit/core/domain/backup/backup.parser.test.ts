import * as fc from 'fast-check'
import { serializeBackup, toAppData } from '@/core/domain/backup/backup.mapper'
import { parseBackup } from '@/core/domain/backup/backup.parser'
import { dataArbitrary, SEEDED } from '@test/support/arbitraries'
import {
  buildBadge,
  buildCategory,
  buildData,
  buildItem,
  buildReviews,
  TIMESTAMP,
} from '@test/support/builders'
import { unwrapResult } from '@test/support/results'

const item = buildItem({ categoryId: 'sport' })
const [review] = buildReviews(item, 'used', '2026-01')
const category = buildCategory('Sport')
const badge = buildBadge(item, 'streak_3', '2026-03')
const validText = serializeBackup(
  buildData({ items: [item], reviews: [review!], categories: [category], badges: [badge] }),
  TIMESTAMP,
)
const validBackup = JSON.parse(validText)

const parseWith = (overrides: object) =>
  parseBackup(JSON.stringify({ ...validBackup, ...overrides }))

it('returns data equal to the exported data', () => {
  fc.assert(
    fc.property(dataArbitrary, (data) => {
      expect(toAppData(unwrapResult(parseBackup(serializeBackup(data, TIMESTAMP))))).toEqual(data)
    }),
    SEEDED,
  )
})

it.each([
  ['a byte order mark', `\ufeff${validText}`],
  ['indentation and CRLF', JSON.stringify(validBackup, null, 4).replaceAll('\n', '\r\n')],
])('ignores %s', (_title, text) => {
  expect(parseBackup(text)).toEqual({ success: true, data: validBackup })
})

it('defaults the optional item fields', () => {
  const optionalFields = {
    billingIntervalMonths: undefined,
    billingChanges: undefined,
    extraCosts: undefined,
    disposal: undefined,
  }

  expect(unwrapResult(parseWith({ items: [{ ...item, ...optionalFields }] })).items).toEqual([item])
})

it('defaults the optional settings', () => {
  const settings = { theme: 'system', currency: 'USD', haptics: true, lastOpenedMonth: '2026-10' }

  expect(unwrapResult(parseWith({ settings })).settings).toEqual(validBackup.settings)
})

it.each([
  ['', 'It is incomplete, or not a JSON file'],
  ['{"format": "wellused-b', 'It is incomplete, or not a JSON file'],
  ['null', 'It is not a Wellused backup'],
  ['{"items": []}', 'It is not a Wellused backup'],
])('rejects the text %j', (text, error) => {
  expect(parseBackup(text)).toEqual({ success: false, error })
})

it.each([
  ['It was made by a newer version of the app', { formatVersion: 2, items: 'another layout' }],
  ['reviews › 1 › month: Not a valid month', { reviews: [{ ...review, month: '2026-13' }] }],
  ['items › 1 › priceMinor: The amount must be above 0', { items: [{ ...item, priceMinor: 0 }] }],
  [
    'settings › locale: Not a language tag',
    { settings: { ...validBackup.settings, locale: 'en_US' } },
  ],
  ['Two items have the same id', { items: [item, item] }],
  ['An item has two reviews for the same month', { reviews: [review, { ...review, id: 'other' }] }],
  ['An item has the same badge twice', { badges: [badge, { ...badge, id: 'other' }] }],
  [
    'Two categories have the same name',
    { categories: [category, { ...category, id: 'other', name: 'SPORT' }] },
  ],
  ['An item belongs to a category that is not in the file', { categories: [] }],
  [
    'A review belongs to an item that is not in the file',
    { reviews: [{ ...review, itemId: 'other' }] },
  ],
  [
    'A badge belongs to an item that is not in the file',
    { badges: [{ ...badge, itemId: 'other' }] },
  ],
])('reports "%s"', (error, overrides) => {
  expect(parseWith(overrides)).toEqual({ success: false, error })
})

it('rejects a mutated file or returns all of its records, and never throws', () => {
  const insertion = fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom('null', '-1', '1e999', '[]', '{}', '"'),
  )
  const countRecords = ({ items, reviews, categories, badges }: Record<string, unknown>) =>
    [items, reviews, categories, badges].flat().length

  fc.assert(
    fc.property(
      fc.nat(validText.length),
      fc.nat(8),
      insertion,
      (index, deletedCount, insertedText) => {
        const text =
          validText.slice(0, index) + insertedText + validText.slice(index + deletedCount)

        const result = parseBackup(text)

        fc.pre(result.success)
        expect(countRecords(unwrapResult(result))).toBe(countRecords(JSON.parse(text)))
      },
    ),
    SEEDED,
  )
})
