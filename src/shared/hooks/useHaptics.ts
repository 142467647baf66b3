import type { HapticIntent } from '@/core/domain/device/device.types'
import { useDependencies } from '../providers/dependencies'
import { useAppStore } from '../store/stores'

/** The only way that screens play haptics, so the setting applies everywhere. */
export function useHaptics(): (intent: HapticIntent) => void {
  const { haptics } = useDependencies()
  const isEnabled = useAppStore((state) => state.data.settings.haptics)

  return (intent) => {
    if (isEnabled) void haptics.playFeedback(intent)
  }
}
