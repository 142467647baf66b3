import type { OwnershipStatus } from './item.ownership'
import type { ItemType } from './item.schema'
import type { MonthState } from './item.timeline'

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  purchase: 'Purchase',
  subscription: 'Subscription',
}

export const ITEM_TYPE_OPTIONS = [
  { value: 'purchase', label: ITEM_TYPE_LABELS.purchase },
  { value: 'subscription', label: ITEM_TYPE_LABELS.subscription },
] as const

export const OWNERSHIP_STATUS_LABELS: Record<OwnershipStatus, string | null> = {
  current: null,
  paused: 'Paused',
  ending: 'Ending',
  ended: 'Ended',
  sold: 'Sold',
  retired: 'Gone',
}

export const MONTH_STATE_LABELS: Record<MonthState, string> = {
  used: 'Used',
  unused: 'Not used',
  unreviewed: 'Not reviewed',
  paused: 'Paused',
}
