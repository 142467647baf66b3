import { MONTHS_PER_YEAR } from '@/core/domain/month/month'

/** `1 item`, `2 items`. `pluralNoun` is needed only for an irregular plural. */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`
}

/** `a`, `a and b`, `a, b and c`. */
export function formatList(phrases: readonly string[]): string {
  if (phrases.length < 2) return phrases.join('')
  return `${phrases.slice(0, -1).join(', ')} and ${phrases.slice(-1).join('')}`
}

/** `8 months`, `6 years`, `1 year and 2 months`. */
export function formatDuration(monthCount: number): string {
  return formatNonZeroCounts([
    { count: Math.floor(monthCount / MONTHS_PER_YEAR), noun: 'year' },
    { count: monthCount % MONTHS_PER_YEAR, noun: 'month' },
  ])
}

/** `3 reviews and 1 extra cost`. Empty when every count is 0. */
export function formatNonZeroCounts(counts: readonly { count: number; noun: string }[]): string {
  return formatList(
    counts.filter(({ count }) => count > 0).map(({ count, noun }) => formatCount(count, noun)),
  )
}

/** The words that follow a price: `a month`, `every 3 months`, `a year`. */
export function formatInterval(intervalMonths: number): string {
  if (intervalMonths === 1) return 'a month'
  return intervalMonths === MONTHS_PER_YEAR ? 'a year' : `every ${intervalMonths} months`
}
