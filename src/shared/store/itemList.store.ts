import { createStore, type StoreApi } from 'zustand'
import { EMPTY_ITEM_FILTER, type ItemFilter } from '@/core/domain/item/item.filter'

/** Lasts for the session. The sort and the view mode are settings, so they survive a restart. */
export interface ItemListState {
  filter: ItemFilter
  updateFilter: (patch: Partial<ItemFilter>) => void
  /** Clears every criterion, and then applies `patch`. */
  resetFilter: (patch?: Partial<ItemFilter>) => void
}

export function createItemListStore(): StoreApi<ItemListState> {
  return createStore<ItemListState>((set) => ({
    filter: EMPTY_ITEM_FILTER,
    updateFilter: (patch) => set(({ filter }) => ({ filter: { ...filter, ...patch } })),
    resetFilter: (patch) => set({ filter: { ...EMPTY_ITEM_FILTER, ...patch } }),
  }))
}
