import { z } from 'zod'
import { timestampSchema } from '../common/common.schema'
import { DEFAULT_CURRENCY_CODE, findCurrency } from '../money/money.currencies'
import type { Month } from '../month/month'
import { monthSchema } from '../month/month.schema'

// Language, optional script and optional region. Intl throws on a malformed tag.
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i

export const itemSortSchema = z.object({
  key: z.enum(['name', 'price', 'cost', 'streak', 'startDate']),
  direction: z.enum(['ascending', 'descending']),
})

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Not a currency code'),
  haptics: z.boolean(),
  lastOpenedMonth: monthSchema,
  /** Sets number and date formats. `null` follows the phone. */
  locale: z.string().regex(LOCALE_PATTERN, 'Not a language tag').nullable().default(null),
  itemSort: itemSortSchema.default({ key: 'name', direction: 'ascending' }),
  itemViewMode: z.enum(['list', 'grid']).default('list'),
  lastExportedAt: timestampSchema.nullable().default(null),
})

export type Settings = z.infer<typeof settingsSchema>
export type ThemePreference = Settings['theme']
export type ItemSort = Settings['itemSort']

export function createDefaultSettings(
  regionCurrencyCode: string | null,
  currentMonth: Month,
): Settings {
  return settingsSchema.parse({
    theme: 'system',
    currency: findCurrency(regionCurrencyCode)?.code ?? DEFAULT_CURRENCY_CODE,
    haptics: true,
    lastOpenedMonth: currentMonth,
  })
}
