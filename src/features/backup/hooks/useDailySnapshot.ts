import { useEffect } from 'react'
import { AppState } from 'react-native'
import { saveDailySnapshot } from '@/core/services/snapshot.service'
import { useAppStore, useStores } from '@/shared/store/stores'

/** Writes a snapshot when the app moves to the background after a change. */
export function useDailySnapshot(): void {
  const { app } = useStores()
  const isReady = useAppStore((state) => state.status === 'ready')

  useEffect(() => {
    if (!isReady) return
    const { runService, data: launchData } = app.getState()
    let savedData = launchData

    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return
      runService(async (context) => {
        const data = context.repository.exportAll()
        if (data !== savedData) await saveDailySnapshot(context)
        savedData = data
      }).catch((error: unknown) => {
        console.warn('saveDailySnapshot failed; the next move to the background retries it', error)
      })
    })
    return () => subscription.remove()
  }, [app, isReady])
}
