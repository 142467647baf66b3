import type { AppData } from '../data/data.model'
import { countDaysBetween, type LocalDate, toLocalDate } from '../month/month'

const REMINDER_DAY_COUNT = 90

/** Counts from the last export or from the first item, whichever is later. */
export function isExportDue({ items, settings }: AppData, currentDate: LocalDate): boolean {
  if (items.length === 0) return false

  const firstItemTime = Math.min(...items.map((item) => Date.parse(item.createdAt)))
  const lastExportTime = settings.lastExportedAt === null ? 0 : Date.parse(settings.lastExportedAt)
  const sinceDate = toLocalDate(new Date(Math.max(firstItemTime, lastExportTime)))
  return countDaysBetween(sinceDate, currentDate) >= REMINDER_DAY_COUNT
}
