import { useEffect } from 'react'
import { AppState } from 'react-native'
import { getMillisecondsUntilMidnight } from '@/core/domain/month/month'
import { recordOpenedMonth } from '@/core/services/settings.service'
import { useDependencies } from '../providers/dependencies'
import { useAppStore } from '../store/stores'

/** Reads the date again at launch, on return to the foreground and at midnight. */
export function useCurrentDateSync(isEnabled: boolean): void {
  const { clock } = useDependencies()
  const runService = useAppStore((state) => state.runService)

  useEffect(() => {
    if (!isEnabled) return
    let midnightTimer: ReturnType<typeof setTimeout> | undefined

    function syncCurrentDate(): void {
      // runService publishes the date even when the write fails, and the next sync retries it.
      runService(recordOpenedMonth).catch(() => undefined)
      clearTimeout(midnightTimer)
      midnightTimer = setTimeout(
        syncCurrentDate,
        getMillisecondsUntilMidnight(clock.getCurrentTime()),
      )
    }

    syncCurrentDate()
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncCurrentDate()
    })
    return () => {
      clearTimeout(midnightTimer)
      subscription.remove()
    }
  }, [clock, isEnabled, runService])
}
