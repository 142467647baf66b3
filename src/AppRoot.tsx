import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { AppProviders } from './shared/providers/AppProviders'
import type { AppDependencies } from './shared/providers/dependencies'

// StartupGate hides the splash screen once the data and the fonts have loaded.
void preventAutoHideAsync()

const routes = require.context('./app')

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  )
}
