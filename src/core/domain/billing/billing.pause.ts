import type { ItemFields, ItemPatch } from '../item/item.schema'
import type { Month } from '../month/month'
import {
  type BillingEvent,
  editBillingEvents,
  findNewChangeError,
  listBillingEvents,
} from './billing.changes'

export interface Pause {
  month: Month
  /** `null` when nothing ends the pause, or when a new price does. */
  resumeMonth: Month | null
}

/** The last pause that starts in or before `month`. */
export function findPause(item: ItemFields, month: Month): Pause | undefined {
  const events = listBillingEvents(item)
  const index = events.findLastIndex((event) => event.kind === 'pause' && event.month <= month)
  const [pause, nextEvent] = [events[index], events[index + 1]]
  return (
    pause && {
      month: pause.month,
      resumeMonth: nextEvent?.kind === 'resume' ? nextEvent.month : null,
    }
  )
}

/** The pause that is in force in `currentMonth`, or else a planned one that nothing ends. */
export function findResumablePause(item: ItemFields, currentMonth: Month): Pause | undefined {
  const currentChange = item.billingChanges.findLast(({ month }) => month <= currentMonth)
  const change = [currentChange, item.billingChanges.at(-1)].find(
    (entry) => entry?.kind === 'pause',
  )
  return change && findPause(item, change.month)
}

export function addPause(item: ItemFields, { month, resumeMonth }: Pause): ItemPatch {
  const events: BillingEvent[] = [{ kind: 'pause', month }]
  if (resumeMonth !== null) events.push({ kind: 'resume', month: resumeMonth })
  return editBillingEvents(item, events)
}

export function removePause(item: ItemFields, pause: Pause): ItemPatch {
  return editBillingEvents(item, [], [pause.month])
}

/** Returns the field error for the end of a pause that `item` does not have yet. */
export function findResumeError(item: ItemFields, { month, resumeMonth }: Pause): string | null {
  if (resumeMonth === null) return null
  if (resumeMonth <= month) return 'Choose a month after the pause starts'

  const hasChangeBetween = item.billingChanges.some(
    (change) => change.month > month && change.month < resumeMonth,
  )
  if (hasChangeBetween) return 'Another change in the price history comes before this month'
  return findNewChangeError(item, resumeMonth)
}
