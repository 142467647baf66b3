import { type ComponentType, createContext } from 'react'
import type { DatePickerProps } from '@/core/domain/device/device.types'
import type { ServiceContext } from '@/core/services/service.context'
import { useRequiredContext } from '../hooks/useRequiredContext'

/** Everything that the app needs from its device. Each entry point constructs its own. */
export interface AppDependencies extends ServiceContext {
  DatePicker: ComponentType<DatePickerProps>
}

export const DependenciesContext = createContext<AppDependencies | null>(null)

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext)
}
