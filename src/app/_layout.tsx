import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useDailySnapshot } from '@/features/backup/hooks/useDailySnapshot'
import { RecoveryScreen } from '@/features/backup/RecoveryScreen'
import { BaseLayer } from '@/shared/components/layout/BaseLayer'
import { StartupGate } from '@/shared/providers/StartupGate'

export { RenderErrorScreen as ErrorBoundary } from '@/shared/components/feedback/RenderErrorScreen'

// A link to any screen opens on top of the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout(): ReactNode {
  useDailySnapshot()

  return (
    <BaseLayer>
      <StartupGate fallback={<RecoveryScreen />}>
        {/* Card presentation only: on iOS, a native modal would cover dialogs and sheets. */}
        <Stack screenOptions={{ headerShown: false }} />
      </StartupGate>
    </BaseLayer>
  )
}
