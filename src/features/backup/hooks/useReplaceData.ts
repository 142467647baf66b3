import { useRunAction } from '@/shared/hooks/useRunAction'
import type { ServiceCall } from '@/shared/store/app.store'
import { useStores } from '@/shared/store/stores'

/** Runs a service that replaces all data, and resolves to whether it succeeded. */
export function useReplaceData(): (call: ServiceCall<void>) => Promise<boolean> {
  const { app, itemList, reviewSession } = useStores()
  const runAction = useRunAction()

  return async (call) => {
    if (!(await runAction(call)).success) return false

    itemList.getState().resetFilter()
    reviewSession.setState(reviewSession.getInitialState())
    const { status, openData } = app.getState()
    if (status !== 'ready') await openData()
    return true
  }
}
