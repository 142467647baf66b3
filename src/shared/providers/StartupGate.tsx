import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { useCurrentDateSync } from '../hooks/useCurrentDateSync'
import { useAppStore } from '../store/stores'
import { fontAssets } from '../theme/fonts'

interface StartupGateProps {
  /** Shown instead of the children when the stored data did not open. */
  fallback: ReactNode
  children: ReactNode
}

export function StartupGate({ fallback, children }: StartupGateProps): ReactNode {
  const status = useAppStore((state) => state.status)
  const openData = useAppStore((state) => state.openData)
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError)

  useEffect(() => {
    if (status === 'loading') void openData()
  }, [status, openData])

  useEffect(() => {
    if (!isLoading) hideSplashScreen()
  }, [isLoading])

  useCurrentDateSync(status === 'ready')

  if (isLoading) return null
  return status === 'ready' ? children : fallback
}
