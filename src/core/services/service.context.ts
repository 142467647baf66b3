import type { Repository } from '../domain/data/data.repository'
import type { DeviceServices } from '../domain/device/device.types'
import { getMonthOfDate, type LocalDate, type Month, toLocalDate } from '../domain/month/month'

/** The first parameter of every service function. */
export interface ServiceContext extends DeviceServices {
  repository: Repository
}

export function getCurrentDate({ clock }: ServiceContext): LocalDate {
  return toLocalDate(clock.getCurrentTime())
}

export function getCurrentMonth(context: ServiceContext): Month {
  return getMonthOfDate(getCurrentDate(context))
}

export function getTimestamp({ clock }: ServiceContext): string {
  return clock.getCurrentTime().toISOString()
}
