import dayjs from 'dayjs'

/** A calendar month, `YYYY-MM`. String order equals chronological order. */
export type Month = string

/** A date in the phone's time zone, `YYYY-MM-DD`. It never passes through UTC. */
export type LocalDate = string

/** `year * 12 + zero-based month`. History loops use it because dayjs is too slow for them. */
export type MonthIndex = number

export const MONTHS_PER_YEAR = 12

/** Also accepts a `LocalDate`. */
export function toMonthIndex(value: Month): MonthIndex {
  return Number(value.slice(0, 4)) * MONTHS_PER_YEAR + Number(value.slice(5, 7)) - 1
}

export function fromMonthIndex(monthIndex: MonthIndex): Month {
  return buildMonth(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1)
}

/** `monthNumber` is 1 for January. */
export function buildMonth(year: number, monthNumber: number): Month {
  return `${year}-${String(monthNumber).padStart(2, '0')}`
}

export function addMonths(month: Month, monthCount: number): Month {
  return fromMonthIndex(toMonthIndex(month) + monthCount)
}

export function getYear(month: Month): number {
  return Number(month.slice(0, 4))
}

/** Returns 1 for January. */
export function getMonthNumber(month: Month): number {
  return Number(month.slice(5, 7))
}

/** Lists the inclusive range, which is empty when `lastMonth` is before `firstMonth`. */
export function listMonths(firstMonth: Month, lastMonth: Month): Month[] {
  const length = toMonthIndex(lastMonth) - toMonthIndex(firstMonth) + 1
  return Array.from({ length }, (_, offset) => addMonths(firstMonth, offset))
}

export function listMonthsOfYear(year: number): Month[] {
  return listMonths(buildMonth(year, 1), buildMonth(year, MONTHS_PER_YEAR))
}

export function getMonthOfDate(date: LocalDate): Month {
  return date.slice(0, 7)
}

export function getLastDateOfMonth(month: Month): LocalDate {
  return `${month}-${dayjs(toNoonDate(month)).daysInMonth()}`
}

export function toLocalDate(time: Date): LocalDate {
  return dayjs(time).format('YYYY-MM-DD')
}

/**
 * Converts a date, or a month's first day, for display. Hermes can be an hour off on past dates,
 * which moves midnight to another day but not noon.
 */
export function toNoonDate(value: LocalDate): Date {
  const [year, month, day = '01'] = value.split('-')
  return new Date(Number(year), Number(month) - 1, Number(day), 12)
}

/** `2026-10-15-093000`, in local time, for file names. */
export function toFileTimestamp(time: Date): string {
  return dayjs(time).format('YYYY-MM-DD-HHmmss')
}

export function countDaysBetween(firstDate: LocalDate, lastDate: LocalDate): number {
  return dayjs(toNoonDate(lastDate)).diff(toNoonDate(firstDate), 'day')
}

export function getMillisecondsUntilMidnight(time: Date): number {
  return dayjs(time).add(1, 'day').startOf('day').diff(time)
}

export function getMonthIndexOfTime(time: Date): MonthIndex {
  return time.getFullYear() * MONTHS_PER_YEAR + time.getMonth()
}
