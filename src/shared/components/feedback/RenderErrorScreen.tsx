import type { ErrorBoundaryProps } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { type ReactNode, useEffect } from 'react'
import { AppButton } from '../controls/AppButton'
import { ScreenLayout } from '../layout/ScreenLayout'
import { StatusView } from './StatusView'

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    hideSplashScreen()
  }, [])

  return (
    <ScreenLayout>
      <StatusView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen could not be shown. Your saved data is not affected."
      >
        <AppButton label="Try again" onPress={retry} />
      </StatusView>
    </ScreenLayout>
  )
}
