import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useDailySnapshot } from '@/features/backup/hooks/useDailySnapshot'
import { RecoveryScreen } from '@/features/backup/RecoveryScreen'
import { BaseLayer } from '@/shared/components/layout/BaseLayer'
import { StartupGate } from '@/shared/providers/StartupGate'

export { RenderErrorScreen as ErrorBoundary } from '@/shared/components/feedback/RenderErrorScreen'

// A link to any screen opens on top of the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' }

const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS, a native modal would cover the dialogs and sheets.
  presentation: 'card',
  // From iOS 26, a drag anywhere goes back by default, also one across a chart.
  fullScreenGestureEnabled: false,
} as const

export default function RootLayout(): ReactNode {
  useDailySnapshot()

  return (
    <BaseLayer>
      <StartupGate fallback={<RecoveryScreen />}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </StartupGate>
    </BaseLayer>
  )
}
