import type { Settings } from '@/core/domain/settings/settings.schema'
import { updateSettings } from '@/core/services/settings.service'
import { useRunAction } from './useRunAction'

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const runAction = useRunAction()
  return (patch) => void runAction((context) => updateSettings(context, patch))
}
