import {
  addMonths,
  countDaysBetween,
  getLastDateOfMonth,
  getMillisecondsUntilMidnight,
  listMonths,
  toLocalDate,
  toNoonDate,
} from '@/core/domain/month/month'
import { localDateSchema, monthSchema } from '@/core/domain/month/month.schema'

describe('addMonths', () => {
  it.each([
    ['2026-10', 3, '2027-01'],
    ['2026-01', -1, '2025-12'],
    ['2026-10', 0, '2026-10'],
  ])('moves %s by %i months to %s', (month, monthCount, expectedMonth) => {
    expect(addMonths(month, monthCount)).toBe(expectedMonth)
  })
})

describe('listMonths', () => {
  it('includes both ends', () => {
    expect(listMonths('2025-12', '2026-02')).toEqual(['2025-12', '2026-01', '2026-02'])
  })

  it('returns no months for a reversed range', () => {
    expect(listMonths('2026-05', '2026-02')).toEqual([])
  })
})

describe('toLocalDate', () => {
  it.each([
    [0, 1],
    [23, 59],
  ])('returns the local day at %i:%i', (hour, minute) => {
    expect(toLocalDate(new Date(2026, 2, 1, hour, minute))).toBe('2026-03-01')
  })

  it.each(['1950-01-01', '2026-03-01', '2026-03-08', '2026-09-27', '2026-12-31'])(
    'returns %s unchanged after toNoonDate',
    (date) => {
      expect(toLocalDate(toNoonDate(date))).toBe(date)
    },
  )
})

describe('getLastDateOfMonth', () => {
  it.each([
    ['2024-02', '2024-02-29'],
    ['2026-02', '2026-02-28'],
    ['2026-10', '2026-10-31'],
  ])('ends %s on %s', (month, expectedDate) => {
    expect(getLastDateOfMonth(month)).toBe(expectedDate)
  })
})

describe('countDaysBetween', () => {
  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2026-03-01', '2026-05-01')).toBe(61)
  })
})

describe('getMillisecondsUntilMidnight', () => {
  it('counts to local midnight', () => {
    expect(getMillisecondsUntilMidnight(new Date(2026, 9, 31, 23, 59, 30))).toBe(30_000)
  })
})

describe('localDateSchema', () => {
  it.each(['1949-12-31', '2026-02-30', '2026-13-01', '2026-3-1', '2026-03-01T00:00:00Z'])(
    'rejects %s',
    (date) => {
      expect(localDateSchema.safeParse(date).success).toBe(false)
    },
  )

  it('accepts the first day of 1950', () => {
    expect(localDateSchema.safeParse('1950-01-01').success).toBe(true)
  })
})

describe('monthSchema', () => {
  it.each(['1949-12', '2026-00', '2026-13', '2026-1', '2026-01-01'])('rejects %s', (month) => {
    expect(monthSchema.safeParse(month).success).toBe(false)
  })
})
