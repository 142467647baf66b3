import { createFormatter } from '@/shared/format/formatter'

const formatter = createFormatter('en-US', 'USD')

it('formats the first day of a month without moving it', () => {
  expect(formatter.formatDate('2026-03-01')).toBe('Mar 1, 2026')
})

it('formats a month without moving it', () => {
  expect(formatter.formatMonth('2026-03')).toBe('March 2026')
})

it.each([
  ['2026-02', 'February'],
  ['2025-02', 'February 2025'],
])('formats %s relative to 2026-10 as %s', (month, expectedText) => {
  expect(formatter.formatRelativeMonth(month, '2026-10')).toBe(expectedText)
})

it('uses the Gregorian year in a locale that defaults to another calendar', () => {
  expect(createFormatter('th-TH', 'THB').formatMonth('2026-03')).toContain('2026')
})
