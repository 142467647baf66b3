import type { ItemSummary } from '@/core/domain/item/item.summary'

export interface ItemSheetProps {
  summary: ItemSummary
  onClose: () => void
}
