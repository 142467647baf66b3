import { useCallback } from 'react'
import type { Result } from '@/core/domain/common/result'
import { RejectedChangeError } from '@/core/domain/data/data.errors'
import type { ServiceCall } from '../store/app.store'
import { useAppStore, useOverlayStore } from '../store/stores'

type RunAction = <Output>(
  call: ServiceCall<Output>,
  failureMessage?: string,
) => Promise<Result<Output>>

/** Returns the function through which screens call services. It shows a failure to the user. */
export function useRunAction(): RunAction {
  const runService = useAppStore((state) => state.runService)
  const showMessage = useOverlayStore((state) => state.showMessage)
  const hideMessage = useOverlayStore((state) => state.hideMessage)

  return useCallback(
    async (call, failureMessage = 'Could not save, try again') => {
      // A message about the previous action would read as the outcome of this one.
      hideMessage()
      try {
        return { success: true, data: await runService(call) }
      } catch (cause) {
        const error = cause instanceof RejectedChangeError ? cause.message : failureMessage
        showMessage(error)
        return { success: false, error }
      }
    },
    [runService, showMessage, hideMessage],
  )
}
