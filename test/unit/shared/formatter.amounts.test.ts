import { SUPPORTED_CURRENCIES } from '@/core/domain/money/money.currencies'
import { parseAmount } from '@/core/domain/money/money.parser'
import { createFormatter } from '@/shared/format/formatter'

it.each([
  ['en-US', 'USD', 1200_00, '$1,200.00'],
  ['en-US', 'EUR', 1200_00, '€1,200.00'],
  ['de-DE', 'EUR', 1200_00, '1.200,00\u00a0€'],
  ['en-US', 'JPY', 1200_00, '¥1,200'],
  ['en-US', 'JPY', 50_40, '¥50.40'],
  ['en-US', 'USD', null, '—'],
])('formats in %s and %s the amount %s as %s', (locale, currency, amountMinor, expectedText) => {
  expect(createFormatter(locale, currency).formatAmount(amountMinor)).toBe(expectedText)
})

it.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['de-CH', '.'],
  ['fa-IR', '.'],
])('uses for %s the decimal separator "%s"', (locale, expectedSeparator) => {
  expect(createFormatter(locale, 'USD').decimalSeparator).toBe(expectedSeparator)
})

it.each(SUPPORTED_CURRENCIES)('formats $code as text that parseAmount reads back', ({ code }) => {
  expect(parseAmount(createFormatter('en-GB', code).formatAmount(1234_56), '.')).toEqual({
    success: true,
    data: 1234_56,
  })
})
