import { createStore, type StoreApi } from 'zustand'
import type { AppData } from '@/core/domain/data/data.model'
import { type ItemSummary, summarizeItems } from '@/core/domain/item/item.summary'
import { getMonthOfDate, type LocalDate, type Month } from '@/core/domain/month/month'
import { createActionQueue } from '@/core/services/actionQueue'
import { getCurrentDate, type ServiceContext } from '@/core/services/service.context'
import {
  createInitialData,
  openStoredData,
  type StartupStatus,
} from '@/core/services/startup.service'

export type ServiceCall<Output> = (context: ServiceContext) => Output | Promise<Output>

interface DataState {
  /** The committed data. Until `status` is `ready`, it holds defaults that are not stored. */
  data: AppData
  summaries: readonly ItemSummary[]
  currentDate: LocalDate
  currentMonth: Month
}

export interface AppState extends DataState {
  status: 'loading' | StartupStatus
  openData: () => Promise<StartupStatus>
  /** Queues a service call, then publishes the committed data and the current date. */
  runService: <Output>(call: ServiceCall<Output>) => Promise<Output>
}

export function createAppStore(context: ServiceContext): StoreApi<AppState> {
  const enqueueAction = createActionQueue()

  function deriveState(data: AppData, previous?: DataState): DataState {
    const currentDate = getCurrentDate(context)
    if (previous?.data === data && previous.currentDate === currentDate) return previous

    const currentMonth = getMonthOfDate(currentDate)
    const summaries = summarizeItems(data, currentMonth, previous?.summaries)
    return { data, summaries, currentDate, currentMonth }
  }

  return createStore<AppState>((set, get) => ({
    status: 'loading',
    ...deriveState(createInitialData(context)),

    openData: () =>
      enqueueAction(async () => {
        const status = await openStoredData(context)
        const data = status === 'ready' ? context.repository.exportAll() : get().data
        set({ ...deriveState(data), status })
        return status
      }),

    runService: (call) =>
      enqueueAction(async () => {
        try {
          return await call(context)
        } finally {
          if (get().status === 'ready') set(deriveState(context.repository.exportAll(), get()))
        }
      }),
  }))
}
