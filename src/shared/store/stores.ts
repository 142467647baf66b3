import { createContext } from 'react'
import { type StoreApi, useStore } from 'zustand'
import type { ServiceContext } from '@/core/services/service.context'
import { useRequiredContext } from '../hooks/useRequiredContext'
import { type AppState, createAppStore } from './app.store'
import { createCsvImportStore, type CsvImportState } from './csvImport.store'
import { createItemListStore, type ItemListState } from './itemList.store'
import { createOverlayStore, type OverlayState } from './overlay.store'
import { createReviewSessionStore, type ReviewSessionState } from './reviewSession.store'

interface Stores {
  app: StoreApi<AppState>
  overlay: StoreApi<OverlayState>
  itemList: StoreApi<ItemListState>
  reviewSession: StoreApi<ReviewSessionState>
  csvImport: StoreApi<CsvImportState>
}

export function createStores(context: ServiceContext): Stores {
  const app = createAppStore(context)
  const reviewSession = createReviewSessionStore()

  app.subscribe((state, previousState) => {
    const isNewMonth = state.currentMonth !== previousState.currentMonth
    if (isNewMonth) reviewSession.setState(reviewSession.getInitialState())
  })

  return {
    app,
    reviewSession,
    overlay: createOverlayStore(),
    itemList: createItemListStore(),
    csvImport: createCsvImportStore(),
  }
}

export const StoresContext = createContext<Stores | null>(null)

/** For reading state inside a callback. To render state, use one of the selector hooks. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext)
}

export function useAppStore<Slice>(selector: (state: AppState) => Slice): Slice {
  return useStore(useStores().app, selector)
}

export function useOverlayStore<Slice>(selector: (state: OverlayState) => Slice): Slice {
  return useStore(useStores().overlay, selector)
}

export function useItemListStore<Slice>(selector: (state: ItemListState) => Slice): Slice {
  return useStore(useStores().itemList, selector)
}

export function useReviewSessionStore<Slice>(
  selector: (state: ReviewSessionState) => Slice,
): Slice {
  return useStore(useStores().reviewSession, selector)
}
